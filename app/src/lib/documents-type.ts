export interface Document {
  name: string;
  /** Its media type. */
  type: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Files that leave the app or come into it. Evidence never comes this way. */
export interface Documents {
  /** A phone offers its share sheet, and a browser downloads. */
  save(document: Document): Promise<void>;
  /** Null if the person chooses none. */
  pick(type: string): Promise<Pick<Blob, 'size' | 'text'> | null>;
}
