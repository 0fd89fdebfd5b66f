import { createContext, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';

const FIELD_MARGIN = 8;

/** Holds `scrollToField(fieldView)`, whose identity changes with the height of the enclosing FormScrollView. */
export const ScrollToFieldContext = createContext(null);

/** Returns the offset nearest to `offset` that shows the whole field, or that fills the viewport with a taller one. */
const getNearestOffset = ({ offset, viewportHeight, fieldTop, fieldHeight }) => {
  const alignedOffsets = [fieldTop - FIELD_MARGIN, fieldTop + fieldHeight + FIELD_MARGIN - viewportHeight];
  return Math.min(Math.max(offset, Math.min(...alignedOffsets)), Math.max(...alignedOffsets));
};

/** A ScrollView that keeps its focused TextField in view. A drag closes the keyboard, which has no key for that on iOS. */
const FormScrollView = ({ ref, ...scrollViewProps }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  useImperativeHandle(ref, () => scrollViewRef.current, []);

  const scrollToField = useCallback(
    (fieldView) => {
      if (viewportHeight === 0) return;
      fieldView.measureLayout(contentRef.current, (fieldLeft, fieldTop, fieldWidth, fieldHeight) => {
        const y = getNearestOffset({ offset: offsetRef.current, viewportHeight, fieldTop, fieldHeight });
        if (y !== offsetRef.current) scrollViewRef.current?.scrollTo({ y });
      });
    },
    [viewportHeight]
  );

  const handleScroll = ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollToFieldContext value={scrollToField}>
      <ScrollView
        ref={scrollViewRef}
        innerViewRef={contentRef}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onScroll={handleScroll}
        onScrollBeginDrag={Keyboard.dismiss}
        {...scrollViewProps}
      />
    </ScrollToFieldContext>
  );
};

export default FormScrollView;
