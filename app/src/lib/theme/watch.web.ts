// Chromium drops the change event of a query that is read just before it, so this one is never read.
const query = matchMedia('(prefers-color-scheme: dark)');

export function watchSystemScheme(onChange: () => void): () => void {
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}
