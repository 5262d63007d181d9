interface Entry {
  state: unknown;
  url: string;
}

const holds = new Set<Entry & { onBack: () => void }>();

// Added on load so that it runs before the router's listener, which resets screens without asking.
window.addEventListener('popstate', (event) => {
  const hold = [...holds].at(-1);
  if (!hold) return;
  event.stopImmediatePropagation();
  history.pushState(hold.state, '', hold.url);
  hold.onBack();
});

window.addEventListener('beforeunload', (event) => {
  if (holds.size > 0) event.preventDefault();
});

export function holdPage(onBack: () => void): () => void {
  const entry = (): Entry => ({ state: history.state, url: location.href });
  const hold = { ...entry(), onBack };
  // The address bar follows the router a moment after a screen appears.
  setTimeout(() => Object.assign(hold, entry()));
  holds.add(hold);
  return () => holds.delete(hold);
}
