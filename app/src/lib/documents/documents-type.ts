export interface Document {
  name: string;
  /** A signed address, which needs no headers. */
  url: string;
}

export interface PickedUpload {
  name: string;
  /** In the form that this platform's `FormData` takes. */
  file: Blob | { uri: string; name: string; type: string };
}

/** Files that leave the app or come into it. Evidence never comes this way. */
export interface Documents {
  /** A phone offers its share sheet, and a browser downloads. */
  save(document: Document): Promise<void>;
  /** Null if the person chooses none. */
  pick(type: string): Promise<Pick<Blob, 'size' | 'text'> | null>;
  /** A file to send to the server as it is. Null if the person chooses none. */
  pickUpload(types: string[]): Promise<PickedUpload | null>;
}
