/** What the Outbox needs from a place where several copies of the app may run at once. */
export interface OutboxHost {
  /** Such a browser has storage of its own, and may not be opened again. */
  insideAnotherApp: boolean;
  /** Runs `work` while no other browser tab is sending. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
  /** Reports a write by another browser tab. Returns a function that stops listening. */
  watch: (onChange: () => void) => () => void;
  /** Asks that nothing stored be evicted when space runs short. */
  keepStorage: () => void;
  /** Keeps a copy of the app itself, so that it starts with no network. */
  keepApp: () => void;
}
