import type { Capture } from './capture';
import type { Bytes } from './painter-type';

/** Ready to upload or show: a Blob in a browser, a file's address on a phone. */
export type LocalFile = Blob | { uri: string; name: string; type: string };

export type Stored = Pick<Capture, 'id' | 'type'>;

type FetchFile = () => Promise<{ bytes: ArrayBuffer; type: string }>;

export interface FileStore {
  /** Keeps the bytes until `remove`, across restarts. */
  write: (file: Stored, bytes: Bytes) => Promise<void>;
  /** Null when the file has gone, as when a browser's data was cleared. */
  open: (file: Stored) => Promise<LocalFile | null>;
  remove: (file: Stored) => Promise<void>;
  /** Every kept file, described well enough for `remove`. */
  list: () => Promise<Stored[]>;
  /** Frees a picture that the camera or the image manipulator made along the way. */
  removeScratch: (uri: string) => void;
  /** A file from the server, fetched only if no copy is at hand. The system may drop copies. */
  cached: (name: string, fetchFile: FetchFile, isVideo?: boolean) => Promise<LocalFile>;
  /** Downloads a copy now, so that `cached` finds it offline. */
  stock: (name: string, fetchFile: FetchFile) => Promise<unknown>;
  /** Removes every copy from the server, and nothing that was captured here. */
  dropCopies: () => Promise<void>;
}
