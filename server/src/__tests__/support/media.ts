import { createHash, randomBytes, randomInt } from 'node:crypto';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

/** A small JPEG that no other test has used. */
export function photoBytes(side = 32) {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(randomBytes(side * side * 3), { raw })
    .jpeg()
    .toBuffer();
}

/** A small PNG that claims 3,600 megapixels. */
export async function enormousPicture() {
  const enormous = await sharp(await photoBytes())
    .png()
    .toBuffer();
  enormous.writeUInt32BE(60_000, 16);
  enormous.writeUInt32BE(60_000, 20);
  enormous.writeUInt32BE(crc32(enormous.subarray(12, 29)), 29);
  return enormous;
}

export function signatureBytes() {
  const points = Array.from({ length: 8 }, (_, i) => `${20 + i * 35},${randomInt(20, 100)}`);
  const line = `<polyline points="${points.join(' ')}" fill="none" stroke="#111" stroke-width="3"/>`;
  return sharp(Buffer.from(`<svg width="300" height="120">${line}</svg>`))
    .png()
    .toBuffer();
}

/** A well-formed upload of these bytes, with any field overridden. */
export function uploadForm(file: Buffer, fields = {}) {
  const sha256 = createHash('sha256').update(file).digest('hex');
  const takenAt = '2027-03-10T01:00:00Z';
  return {
    form: { file, fields: { kind: 'photo', sha256, takenAt, watermarkText: 'Now', ...fields } },
  };
}
