const handlers = new Set<() => void>();

// On key-up, as react-native-web's Modal listens: one that is open keeps the event from the window.
window.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') [...handlers].at(-1)?.();
});

export function takeBackPress(handle: () => void): () => void {
  handlers.add(handle);
  return () => handlers.delete(handle);
}
