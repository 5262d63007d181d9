// The queue and its storage are real. The link is a model that fails in every way that one can.
import fc from 'fast-check';

import { ApiError } from '@/api/errors';
import { isRefused } from '@/lib/outbox/item';
import { storage } from '@/lib/storage';
import { discard, enqueue, retry } from '@/services/outbox.service';
import { currentOutbox } from '@/stores/outbox';

import { deliverAll } from '../delivery';
import { become, entry, REPORT } from './entries';

const mockDisk = new Set();

jest.mock('../sender', () => ({ sendOutbox: async () => undefined }));
jest.mock('../../capture.service', () => ({
  discardCaptures: (captures) => captures.forEach(({ id }) => mockDisk.delete(id)),
}));

const PEOPLE = ['ann', 'bob'];
const fault = fc.constantFrom(
  ...Array(8).fill('none'),
  'request lost',
  'answer lost',
  'repeated',
  'unavailable',
  'killed before',
  'killed after',
  'disk full',
  'uploads swept',
  'queued meanwhile',
);
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('queue'),
      photos: fc.nat(9),
      bad: fc.nat(4).map((n) => n === 0),
      refers: fc.boolean(),
      promises: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ do: fc.constant('send'), faults: fc.array(fault, { maxLength: 25 }) }),
  },
  fc.record({ do: fc.constantFrom('correct', 'discard', 'retry', 'swap', 'double tap') }),
);

function world() {
  const made = [];
  const stored = new Map();
  const receipts = new Map();
  const broken = [];
  const check = (holds, what) => holds || broken.push(what);
  let person = PEOPLE[0];

  function queue({ photos = 1, bad = false, refers = false, promises = false }) {
    const id = `item-${made.length}`;
    const target = refers ? made.findLast(({ author }) => author === person) : undefined;
    const refersTo = target ? [target.id] : [];
    // As in the app, a report refers to nothing.
    const promisedTo = promises && !target ? id : undefined;
    const one = entry(id, { photos, title: bad ? 'bad' : id, refersTo, promisedTo });
    one.media.forEach((capture) => mockDisk.add(capture.id));
    made.push({ ...one, author: person, delayed: bad || target?.delayed });
    enqueue(REPORT, one);
  }

  function accept(item, body) {
    const request = JSON.stringify(body);
    const earlier = stored.get(item.id);
    if (earlier?.request === request) return;
    if (earlier) throw new ApiError(409, 'id_reused', 'Reused');
    const files = (body.media ?? []).map((key) => receipts.get(key));
    if (files.includes(undefined)) throw new ApiError(400, 'unknown_media', 'Upload again');
    if (body.title === 'bad') throw new ApiError(400, 'invalid_input', 'Bad title');
    check(
      item.refersTo.every((id) => stored.has(id) || made.find((one) => one.id === id).discarded),
      'overtook what it refers to',
    );
    stored.set(item.id, { request, files, sender: person });
  }

  async function send(faults) {
    const real = currentOutbox();
    let full = false;
    let kill;
    const killed = new Promise((resolve) => (kill = resolve));
    const die = () => new Promise(() => kill());
    const outbox = {
      ...real,
      put(item) {
        if (full) throw new Error('No space');
        real.put(item);
      },
    };
    async function exchange(act) {
      const now = faults.shift();
      if (now === 'killed before') await die();
      if (now === 'request lost') throw new ApiError(0, 'offline', 'Offline');
      if (now === 'unavailable') throw new ApiError(503, 'server', 'Unavailable');
      if (now === 'disk full') full = true;
      if (now === 'uploads swept') receipts.clear();
      if (now === 'queued meanwhile') queue({});
      if (now === 'repeated') act();
      const answer = act();
      if (now === 'killed after') await die();
      if (now === 'answer lost') throw new ApiError(0, 'offline', 'Offline');
      return answer;
    }
    const link = {
      signal: new AbortController().signal,
      upload({ id }, _onProgress, promisedTo) {
        check(mockDisk.has(id), 'a file left the phone too soon');
        check(!real.all().some(({ keys }) => keys[id]), 'a file was sent again');
        return exchange(() => {
          if (promisedTo) {
            const { files } = stored.get(promisedTo);
            if (!files.includes(id)) files.push(id);
            return id;
          }
          // As on the real server, the same file always gets the same key.
          receipts.set(`key-${id}`, id);
          return `key-${id}`;
        });
      },
      send: (item, body) => exchange(() => accept(item, body)),
      onProgress: () => undefined,
      onAnswer: () => undefined,
      onArrived: ({ media }) => media.forEach(({ id }) => mockDisk.delete(id)),
    };
    const pass = deliverAll(outbox, link).catch((error) => check(full, error.message));
    await Promise.race([pass, killed]);
  }

  async function run(action) {
    const items = currentOutbox().all();
    const refused = items.find(isRefused);
    const original = made.find(({ id }) => id === refused?.id);
    if (action.do === 'queue') queue(action);
    if (action.do === 'send') await send([...action.faults]);
    if (action.do === 'swap') become((person = PEOPLE.find((other) => other !== person)));
    if (action.do === 'double tap' && items[0] && !isRefused(items[0])) {
      enqueue(REPORT, entry(items[0].id, { title: 'changed' }));
    }
    if (!refused) return;
    original.delayed = true;
    made.forEach((one) => {
      one.delayed ||= one.refersTo.some((id) => made.find((other) => other.id === id).delayed);
    });
    if (action.do === 'retry') retry(refused.id);
    if (action.do === 'correct') {
      const { id, media, refersTo, promisedTo } = original;
      enqueue(REPORT, entry(id, { media, refersTo, promisedTo }));
    }
    if (action.do === 'discard') {
      original.discarded = true;
      discard(refused.id);
    }
  }

  become(person);
  return { made, stored, broken, run };
}

test('under drops, restarts and repeats, everything arrives once, whole, in order, as its author', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      storage.clearAll();
      mockDisk.clear();
      const { made, stored, broken, run } = world();
      for (const action of steps) await run(action);
      // The network heals, and each author corrects what was refused.
      for (let turn = 0; turn < PEOPLE.length; turn++) {
        for (
          let attempt = 0;
          attempt <= made.length && currentOutbox().all().length > 0;
          attempt++
        ) {
          await run({ do: 'send', faults: [] });
          await run({ do: 'correct' });
        }
        expect(currentOutbox().all()).toEqual([]);
        await run({ do: 'swap' });
      }

      expect(broken).toEqual([]);
      expect([...mockDisk]).toEqual([]);
      const kept = made.filter(({ discarded }) => !discarded);
      expect([...stored.keys()].sort()).toEqual(kept.map(({ id }) => id).sort());
      for (const { id, author, media } of kept) {
        expect(stored.get(id)).toEqual({
          sender: author,
          files: media.map((capture) => capture.id),
          request: expect.stringContaining(`"title":"${id}"`),
        });
      }
      for (const person of PEOPLE) {
        const inTurn = kept.filter(({ author, delayed }) => author === person && !delayed);
        const arrivals = [...stored.keys()];
        // Only a report that promises its files overtakes, and never another such.
        for (const [place, later] of inTurn.entries()) {
          const overtaken = inTurn
            .slice(0, place)
            .filter(({ id }) => arrivals.indexOf(id) > arrivals.indexOf(later.id));
          expect(overtaken.filter(({ promisedTo }) => promisedTo || !later.promisedTo)).toEqual([]);
        }
      }
    }),
    { seed: 20270106, numRuns: 300 },
  );
});
