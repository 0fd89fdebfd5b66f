import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getCase } from '../database/cases';
import { acknowledgeDateChange } from '../services/cases';
import { useAccount } from '../state/session';

const openNotificationTarget = async (account, navigation, { caseId, date }) => {
  const { database, sync } = account;
  if (caseId) {
    // The push of a newly shared case can arrive before the case does.
    if (!(await getCase(database, { caseId }))) await sync.syncNow();
    navigation.navigate('CaseDetail', { caseId });
    // The case can open before the pull brings the change that the user has just read.
    await sync.requestSync();
    await acknowledgeDateChange(account, { caseId });
  } else {
    navigation.navigate('Home', date ? { screen: 'Agenda', params: { date } } : { screen: 'Cases' }, { pop: true });
  }
};

/** Opens the case, the diary day or the case list when the user taps a notification, including the one that launched the app. */
export const useNotificationNavigation = () => {
  const account = useAccount();
  const navigation = useNavigation();

  useEffect(
    () => account.device.pushGateway.onPress((target) => openNotificationTarget(account, navigation, target).catch(console.warn)),
    [account, navigation]
  );
};
