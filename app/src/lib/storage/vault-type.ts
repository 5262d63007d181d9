/** Holds the one secret that the app has: its sign-in. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (secret: string | null) => Promise<void>;
  /** Runs `work` while no other browser tab runs its own. */
  exclusively: <T>(work: () => Promise<T>) => Promise<T>;
  /** Reports a write by another browser tab. Returns a function that stops listening. */
  watch: (onChange: () => void) => () => void;
}
