import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns `[permission, reloadPermission]`. `permission` is the result of `readPermission()`, or null before the first one.
 * It is read again when the user returns to the app, possibly from the phone's settings.
 */
export const usePermission = (readPermission) => {
  const [permission, setPermission] = useState(null);
  const reloadPermission = useCallback(() => readPermission().then(setPermission, console.warn), [readPermission]);

  useEffect(() => {
    reloadPermission();
    const subscription = AppState.addEventListener('change', reloadPermission);
    return () => subscription.remove();
  }, [reloadPermission]);

  return [permission, reloadPermission];
};
