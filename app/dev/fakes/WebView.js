import { useEffect, useImperativeHandle, useRef } from 'react';

const preventCrossOriginNavigation = (event) => {
  if (new URL(event.destination.url).origin !== location.origin) event.preventDefault();
};

const runScript = (frame, source) => {
  // `contentDocument` is null on the browser's network error page.
  const page = frame.contentDocument;
  page?.head.append(Object.assign(page.createElement('script'), { textContent: source }));
};

const WebView = ({ url, injectedScript, onMessage, onLoadEnd, onError, ref }) => {
  const frameRef = useRef(null);
  const onMessageRef = useRef(onMessage);

  useEffect(() => {
    onMessageRef.current = onMessage;
  }, [onMessage]);
  useImperativeHandle(ref, () => ({ injectJavaScript: (source) => runScript(frameRef.current, source) }), []);

  const connectPage = (pageWindow) => {
    pageWindow.navigation?.addEventListener('navigate', preventCrossOriginNavigation);
    // The native bridge is asynchronous and carries strings only.
    pageWindow.ReactNativeWebView = { postMessage: (data) => queueMicrotask(() => onMessageRef.current(String(data))) };
    runScript(frameRef.current, injectedScript);
    if (pageWindow.performance.getEntriesByType('navigation')[0]?.responseStatus >= 400) onError?.();
  };

  const handleLoad = ({ target: frame }) => {
    if (frame.contentDocument) connectPage(frame.contentWindow);
    else onError?.();
    onLoadEnd?.();
  };

  return <iframe ref={frameRef} className="web-view" title="Web view" src={url} onLoad={handleLoad} />;
};

export default WebView;
