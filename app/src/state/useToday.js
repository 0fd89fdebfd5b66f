import { atom, useAtomValue } from 'jotai';
import { AppState } from 'react-native';
import { getToday } from '../utils/dates';

const CHECK_INTERVAL_MS = 30_000;

const todayAtom = atom(getToday());

todayAtom.onMount = (setToday) => {
  const updateToday = () => setToday(getToday());
  updateToday();
  const intervalId = setInterval(updateToday, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', updateToday);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
};

/** Returns today's date in Asia/Kolkata, and renders again after midnight. */
export const useToday = () => useAtomValue(todayAtom);
