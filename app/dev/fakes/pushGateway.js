import { createBufferedEvent } from '../../src/utils/bufferedEvent';
import { previewStore } from '../previewStore';
import { bannerNotificationAtom, displayedNotificationsAtom, removeNotification } from './notifications';
import { getPermissionStatus, promptForPermission } from './permissions';

const pressEvent = createBufferedEvent();

export const pressNotification = ({ key, caseId, date }) => {
  removeNotification(displayedNotificationsAtom, key);
  previewStore.set(bannerNotificationAtom, null);
  pressEvent.emit({ caseId, date });
};

export const pushGateway = {
  permission: async () => getPermissionStatus('notifications').replace('ask', 'undetermined'),
  register: async () => {
    await promptForPermission('notifications');
    return getPermissionStatus('notifications') === 'granted' ? 'preview-push-token' : null;
  },
  onMessage: (listener) => previewStore.sub(bannerNotificationAtom, () => previewStore.get(bannerNotificationAtom) && listener()),
  onPress: pressEvent.subscribe,
};
