import { AppState } from 'react-native';

/** Syncs at launch, on reconnect and on foreground. Returns the function that removes the triggers. */
export const addSyncTriggers = ({ sync, device }) => {
  // The first call reports the current state, which starts the sync at launch.
  const unsubscribeFromNetwork = device.network.subscribe((isOnline) => {
    sync.setOnline(isOnline);
    if (isOnline) sync.syncNow();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') sync.syncNow();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
};
