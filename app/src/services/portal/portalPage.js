import { formatDate } from '../../utils/dates';
import { PortalError } from '../../utils/PortalError';
import { buildPortalCommand } from '../../utils/portalScript';

/** The portal publishes no rate limit, so Peshi waits this long between one response and its next request. */
export const REQUEST_INTERVAL_MS = 5000;
const BUSINESS_TIMEOUT_MS = 20000;
const ORDER_TIMEOUT_MS = 180000;

export const formatPortalDate = (date) => formatDate(date, 'DD-MM-YYYY');

/** Follows the links of the case that a web view shows, one at a time. Pass it each of the page's messages, and close it with the view. */
export const createPortalPage = (injectJavaScript) => {
  let lastResponseTime = -Infinity;
  let isClosed = false;
  let handleMessage = null;

  const waitForRequestInterval = () => {
    const remainingMs = Math.min(lastResponseTime + REQUEST_INTERVAL_MS - Date.now(), REQUEST_INTERVAL_MS);
    return remainingMs > 0 && new Promise((resolve) => setTimeout(resolve, remainingMs));
  };

  const waitForMessage = (timeoutMs) =>
    new Promise((resolve) => {
      const timeoutId = setTimeout(() => resolve({ type: 'failure', code: 'timeout' }), timeoutMs);
      handleMessage = (message) => {
        clearTimeout(timeoutId);
        resolve(message);
      };
    });

  const sendRequest = async (command, expectedType, timeoutMs) => {
    await waitForRequestInterval();
    if (isClosed) throw new PortalError('closed');
    const messagePromise = waitForMessage(timeoutMs);
    injectJavaScript(command);
    const message = await messagePromise;
    lastResponseTime = Date.now();
    if (message.type !== expectedType) throw new PortalError(message.type === 'failure' ? message.code : 'refused');
    return message;
  };

  return {
    fetchBusinessHtml: async (hearingDate) => {
      const command = buildPortalCommand('openBusiness', { date: formatPortalDate(hearingDate) });
      return (await sendRequest(command, 'business', BUSINESS_TIMEOUT_MS)).pageHtml;
    },
    fetchOrderBase64: async ({ kind, date, sourceRef }) => {
      const command = buildPortalCommand('openOrder', { kind, date: formatPortalDate(date), ordinal: Number(sourceRef.split(':').pop()) });
      return (await sendRequest(command, 'order', ORDER_TIMEOUT_MS)).base64;
    },
    receiveMessage: (message) => handleMessage?.(message),
    close: () => {
      isClosed = true;
      handleMessage?.({ type: 'failure', code: 'closed' });
    },
  };
};
