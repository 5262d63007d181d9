import { decodeImage, loadSharp } from './images';

const escaped = (text: string): string =>
  text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

/** A PNG of white text on a dark band, as wide as the picture that it goes along the foot of. */
export async function watermarkBand(text: string, width: number, height: number): Promise<Buffer> {
  const sharp = await loadSharp();
  const size = Math.max(10, Math.round(Math.min(width, height) / 30));
  const margin = Math.round(size * 0.7);
  const { mainFont, runsOf } = await import('../platform/print/fonts');
  const runs = runsOf(text);
  // sharp takes one font file a call, and remembers it.
  for (const { path } of new Set(runs.map(({ font }) => font))) {
    await sharp({ text: { text: '-', fontfile: path } }).metadata();
  }
  const markup = runs
    .map((run) => `<span font_family="${run.font.family}">${escaped(run.text)}</span>`)
    .join('');
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="white">${markup}</span>`,
      font: `${mainFont().family} ${size}px`,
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
export function burnWatermark(picture: Buffer, text: string): Promise<Buffer> {
  return decodeImage(picture, async (image) => {
    const { width, height } = (await image.metadata()).autoOrient;
    const input = await watermarkBand(text, width, height);
    return image
      .composite([{ input, gravity: 'south' }])
      .jpeg({ quality: 85 })
      .toBuffer();
  });
}
