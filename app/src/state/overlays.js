import { atom, useSetAtom } from 'jotai';
import { Keyboard } from 'react-native';

let nextOverlayId = 1;

/** The open sheets and dialogs, bottom first. */
export const overlaysAtom = atom([]);

const openOverlayAtom = atom(
  null,
  (get, set, Component, props) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      const id = nextOverlayId++;
      const close = (result) => {
        set(overlaysAtom, (overlays) => overlays.filter((overlay) => overlay.id !== id));
        resolve(result);
      };
      set(overlaysAtom, (overlays) => [...overlays, { id, Component, props, close }]);
    })
);

/**
 * Returns `openOverlay(Component, props)`, which shows a sheet or a dialog above every screen.
 * The component also receives `onClose(result)`, and the returned promise resolves to that result.
 */
export const useOpenOverlay = () => useSetAtom(openOverlayAtom);
