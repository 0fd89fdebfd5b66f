import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortalPage } from '../../services/portal/portalPage';
import { useFormAction } from '../../state/useAction';
import { PortalError } from '../../utils/PortalError';
import { parsePortalMessage } from '../../utils/portalMessages';

/** Runs `processVisit(visit)` when the web view shows a search result, and passes its value to `onFinish`. */
export const usePortalVisit = ({ processVisit, onFinish }) => {
  const isFocused = useIsFocused();
  const webViewRef = useRef(null);
  const pageRef = useRef(null);
  // A ref, because a second message can arrive before the next render.
  const isProcessingRef = useRef(false);
  const [formError, setFormError] = useState(null);
  const [progress, setProgress] = useState(null);
  const action = useFormAction(async (result) => processVisit({ ...result, page: pageRef.current, reportProgress: setProgress }));

  useEffect(() => {
    pageRef.current = createPortalPage((source) => webViewRef.current?.injectJavaScript(source));
    return pageRef.current.close;
  }, []);

  // `onFinish` navigates, so it waits while a tapped notification covers this screen, and is not called once the screen is closing.
  const finishVisit = useEffectEvent(() => onFinish(action.data));
  useEffect(() => {
    if (action.isSuccess && isFocused) finishVisit();
  }, [action.isSuccess, isFocused]);

  const processResult = ({ pageHtml, businessDates }) => {
    if (isProcessingRef.current) return;
    isProcessingRef.current = true;
    setProgress({ step: 'record' });
    action.mutate({ pageHtml, businessDates }, { onError: () => (isProcessingRef.current = false) });
  };

  const handleMessage = (text) => {
    const message = parsePortalMessage(text);
    if (!message) return;
    pageRef.current.receiveMessage(message);
    if (message.type === 'load') setFormError(message.hasForm ? null : new PortalError('form_missing'));
    if (message.type === 'result') processResult(message);
  };

  return {
    webViewRef,
    handleMessage,
    progress,
    isProcessing: action.isPending || action.isSuccess,
    error: action.error ?? formError,
    retryProcessing: () => processResult(action.variables),
  };
};
