export {};

declare module '../platform/db/tables' {
  interface Tables {
    /** A digest of the installation's keys, and whether its file store has been marked with it. */
    installation: { id: 'keys' | 'store'; mark: string };
  }
}
