import type Imaging from 'sharp';
import type { Sharp } from 'sharp';

const MAX_PIXELS = 64_000_000;
/** Holds a progressive colour JPEG of `MAX_PIXELS`. */
const MOST_BYTES_DECODED = 400_000_000;
const BYTES_DECODED_FREELY = 40_000_000;
const MOST_SECONDS = 30;
const THUMBNAIL_SIDE = 480;
const SIGNATURE_SAMPLE_SIDE = 256;
const LEAST_INK_PIXELS = 20;

let largeDecodes: Promise<unknown> = Promise.resolve();

/** sharp is loaded on first use, which keeps it out of start-up and out of uploads. */
export async function loadSharp(): Promise<typeof Imaging> {
  const { default: sharp } = await import('sharp');
  // Its cache would keep each decoder, with all of that decoder's memory.
  sharp.cache(false);
  return sharp;
}

/**
 * The one way to read a picture. A progressive or turned one is held whole while it is decoded,
 * so large ones take turns, and one that would not fit even alone is refused.
 */
export async function decodeImage<T>(
  input: string | Buffer,
  use: (image: Sharp) => Promise<T>,
): Promise<T> {
  const sharp = await loadSharp();
  const image = sharp(input, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' });
  const { width, height, channels } = await image.metadata();
  // JPEG coefficients and the deepest PNG samples both take two bytes.
  const bytes = width * height * channels * 2;
  if (bytes > MOST_BYTES_DECODED) throw new Error('The picture is too large to decode');
  const decode = (): Promise<T> => use(image.timeout({ seconds: MOST_SECONDS }));
  if (bytes <= BYTES_DECODED_FREELY) return decode();
  const turn = largeDecodes.then(decode);
  largeDecodes = turn.catch(() => undefined);
  return turn;
}

const fitted = (image: Sharp, side: number): Sharp =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });

/** A JPEG whose longer side is at most `side`. */
export function shrunkTo(side: number, input: string | Buffer): Promise<Buffer> {
  return decodeImage(input, (image) => fitted(image, side).jpeg({ quality: 78 }).toBuffer());
}

export function thumbnailOf(input: string | Buffer): Promise<Buffer> {
  return shrunkTo(THUMBNAIL_SIDE, input);
}

/** True when the picture holds more than a dot that stands out from its background. */
export async function hasInk(path: string): Promise<boolean> {
  const pixels = await decodeImage(path, (image) =>
    fitted(image, SIGNATURE_SAMPLE_SIDE).greyscale().raw().toBuffer(),
  );
  const background = pixels.toSorted()[pixels.length >> 1] ?? 0;
  return pixels.filter((shade) => Math.abs(shade - background) > 40).length >= LEAST_INK_PIXELS;
}
