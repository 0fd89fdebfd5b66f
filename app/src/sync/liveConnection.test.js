import { createFakeDevice } from '../../test/fakeDevice';
import { createLiveConnection } from './liveConnection';

const openConnection = () => {
  const device = createFakeDevice();
  const connection = createLiveConnection({ device, token: 'token-1' }, () => {});
  connection.connect();
  return { connection, sockets: device.openWebSocket.sockets };
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('opens one socket, with the token outside the URL', () => {
  const { connection, sockets } = openConnection();

  connection.connect();

  expect(sockets).toMatchObject([{ url: 'wss://api.peshi.test/live', protocols: ['bearer', 'token-1'] }]);
});

it('doubles the delay after each failed attempt', () => {
  const { sockets } = openConnection();

  const delaysMs = Array.from({ length: 3 }, (_, index) => {
    const closedAt = Date.now();
    sockets[index].onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000]);
});

it('replaces a socket that does not answer a ping', () => {
  const { sockets } = openConnection();
  sockets[0].onmessage({ data: 'ready' });

  jest.advanceTimersByTime(61_000);

  expect(sockets).toMatchObject([{ sentMessages: ['ping'], isClosed: true }, { isClosed: false }]);
});

it('keeps a socket that answers a ping', () => {
  const { sockets } = openConnection();
  sockets[0].onmessage({ data: 'ready' });
  jest.advanceTimersByTime(45_000);

  sockets[0].onmessage({ data: 'pong' });
  jest.advanceTimersByTime(45_000);

  expect(sockets).toMatchObject([{ sentMessages: ['ping', 'ping'], isClosed: false }]);
});

it('does not reconnect after disconnect()', () => {
  const { connection, sockets } = openConnection();
  sockets[0].onclose({ code: 1006 });

  connection.disconnect();
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});
