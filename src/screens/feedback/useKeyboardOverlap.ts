import { useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface KeyboardOverlap {
  /** The height of the part of the view that the on-screen keyboard covers. */
  overlapHeight: number;
  /** Call it from the view's `onLayout`. */
  measureView(): void;
}

export function useKeyboardOverlap(viewRef: RefObject<View | null>): KeyboardOverlap {
  const [viewBottom, setViewBottom] = useState(0);
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return {
    overlapHeight: Math.max(0, viewBottom - (windowHeight - keyboardHeight)),
    measureView: () =>
      viewRef.current?.measureInWindow((_x, y, _width, height) => setViewBottom(y + height)),
  };
}
