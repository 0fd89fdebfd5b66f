import { fetchNotifications, postNotificationAcknowledgement, putPushToken } from '../../api/notifications';
import { clearDigestHistory, displayServerDigest, isDigest } from './digests';

// The ids of the pushes that are shown but not acknowledged yet, which the server would send again.
const SHOWN_IDS_STORAGE_KEY = 'shownPushIds';

const hiddenBannerCaseIds = new Set();

/** Tells the server whether this phone accepts pushes. It never prompts. */
export const updatePushToken = async ({ api, device: { pushGateway } }, signal) => {
  if ((await pushGateway.permission()) !== 'undetermined') await putPushToken(api, await pushGateway.register(), signal);
};

/** Sends the silent pushes of `caseId` to the notification list without a banner. Returns the function that ends this. */
export const hideCaseBanners = (caseId) => {
  hiddenBannerCaseIds.add(caseId);
  return () => hiddenBannerCaseIds.delete(caseId);
};

const displayPush = (device, message) => {
  if (isDigest(message)) return displayServerDigest(device, message);
  const isBannerHidden = !message.hasSound && hiddenBannerCaseIds.has(message.caseId);
  return device.notifications.display(isBannerHidden ? { ...message, isBannerHidden } : message);
};

/** Shows the pushes that the server holds for this phone. Each is acknowledged after it is shown, so an interruption loses none. */
export const receivePushes = async (account, signal) => {
  const { api, device } = account;
  if ((await device.pushGateway.permission()) !== 'granted') return;
  const messages = await fetchNotifications(api, signal);
  if (messages.length === 0) return;
  const shownIds = JSON.parse(await device.settingsStorage.get(SHOWN_IDS_STORAGE_KEY)) ?? [];
  for (const message of messages.filter(({ id }) => !shownIds.includes(id))) await displayPush(device, message);
  const ids = messages.map(({ id }) => id);
  await device.settingsStorage.set(SHOWN_IDS_STORAGE_KEY, JSON.stringify(ids));
  await postNotificationAcknowledgement(api, ids, signal);
  await device.settingsStorage.remove(SHOWN_IDS_STORAGE_KEY);
  await receivePushes(account, signal);
};

/** Removes the displayed and the scheduled notifications. */
export const removeNotifications = async ({ device }) => {
  await device.notifications.cancelAll();
  await device.settingsStorage.remove(SHOWN_IDS_STORAGE_KEY);
  await clearDigestHistory(device);
};
