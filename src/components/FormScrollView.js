import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';

// Leaves room under the focused input for its error message.
const INPUT_CLEARANCE = 36;

/** A scroll view that keeps the focused input visible when the keyboard opens. */
export function FormScrollView(props) {
  const scrollView = useRef(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    const input = TextInput.State.currentlyFocusedInput?.();
    if (!input) {
      return;
    }
    const content = scrollView.current.getInnerViewRef();
    input.measureLayout(content, (_x, y, _width, height) => {
      const minimumOffset = y + height + INPUT_CLEARANCE - layout.height;
      if (minimumOffset > scrollOffset.current) {
        scrollView.current?.scrollTo({ y: minimumOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
      {...props}
    />
  );
}
