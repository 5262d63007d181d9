import { DAY } from '@safety/domain/common/time';

import { storage } from '@/lib/storage';
import { draftSlot } from '@/stores/report-drafts';

import { sweepStrayFiles } from '../stray-files';

const mockDisk = new Set(['queued-file', 'draft-file', 'stray-file']);

jest.mock('@/lib/evidence/file-store', () => ({
  fileStore: {
    list: async () => [...mockDisk].map((id) => ({ id })),
    remove: async ({ id }) => mockDisk.delete(id),
  },
}));

test("a stray file goes after a week, and anyone's queued or drafted file never does", async () => {
  jest.useFakeTimers();
  storage.set('outbox|someone else|item', '{"format":2,"files":["queued-file"]}');
  draftSlot('someone else', '/report').write({ media: [{ id: 'draft-file' }] });
  await sweepStrayFiles();
  jest.advanceTimersByTime(6 * DAY);
  await sweepStrayFiles();
  expect(mockDisk.size).toBe(3);

  jest.advanceTimersByTime(DAY);
  await sweepStrayFiles();
  expect([...mockDisk]).toEqual(['queued-file', 'draft-file']);
});
