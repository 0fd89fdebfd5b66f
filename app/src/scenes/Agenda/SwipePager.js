import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_DRAG_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 48;

const slideToPage = (position, pageIndex) => Animated.timing(position, { toValue: pageIndex, duration: 200, useNativeDriver: true }).start();

const createPanResponder = (position, latestProps) => {
  const slideBack = () => slideToPage(position, latestProps.current.pageIndex);
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (event, { dx, dy }) => Math.abs(dx) > Math.max(MIN_DRAG_DISTANCE, Math.abs(dy)),
    onPanResponderMove: (event, { dx }) => position.setValue(latestProps.current.pageIndex - dx / latestProps.current.width),
    onPanResponderRelease: (event, { dx }) => (Math.abs(dx) < MIN_SWIPE_DISTANCE ? slideBack() : latestProps.current.onPage(-Math.sign(dx))),
    onPanResponderTerminate: slideBack,
  });
};

/** An unbounded row of full-width pages, of which it mounts `pageIndex` and its two neighbours. A swipe calls `onPage` with 1 or -1. */
const SwipePager = ({ pageIndex, renderPage, onPage }) => {
  const { width } = useWindowDimensions();
  // A PanResponder holds the gesture's state, so one instance has to outlive the renders that happen during a swipe.
  const latestProps = useRef(null);
  const [position] = useState(() => new Animated.Value(pageIndex));
  const [panResponder] = useState(() => createPanResponder(position, latestProps));

  useEffect(() => {
    latestProps.current = { pageIndex, width, onPage };
  });
  useEffect(() => slideToPage(position, pageIndex), [position, pageIndex]);

  return (
    <View style={styles.viewport} {...panResponder.panHandlers}>
      {[pageIndex - 1, pageIndex, pageIndex + 1].map((index) => {
        const isNeighbour = index !== pageIndex;
        const translateX = position.interpolate({ inputRange: [index, index + 1], outputRange: [0, -width] });
        return (
          <Animated.View key={index} aria-hidden={isNeighbour} style={[isNeighbour && StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
            {renderPage(index)}
          </Animated.View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });

export default SwipePager;
