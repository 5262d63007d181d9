import { hazardApi } from '@safety/domain/hazards/api';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { enormousPicture, photoBytes } from '../../__tests__/support/media';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { thumbnailOf } from '../images';
import { burnWatermark } from '../watermark';
import { look, ORIENTATIONS, turnedPhoto } from './pixels';

test.each(ORIENTATIONS)(
  'EXIF orientation $orientation agrees with its watermark and thumbnail',
  async ({ orientation, ...upright }) => {
    const stored = await turnedPhoto(orientation);

    const marked = await burnWatermark(stored, '2027-03-10 09:00:00');

    expect((await sharp(marked).metadata()).orientation).toBeUndefined();
    const seen = await look(marked);
    expect(seen).toMatchObject({ ...upright, lines: [{}] });
    expect(seen.lines[0].top).toBeGreaterThan(upright.height * 0.9);
    expect(await look(await thumbnailOf(stored))).toMatchObject(upright);
  },
);

test('a damaged or absurdly large picture is kept, but never drawn', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const plant = await createPlant(server);

  for (const file of [await enormousPicture(), (await photoBytes(200)).subarray(0, 2000)]) {
    const fields = { takenAt: '2027-03-10T01:00:00Z', watermarkText: 'Now' };
    const media = [await plant.worker.upload('photo', file, fields)];
    const { id } = await plant.hazard('reported', { media });
    const detail = await plant.worker.call(hazardApi.get, { params: { id } });
    const params = { id, evidenceId: detail.media[0].id };
    const status = async (size) =>
      (await plant.worker.send(hazardApi.file, { params, query: { size } })).status;
    expect(await Promise.all(['thumbnail', 'full', 'original'].map(status))).toEqual([
      422, 422, 200,
    ]);
  }
});
