import { atom } from 'jotai';
import { createPersistentAtom, previewStore } from '../previewStore';

export const isOfflineAtom = createPersistentAtom('isOffline', false);
const isBrowserOnlineAtom = atom(navigator.onLine);
const isOnlineAtom = atom((get) => get(isBrowserOnlineAtom) && !get(isOfflineAtom));

export const network = {
  subscribe: (listener) => {
    const notifyListener = () => listener(previewStore.get(isOnlineAtom));
    notifyListener();
    return previewStore.sub(isOnlineAtom, notifyListener);
  },
};

class DisconnectableWebSocket extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols ?? []);
    if (!new URL(this.url).pathname.startsWith('/api/')) return;
    const unsubscribe = network.subscribe((isOnline) => {
      if (!isOnline) this.close();
    });
    this.addEventListener('close', unsubscribe);
  }
}

/** While offline, API WebSockets are closed, and the preview server drops each API request on seeing the cookie. */
export const installOfflineSwitch = () => {
  window.WebSocket = DisconnectableWebSocket;
  window.addEventListener('online', () => previewStore.set(isBrowserOnlineAtom, true));
  window.addEventListener('offline', () => previewStore.set(isBrowserOnlineAtom, false));
  network.subscribe((isOnline) => {
    document.cookie = `previewOffline=${!isOnline}; path=/api`;
  });
};
