import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { overlaysAtom } from '../state/overlays';
import Stack from './Stack';

/**
 * Draws the open sheets and dialogs above the children, and closes them when it unmounts.
 * They are plain views, because iOS cannot present a native Modal while another one, a picker or the share sheet is opening or closing.
 */
const OverlayHost = ({ children }) => {
  const [overlays, setOverlays] = useAtom(overlaysAtom);

  useEffect(() => () => setOverlays([]), [setOverlays]);

  return (
    <Stack fill>
      <Stack fill aria-hidden={overlays.length > 0} collapsable={false}>
        {children}
      </Stack>
      {overlays.map(({ id, Component, props, close }, index) => (
        <View key={id} style={StyleSheet.absoluteFill} aria-hidden={index < overlays.length - 1} collapsable={false}>
          <Component {...props} onClose={close} />
        </View>
      ))}
    </Stack>
  );
};

export default OverlayHost;
