import { useEffect, useRef, useState } from 'react';
import { useFormAction } from '../../state/useAction';

/** A form action with `progress`, which is aborted on unmount. `upload` receives its variables with `signal` and `onProgress`. */
export const useUpload = (upload) => {
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const action = useFormAction((variables) => {
    abortControllerRef.current = new AbortController();
    setProgress(0);
    return upload({ ...variables, signal: abortControllerRef.current.signal, onProgress: setProgress });
  });
  return { ...action, progress };
};
