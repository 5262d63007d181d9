import { useKeyboardState } from 'react-native-keyboard-controller';

/** Zero in a browser, which shrinks the window instead. */
export function useKeyboardInset(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
