import type { Directory } from '@safety/domain/organisations/directory';

import type { Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';

export interface DirectoryChange {
  author: Author;
  before: Directory;
  after: Directory;
}

/** What this folder needs of `obligations/`, which sits above it. */
export interface WaitingWork {
  /**
   * Refuses a change that would strand waiting work, and otherwise returns the writes that keep
   * that work in step. They go last, since they retime rows that other writes may name.
   */
  followChange(change: DirectoryChange): Promise<Write[]>;
}
