import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSyncStatus } from './syncStatus';

/** Runs `loadFile({signal, onProgress})`, which resolves to a path on the phone. It is aborted on unmount and repeated on reconnect. */
export const useLocalFile = (fileId, loadFile) => {
  const queryClient = useQueryClient();
  const { isOnline } = useSyncStatus();
  const [progress, setProgress] = useState(0);
  const queryKey = ['localFile', fileId];
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => {
      setProgress(0);
      return loadFile({ signal, onProgress: setProgress });
    },
  });

  const shouldDownload = isOnline && !data;
  useEffect(() => {
    if (shouldDownload) refetch({ cancelRefetch: false });
  }, [shouldDownload, refetch]);

  return { path: data, loadedAt: dataUpdatedAt, progress, error, reload: () => queryClient.resetQueries({ queryKey }) };
};
