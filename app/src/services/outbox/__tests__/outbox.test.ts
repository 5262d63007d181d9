// The Outbox as a phone runs it, down to the API client. The browser tests add the real server.
import { DAY, MINUTE, SECOND } from '@safety/domain/common/time';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { callLoosely } from '@/api/client';
import { ApiError } from '@/api/errors';
import { storage } from '@/lib/storage';
import { discardCaptures, uploadCapture, uploadPromised } from '@/services/capture.service';
import { discard, enqueue, retry, submit } from '@/services/outbox.service';
import { countOwnItems, currentScope, reloadOutbox, useOutbox } from '@/stores/outbox';

import { keepOutboxMoving } from '../sender';
import { become, entry, REPORT } from './entries';

jest.mock('../stray-files', () => ({ sweepStrayFiles: async () => undefined }));
jest.mock('@/api/client', () => ({ callLoosely: jest.fn(), identifyCallerWith: jest.fn() }));
jest.mock('@/services/capture.service', () => ({
  uploadCapture: jest.fn(),
  uploadPromised: jest.fn(),
  discardCaptures: jest.fn(),
}));

const OFFLINE = new ApiError(0, 'offline', 'Offline');
const REFUSED = new ApiError(400, 'invalid_input', 'Too long', 'title');

let arrived, answer, stop;
const pass = (time = 0) => jest.advanceTimersByTimeAsync(time);
const waiting = () => useOutbox.getState().items.map(({ id }) => id);
const refusing = (title, error) => (body) => (body.title === title ? error : null);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  storage.clearAll();
  arrived = [];
  answer = () => null;
  uploadCapture.mockImplementation(async ({ id }) => `key of ${id}`);
  callLoosely.mockImplementation(async (_endpoint, { body }) => {
    const error = answer(body);
    if (error) throw error;
    arrived.push(body.id);
    return { number: 'H-1' };
  });
  become('ann');
  reloadOutbox();
  onlineManager.setOnline(true);
  stop = keepOutboxMoving();
});
afterEach(() => stop());

test('a report with its photos is one item, whose files go only once it has arrived', async () => {
  answer = () => OFFLINE;
  const report = entry('a', { photos: 2 });
  enqueue(REPORT, report);
  await pass();
  expect(waiting()).toEqual(['a']);
  expect(discardCaptures).not.toHaveBeenCalledWith(report.media);

  answer = () => null;
  retry('a');
  await pass();
  expect(callLoosely.mock.lastCall[1]).toMatchObject({
    idempotencyKey: 'a',
    body: { media: ['key of a/0.', 'key of a/1.'] },
  });
  expect(uploadCapture).toHaveBeenCalledTimes(2);
  expect(discardCaptures).toHaveBeenCalledWith(report.media);
});

test('a refused item holds back only what refers to it, and is corrected in its place', async () => {
  answer = refusing('bad', REFUSED);
  enqueue(REPORT, entry('a', { title: 'bad' }));
  enqueue(REPORT, entry('run', { refersTo: ['a', 'sent long ago'] }));
  enqueue(REPORT, entry('b'));
  await pass(DAY);
  expect([arrived, waiting()]).toEqual([['b'], ['a', 'run']]);
  expect(callLoosely).toHaveBeenCalledTimes(2);

  enqueue(REPORT, entry('a'));
  await pass();
  expect(arrived).toEqual(['b', 'a', 'run']);
});

test('discarding a refused item frees its files and what it held back', async () => {
  answer = refusing('bad', REFUSED);
  const report = entry('a', { title: 'bad', photos: 1 });
  enqueue(REPORT, report);
  enqueue(REPORT, entry('run', { refersTo: ['a'] }));
  await pass();
  discard('a');
  await pass();
  expect(arrived).toEqual(['run']);
  expect(discardCaptures).toHaveBeenCalledWith(report.media);
});

test.each([0, 401, 408, 429, 502, 503])('after a %i nothing overtakes', async (status) => {
  answer = refusing('a', new ApiError(status, 'whatever', 'Not now'));
  enqueue(REPORT, entry('a'));
  enqueue(REPORT, entry('b'));
  await pass(30 * MINUTE);
  expect(arrived).toEqual([]);
  // Backing off to about one try a minute.
  expect(callLoosely.mock.calls.length).toBeLessThan(50);

  answer = () => null;
  await pass(2 * MINUTE);
  expect(arrived).toEqual(['a', 'b']);
});

test.each([
  [507, 'storage_full'],
  [429, 'upload_quota'],
])('an item answered %i %s lets the rest by, and goes once there is room', async (status, code) => {
  answer = refusing('a', new ApiError(status, code, 'No room'));
  enqueue(REPORT, entry('a'));
  enqueue(REPORT, entry('b'));
  await pass(MINUTE);
  expect(arrived).toEqual(['b']);
  answer = () => null;
  await pass(2 * MINUTE);
  expect(arrived).toEqual(['b', 'a']);
});

