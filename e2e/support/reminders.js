const { openApp } = require('./preview');

/** Sets the permission `name`, such as "Calendar", to "ask", "granted" or "denied". The panel is hidden in a window of phone size. */
const setPermission = (page, name, status) => page.getByLabel(`${name} permission`).selectOption(status, { force: true });

/** Opens the app and waits until the server has this phone's push token. */
const openRegisteredApp = (page, advocate) => Promise.all([page.waitForResponse('**/me/push-token', { timeout: 60_000 }), openApp(page, advocate)]);

const getNotificationBanner = (page) => page.getByTestId('notification-banner');

module.exports = { getNotificationBanner, openRegisteredApp, setPermission };
