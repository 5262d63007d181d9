import type { MediaKind } from '@safety/domain/evidence/api';

export interface Position {
  lat: number;
  lng: number;
}

/** What is known of a file at the moment that it was made. Its bytes are in the file store. */
export interface Capture {
  id: string;
  kind: MediaKind;
  /** The media type of the file. */
  type: string;
  sha256: string;
  bytes: number;
  /** Epoch milliseconds by the server's clock, as well as the device knew it. */
  takenAt: number;
  /** What the device's own clock read at the same moment. */
  deviceTime: number;
  watermarkText: string | null;
  position: Position | null;
}

/** Where a set of captures was made, if any of them had a fix. */
export function firstPosition(captures: readonly Capture[]): Position | null {
  return captures.find(({ position }) => position)?.position ?? null;
}

export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