test('an item that keeps breaking the server lets the rest by, and is still tried', async () => {
  answer = refusing('a', new ApiError(500, 'internal', 'Broken'));
  enqueue(REPORT, entry('a'));
  enqueue(REPORT, entry('b'));
  await pass(5 * MINUTE);
  answer = () => null;
  await pass(2 * MINUTE);
  expect(arrived).toEqual(['b', 'a']);
});

test.each([
  ['reconnection', (on) => onlineManager.setOnline(on)],
  ['the foreground', (on) => focusManager.setFocused(on)],
])('%s ends the pause', async (_name, set) => {
  answer = () => OFFLINE;
  set(false);
  enqueue(REPORT, entry('a'));
  await pass(10 * MINUTE);
  answer = () => null;
  set(true);
  await pass();
  expect(arrived).toEqual(['a']);
});

test('nothing is dropped by count or age', async () => {
  answer = () => OFFLINE;
  const ids = Array.from({ length: 300 }, (_, index) => `item ${index}`);
  ids.forEach((id) => enqueue(REPORT, entry(id)));
  await pass();
  jest.setSystemTime(Date.now() + 400 * DAY);
  answer = () => null;
  await pass(2 * MINUTE);
  expect(arrived).toEqual(ids);
});

test.each([
  ['nobody', [null, null]],
  ['a colleague', ['bob']],
  ['another organisation', ['ann', 'depot']],
  ['another server', ['ann', 'plant', 'https://other.example']],
])('a change to %s in mid-upload sends and shows nothing more', async (_name, other) => {
  uploadCapture.mockImplementationOnce(async () => {
    become(...other);
    return 'first key';
  });
  enqueue(REPORT, entry('a', { photos: 3 }));
  await pass(10 * MINUTE);
  expect(uploadCapture).toHaveBeenCalledTimes(1);
  expect(callLoosely).not.toHaveBeenCalled();
  expect(waiting()).toEqual([]);

  become('ann');
  await pass();
  expect(arrived).toEqual(['a']);
});

test("signing out counts the person's items in every organisation, and nobody else's", async () => {
  answer = () => OFFLINE;
  for (const who of [['bob'], ['ann', 'depot'], ['ann']]) {
    become(...who);
    enqueue(REPORT, entry('a'));
  }
  await pass();
  expect(countOwnItems()).toBe(2);
});

test('a write that storage refuses is thrown, and nothing is sent', async () => {
  jest.spyOn(storage, 'set').mockImplementationOnce(() => {
    throw new Error('No space');
  });
  await expect(submit(REPORT, entry('a'))).rejects.toMatchObject({ code: 'not_stored' });
  storage.set.mockRestore();
  await pass(MINUTE);
  expect([arrived, waiting()]).toEqual([[], []]);
});

test('a device that has filled up says so, and still sends what it holds', async () => {
  answer = () => OFFLINE;
  enqueue(REPORT, entry('a', { photos: 2 }));
  const writing = jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('No space');
  });
  await pass();
  const stalled = useOutbox.getState();
  answer = () => null;
  await pass(MINUTE);
  writing.mockRestore();

  expect(stalled).toMatchObject({ storageFull: true, items: [{ id: 'a' }] });
  expect(arrived).toEqual(['a']);
  expect(useOutbox.getState()).toMatchObject({ storageFull: false, items: [] });
});

test('a form gets the answer, or its refusal back with no file sent twice', async () => {
  answer = refusing('bad', REFUSED);
  await expect(submit(REPORT, entry('a', { title: 'bad', photos: 2 }))).rejects.toMatchObject({
    message: 'Too long',
    field: 'title',
  });
  expect(waiting()).toEqual([]);

  const second = submit(REPORT, entry('a', { photos: 2 }));
  await pass();
  expect(await second).toEqual({ queued: false, answer: { number: 'H-1' } });
  expect(uploadCapture).toHaveBeenCalledTimes(2);
});

test('a form is told that it is queued when the server is slow', async () => {
  let finish;
  uploadCapture.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const outcome = submit(REPORT, entry('a', { photos: 1 }));
  await pass(3 * SECOND);
  expect(await outcome).toEqual({ queued: true });
  finish('key');
  await pass();
  expect(arrived).toEqual(['a']);
});

test('an item as the first release stored it is sent, and unreadable ones are left alone', async () => {
  const key = (id) => `outbox|${currentScope()}|${id}`;
  storage.set(
    key('old'),
    `{"format":1,"id":"old","kind":"task_run","kindName":{"zh":"巡检","en":"Round"},"title":"Boiler",
      "payload":{"method":"POST","path":"/tasks/:id/run","params":{"id":"t"},"body":{"id":"old"}},
      "media":[],"refersTo":[],"place":1,"queuedAt":0,"keys":{},"attempts":2,"failure":null}`,
  );
  storage.set(key('newer'), '{"format":3}');
  storage.set(key('torn'), '{"format":1,"id');
  jest.spyOn(console, 'log').mockImplementation();
  retry('old');
  await pass();
  expect(callLoosely.mock.calls).toMatchObject([
    [{ path: '/tasks/:id/run' }, { params: { id: 't' } }],
  ]);
  expect(storage.getAllKeys().sort()).toEqual([key('newer'), key('torn')]);
});

