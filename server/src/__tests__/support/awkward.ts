import fc from 'fast-check';

const AWKWARD = [
  ...[null, true, 0, -1, 0.001, 1e21, 2 ** 53, [], [null], [[]], {}, { length: 1 }],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%_\\\'"<b>',
    '__proto__',
    'constructor',
    '😀'.repeat(30),
    'x'.repeat(5000),
  ],
  ...[
    '0000-00-00',
    '2027-02-30',
    '0001-01-01',
    '9999-12-31',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ],
  ...['99999999999999999999', '1:2', 'a.b', '..', 'NaN', 'no-such-id', ['no-such-id']],
];
const awkward = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 2 }),
);

/** The same values each time, unless SEED is set. TRIES says how many there are for each place. */
export function awkwardValues(name: string, places: number) {
  return fc.sample(awkward, {
    seed: Number(process.env.SEED ?? 1) + name.length,
    numRuns: places * Number(process.env.TRIES ?? 5),
  });
}

/** For where only text can go, such as an address or XML. */
export const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
