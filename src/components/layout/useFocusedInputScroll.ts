import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** The margin below the input in points, which fits a two-line hint or error. */
const INPUT_MARGIN = 48;

type ScrollProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> & {
  ref: RefObject<ScrollView | null>;
};

/**
 * Returns the props with which a scroll view reveals its focused input once the keyboard has
 * shrunk it. iOS does not do that for a multiline input.
 */
export function useFocusedInputScroll(): ScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const container = scrollView?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      if (!scrollView || !container || !input) {
        return;
      }
      // `top` excludes the scroll offset. An input outside the container causes no callback.
      input.measureLayout(container, (_left, top, _width, height) => {
        const requiredOffset = top + height + INPUT_MARGIN - viewportRef.current.height;
        if (requiredOffset > viewportRef.current.offset) {
          scrollView.scrollTo({ y: requiredOffset });
        }
      });
    });
    return (): void => {
      subscription.remove();
    };
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }): void => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }): void => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
