import { Appearance } from 'react-native';

/** Calls back when the system turns light or dark. Returns a function that stops. */
export function watchSystemScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}
