import { BackHandler } from 'react-native';

/** Takes Android's back button (Escape in a browser) until the returned function is called. */
export function takeBackPress(handle: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
