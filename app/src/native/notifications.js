import notifee, { AlarmType, AndroidDefaults, AndroidImportance, AndroidStyle, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { html } from '../services/documents/html';
import { lightTheme } from '../theme';

const SOUND_CHANNEL = { id: 'alerts', name: 'Daily digest and dates moved earlier', importance: AndroidImportance.HIGH, sound: 'default' };
const SILENT_CHANNEL = { id: 'updates', name: 'Other case updates', importance: AndroidImportance.DEFAULT, vibration: false };

// On Android notifee parses the title and the body as HTML.
const toHtml = (text) => html`${text}`.source.replaceAll('\n', '<br>');

const buildAndroidContent = async ({ title, body, hasSound }) => ({
  title: toHtml(title),
  body: toHtml(body),
  android: {
    channelId: await notifee.createChannel(hasSound ? SOUND_CHANNEL : SILENT_CHANNEL),
    smallIcon: 'ic_notification',
    color: lightTheme.colors.primary,
    pressAction: { id: 'default' },
    showTimestamp: true,
    style: { type: AndroidStyle.BIGTEXT, text: toHtml(body) },
    // Android 7 has no channels.
    defaults: [hasSound ? AndroidDefaults.ALL : AndroidDefaults.LIGHTS],
  },
});

// Android needs no `isBannerHidden`, because its silent channel never shows a banner.
const buildIosContent = ({ title, body, hasSound, isBannerHidden }) => ({
  title,
  body,
  ios: { ...(hasSound && { sound: 'default' }), ...(isBannerHidden && { foregroundPresentationOptions: { banner: false, list: true } }) },
});

const buildNotification = async ({ key, caseId, date, ...content }) => ({
  id: key,
  data: { ...(caseId && { caseId }), ...(date && { date }) },
  ...(Platform.OS === 'android' ? await buildAndroidContent(content) : buildIosContent(content)),
});

/** A message is `{key, title, body, hasSound, isBannerHidden?, caseId?, date?}`. It replaces the displayed, or the scheduled, message with the same key. */
export const notifications = {
  display: async (message) => notifee.displayNotification(await buildNotification(message)),

  schedule: async (message, timestamp) => {
    // Android 14 denies exact alarms by default.
    const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
    await notifee.createTriggerNotification(await buildNotification(message), { type: TriggerType.TIMESTAMP, timestamp, alarmManager });
  },

  listScheduledKeys: () => notifee.getTriggerNotificationIds(),

  cancelScheduled: (key) => notifee.cancelTriggerNotification(key),

  cancelAll: () => notifee.cancelAllNotifications(),
};
