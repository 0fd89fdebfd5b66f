import { useQuery } from '@tanstack/react-query';
import { devApi } from './devApi';

const POLL_INTERVAL_MS = 1500;

const fetchMessages = async () => (await devApi.get('/messages')).data;

export const useRecordedMessages = () =>
  useQuery({ queryKey: ['messages'], queryFn: fetchMessages, refetchInterval: POLL_INTERVAL_MS, retry: false });
