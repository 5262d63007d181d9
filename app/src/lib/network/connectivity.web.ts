/** NetInfo ignores Chromium's `online` event, so the browser is asked directly. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  report();
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
