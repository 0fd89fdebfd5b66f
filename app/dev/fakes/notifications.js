import { atom } from 'jotai';
import { createPersistentAtom, previewStore } from '../previewStore';

const ALARM_CHECK_INTERVAL_MS = 1000;

export const displayedNotificationsAtom = createPersistentAtom('displayedNotifications', []);
export const scheduledNotificationsAtom = createPersistentAtom('scheduledNotifications', []);
/** The notification that is drawn over the phone, or null. */
export const bannerNotificationAtom = atom(null);

export const removeNotification = (listAtom, key) => previewStore.set(listAtom, (messages) => messages.filter((message) => message.key !== key));

const putNotification = (listAtom, message) => {
  removeNotification(listAtom, message.key);
  previewStore.set(listAtom, (messages) => [message, ...messages]);
};

export const notifications = {
  display: async (message) => {
    putNotification(displayedNotificationsAtom, message);
    if (!message.isBannerHidden) previewStore.set(bannerNotificationAtom, message);
  },
  schedule: async (message, timestamp) => putNotification(scheduledNotificationsAtom, { ...message, timestamp }),
  listScheduledKeys: async () => previewStore.get(scheduledNotificationsAtom).map(({ key }) => key),
  cancelScheduled: async (key) => removeNotification(scheduledNotificationsAtom, key),
  cancelAll: async () => {
    previewStore.set(displayedNotificationsAtom, []);
    previewStore.set(scheduledNotificationsAtom, []);
    previewStore.set(bannerNotificationAtom, null);
  },
};

export const displayScheduledNotification = (message) => {
  notifications.cancelScheduled(message.key);
  notifications.display(message);
};

/** Displays each scheduled notification at its time, as the phone's system does. */
export const startNotificationAlarms = () =>
  setInterval(() => {
    const dueMessages = previewStore.get(scheduledNotificationsAtom).filter(({ timestamp }) => timestamp <= Date.now());
    dueMessages.forEach(displayScheduledNotification);
  }, ALARM_CHECK_INTERVAL_MS);
