import { fontPath } from '../platform/font';
import { loadSharp, openImage } from './images';

/** A PNG of white text on a dark band, as wide as the picture that it goes along the foot of. */
export async function watermarkBand(text: string, width: number, height: number): Promise<Buffer> {
  const sharp = await loadSharp();
  const size = Math.max(10, Math.round(Math.min(width, height) / 30));
  const margin = Math.round(size * 0.7);
  const markup = text
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="white">${markup}</span>`,
      font: `Noto Sans SC ${size}px`,
      fontfile: fontPath(),
      width: width - 2 * margin,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const band = {
    width,
    height: info.height + 2 * margin,
    background: '#0000008c',
    channels: 4,
  } as const;
  return sharp({ create: band })
    .composite([{ input: data, left: margin, top: margin }])
    .png()
    .toBuffer();
}

/** A JPEG with the text burned in, for pictures that the server itself makes. */
export async function burnWatermark(picture: Buffer, text: string): Promise<Buffer> {
  const image = await openImage(picture);
  const { width, height } = (await image.metadata()).autoOrient;
  const input = await watermarkBand(text, width, height);
  return image
    .composite([{ input, gravity: 'south' }])
    .jpeg({ quality: 85 })
    .toBuffer();
}
