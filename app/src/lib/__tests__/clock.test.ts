import { DAY } from '@safety/domain/common/time';

import { noteServerTime, serverNow } from '../clock';
import { storage } from '../storage';

test("a full device still takes the server's time, and fails no request over it", () => {
  jest.useFakeTimers();
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('No space');
  });
  noteServerTime(Date.now() + DAY);
  expect(serverNow()).toBe(Date.now() + DAY);
});
