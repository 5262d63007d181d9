import { DAY } from '@safety/domain/common/time';

import { storage } from '@/lib/storage';

import { noteServerTime, serverNow } from '../clock';

test("a full device still takes the server's time, and fails no request over it", () => {
  jest.useFakeTimers();
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('No space');
  });
  noteServerTime(Date.now() + DAY);
  expect(serverNow()).toBe(Date.now() + DAY);
});
