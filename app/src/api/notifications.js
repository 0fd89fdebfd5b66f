import { getResponseBody } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Notification'][]>} the oldest pushes that this phone has not acknowledged */
export const fetchNotifications = (api, signal) => api.get('/notifications', { signal }).then(getResponseBody);

export const postNotificationAcknowledgement = (api, ids, signal) => api.post('/notifications/acknowledge', { ids }, { signal });

export const putPushToken = (api, pushToken, signal) => api.put('/me/push-token', { pushToken }, { signal });
