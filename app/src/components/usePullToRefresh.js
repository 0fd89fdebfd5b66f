import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAccount } from '../state/session';
import { useAction } from '../state/useAction';

/** Returns a list's `refreshControl`, which starts a sync. */
export const usePullToRefresh = () => {
  const { colors } = useTheme();
  const account = useAccount();
  const sync = useAction(() => account.sync.syncNow());
  return (
    <RefreshControl
      refreshing={sync.isPending}
      onRefresh={sync.mutate}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
};
