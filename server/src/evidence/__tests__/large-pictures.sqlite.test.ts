import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

test('thumbnails of nine 48-megapixel progressive photos fit in a small server', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'safety-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const photo = join(folder, 'photo.jpg');
  await sharp({ create: { width: 8000, height: 6000, channels: 3, background: 'grey' } })
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toFile(photo);

  // In a process of its own, whose peak is this work's alone.
  const { stdout } = await promisify(execFile)(process.execPath, [
    ...['--import=tsx', '--input-type=module', '--eval'],
    `const { thumbnailOf } = await import(process.argv[1]);
     await Promise.all(Array.from({ length: 9 }, () => thumbnailOf(process.argv[2])));
     console.log(process.resourceUsage().maxRSS / 1024);`,
    ...[join(import.meta.dirname, '../images.ts'), photo],
  ]);

  expect(Number(stdout)).toBeLessThan(600);
});
