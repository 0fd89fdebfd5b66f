import { useState } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Pinch, pan and double tap. `gesture` and `handleLayout` belong to the viewport, and `transform` to the content that fills it. */
export const useZoom = () => {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setZoom] = useState(INITIAL_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => setZoom((zoom) => scaleZoom(zoom, viewport, zoom.scale * scaleChange, { x: focalX, y: focalY })),
  });
  const pan = usePanGesture({
    // At the initial size, a swipe is left to the navigator's back gesture.
    enabled: scale > 1,
    onUpdate: ({ changeX, changeY }) => setZoom((zoom) => panZoom(zoom, viewport, changeX, changeY)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (point) => setZoom((zoom) => scaleZoom(zoom, viewport, zoom.scale > 1 ? 1 : DOUBLE_TAP_SCALE, point)),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transform: [{ translateX: x }, { translateY: y }, { scale }],
    handleLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
  };
};
