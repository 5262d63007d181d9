export type Bytes = Uint8Array<ArrayBuffer>;

export const JPEG_QUALITY = 0.85;

/** Skia on a phone, Canvas 2D in a browser. */
export interface Painter {
  /** Loads what drawing needs, so that the first photo is as quick as the rest. */
  prepare: () => Promise<unknown>;
  /** The upright picture at `uri` with the text burned in, as a JPEG. */
  watermark: (uri: string, text: string) => Promise<Bytes>;
  /** SVG path data in ink on paper, as a PNG. */
  signature: (path: string) => Promise<Bytes>;
}
