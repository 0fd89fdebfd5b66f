import { useRef } from 'react';

const MIN_SWIPE_DISTANCE = 32;

/** Returns the responder props of a View that calls `onSwipe` after a downward swipe on it. */
export const useSwipeDown = (onSwipe) => {
  const startY = useRef(0);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderRelease: (event) => {
      if (event.nativeEvent.pageY - startY.current >= MIN_SWIPE_DISTANCE) onSwipe();
    },
  };
};
