/**
 * In a browser, holds the page while it has unsaved input: closing it asks first, and Back calls
 * `onBack` instead. A phone has no such ways out. Returns the function that lets go.
 */
export function holdPage(_onBack: () => void): () => void {
  return () => undefined;
}
