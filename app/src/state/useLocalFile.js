import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSyncStatus } from './syncStatus';

/** Runs `loadFile({signal, onProgress})`, which resolves to a path on the phone. It is aborted on unmount and repeated on reconnect. */
export const useLocalFile = (fileId, loadFile) => {
  const { isOnline } = useSyncStatus();
  const [progress, setProgress] = useState(0);
  const [reloadCount, setReloadCount] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: ['localFile', fileId, reloadCount],
    queryFn: ({ signal }) => {
      setProgress(0);
      return loadFile({ signal, onProgress: setProgress });
    },
  });

  const shouldDownload = isOnline && !data;
  useEffect(() => {
    if (shouldDownload) refetch({ cancelRefetch: false });
  }, [shouldDownload, refetch]);

  return { path: data, progress, error, reload: () => setReloadCount((count) => count + 1) };
};
