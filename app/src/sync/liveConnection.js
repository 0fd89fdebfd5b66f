import { getRetryDelayMs } from './backoff';

// Below the 60-second idle timeout of common proxies.
const PING_INTERVAL_MS = 45_000;
const REPLY_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps a WebSocket to the server between `connect()` and `disconnect()`. `onEvent` receives "ready", "changed", "push", "pong" or "unauthorized". */
export const createLiveConnection = ({ device, token }, onEvent) => {
  let socket = null;
  let failureCount = 0;
  let timerId;

  // At any time the connection waits for one thing: a reply, the next ping or the next attempt.
  const setTimer = (callback, delayMs) => {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  };

  const disconnect = () => {
    clearTimeout(timerId);
    if (!socket) return;
    const closingSocket = socket;
    socket = null;
    // On Android, close() has no effect on a socket that is still connecting.
    Object.assign(closingSocket, { onopen: () => closingSocket.close(), onmessage: null, onclose: null });
    closingSocket.close();
  };

  const scheduleReconnection = () => {
    disconnect();
    failureCount += 1;
    // The jitter keeps every phone from reconnecting at once after a server restart.
    setTimer(connect, getRetryDelayMs(failureCount) * (0.5 + Math.random() / 2));
  };

  const sendPing = () => {
    setTimer(scheduleReconnection, REPLY_TIMEOUT_MS);
    socket.send('ping');
  };

  const connect = () => {
    if (socket) return;
    setTimer(scheduleReconnection, REPLY_TIMEOUT_MS);
    // The token is a subprotocol, because a URL appears in access logs.
    socket = device.openWebSocket(`${device.config.apiUrl.replace(/^http/, 'ws')}/live`, ['bearer', token]);
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      if (data === 'ready' || data === 'pong') setTimer(sendPing, PING_INTERVAL_MS);
      onEvent(data);
    };
    socket.onclose = ({ code }) => {
      scheduleReconnection();
      if (code === UNAUTHORIZED_CLOSE_CODE) onEvent('unauthorized');
    };
  };

  return { connect, disconnect };
};
