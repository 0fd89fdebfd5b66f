import { useQuery } from '@tanstack/react-query';
import { listPasskeys } from '../../services/passkeys';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';

export const usePasskeys = () => {
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  return useQuery({ queryKey: ['passkeys', account.userId], queryFn: () => listPasskeys(account), enabled: isOnline });
};
