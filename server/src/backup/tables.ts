export {};

declare module '../platform/db/tables' {
  interface Tables {
    /**
     * A digest of the installation's keys, and whether its file store has been marked with it.
     * `lostUpTo` holds a time instead, once the database has proved older than its evidence.
     */
    installation: { id: 'keys' | 'store' | 'lostUpTo'; mark: string };
  }
}
