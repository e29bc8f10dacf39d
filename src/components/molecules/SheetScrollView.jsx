import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { spacing } from '../../themes';

/** A scroll view that the keyboard shrinks. It then scrolls its focused input back into view. */
export default function SheetScrollView(props) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      // The callback does not run for an input outside the content.
      input?.measureLayout(contentRef.current, (_left, inputTop, _width, inputHeight) => {
        const { offset, height } = viewportRef.current;
        const minOffset = inputTop + inputHeight + spacing.xxl - height;
        if (minOffset > offset) scrollViewRef.current.scrollTo({ y: minOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
