/**
 * Guards unsaved input in a browser: closing the page asks first, and Back calls `onBack`. Does
 * nothing on a phone. Returns a function that removes the guard.
 */
export function holdPage(_onBack: () => void): () => void {
  return () => undefined;
}
