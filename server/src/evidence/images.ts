import type Imaging from 'sharp';
import type { Sharp } from 'sharp';

const MAX_PIXELS = 64_000_000;
const MOST_SECONDS = 30;
const THUMBNAIL_SIDE = 480;
const SIGNATURE_SAMPLE_SIDE = 256;
const LEAST_INK_PIXELS = 20;

/** sharp is loaded on first use, which keeps it out of start-up and out of uploads. */
export async function loadSharp(): Promise<typeof Imaging> {
  return (await import('sharp')).default;
}

export async function openImage(input: string | Buffer): Promise<Sharp> {
  const sharp = await loadSharp();
  return sharp(input, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' }).timeout({
    seconds: MOST_SECONDS,
  });
}

export async function thumbnailOf(input: string | Buffer): Promise<Buffer> {
  return (await openImage(input))
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer();
}

/** True when the picture holds more than a dot that stands out from its background. */
export async function hasInk(path: string): Promise<boolean> {
  const pixels = await (
    await openImage(path)
  )
    .resize(SIGNATURE_SAMPLE_SIDE, SIGNATURE_SAMPLE_SIDE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const background = pixels.toSorted()[pixels.length >> 1] ?? 0;
  return pixels.filter((shade) => Math.abs(shade - background) > 40).length >= LEAST_INK_PIXELS;
}