test('a report as the first release stored it, half uploaded, is sent as the same request', async () => {
  storage.set(
    `outbox|${currentScope()}|old`,
    `{"format":1,"id":"old","kind":"report","kindName":{"zh":"上报","en":"Report"},"title":"Leak",
      "payload":{"method":"POST","path":"/hazards","params":{},"body":{"id":"old"}},
      "media":[{"id":"1","bytes":9},{"id":"2","bytes":9}],"refersTo":[],"place":1,"queuedAt":0,
      "keys":{"1":"earlier key"},"attempts":2,"failure":null}`,
  );
  retry('old');
  await pass();
  expect(callLoosely.mock.lastCall[1].body).toEqual({
    id: 'old',
    media: ['earlier key', 'key of 2'],
  });
  expect(waiting()).toEqual([]);
});

describe('a report that promises its files', () => {
  const promising = (id, photos, level = 'general') =>
    entry(id, { photos, promisedTo: id, body: { id, title: id, level } });
  const item = () => useOutbox.getState().items[0];

  beforeEach(() => {
    uploadPromised.mockImplementation(async (_hazardId, { id }) => {
      const error = answer({ title: id });
      if (error) throw error;
      arrived.push(id);
      return id;
    });
  });

  test('records go in order, and then files, a major hazard’s first', async () => {
    answer = () => OFFLINE;
    enqueue(REPORT, promising('a', 2));
    enqueue(REPORT, entry('run', { refersTo: ['a'] }));
    enqueue(REPORT, promising('b', 1, 'major'));
    await pass();
    answer = () => null;
    await pass(MINUTE);
    expect(arrived).toEqual(['a', 'run', 'b', 'b/0.', 'a/0.', 'a/1.']);
    expect(waiting()).toEqual([]);
  });

  test('its form is answered at once, and it stays one item until its last file', async () => {
    answer = refusing('a/1.', OFFLINE);
    const report = promising('a', 3);
    const outcome = submit(REPORT, report);
    await pass();
    expect(await outcome).toEqual({ queued: false, answer: { number: 'H-1' } });
    expect(waiting()).toEqual(['a']);
    expect(discardCaptures).not.toHaveBeenCalledWith(report.media);

    answer = () => null;
    await pass(MINUTE);
    expect(arrived).toEqual(['a', 'a/0.', 'a/1.', 'a/2.']);
    expect(discardCaptures).toHaveBeenCalledWith(report.media);
  });

  test('it interrupts a slow upload, which then starts again', async () => {
    uploadCapture.mockImplementationOnce(
      (_capture, _onProgress, signal) =>
        new Promise((_done, fail) => signal.addEventListener('abort', () => fail(new Error()))),
    );
    enqueue(REPORT, entry('attempt', { photos: 1 }));
    enqueue(REPORT, entry('run'));
    await pass(MINUTE);
    enqueue(REPORT, promising('a', 1));
    await pass();
    expect(arrived).toEqual(['a', 'attempt', 'run', 'a/0.']);
  });

  test('it gets past files that wait for the file store', async () => {
    const down = new ApiError(503, 'file_store_unavailable', 'Down');
    uploadCapture.mockRejectedValue(down);
    answer = refusing('a/0.', down);
    enqueue(REPORT, entry('attempt', { photos: 1 }));
    enqueue(REPORT, promising('a', 1));
    await pass(MINUTE);
    enqueue(REPORT, promising('b', 1));
    await pass();
    expect(arrived).toEqual(['a', 'b', 'b/0.']);
    expect(waiting()).toEqual(['attempt', 'a']);
  });

  test('a refused file keeps back neither the others nor the round, and can be retried', async () => {
    answer = refusing('a/0.', REFUSED);
    enqueue(REPORT, promising('a', 2));
    await pass(DAY);
    enqueue(REPORT, entry('run', { refersTo: ['a'] }));
    await pass();
    expect(arrived).toEqual(['a', 'a/1.', 'run']);
    expect(item()).toMatchObject({ recordSent: true, failure: { refused: true } });

    answer = () => null;
    retry('a');
    await pass();
    expect([arrived.slice(3), waiting()]).toEqual([['a/0.'], []]);
  });

  test('a retry sends it whole to a server that has lost the hazard', async () => {
    answer = refusing('a/1.', new ApiError(404, 'not_found', 'Not found'));
    enqueue(REPORT, promising('a', 2));
    await pass();
    answer = () => null;
    retry('a');
    await pass();
    expect(arrived).toEqual(['a', 'a/0.', 'a', 'a/0.', 'a/1.']);
  });

  test('a full device still sends all of it, once', async () => {
    enqueue(REPORT, promising('a', 2));
    const writing = jest.spyOn(storage, 'set').mockImplementation(() => {
      throw new Error('No space');
    });
    await pass();
    writing.mockRestore();
    expect([arrived, waiting()]).toEqual([['a', 'a/0.', 'a/1.'], []]);
  });
});
