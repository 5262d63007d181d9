import { periodFilter } from '@safety/domain/common/period';
import { parseInput } from '@safety/domain/common/validation';

import { i18n } from '@/lib/i18n';

import { ApiError, canRetry, messageOf, reasonOf } from '../errors';

beforeAll(() => i18n.changeLanguage('en'));

test('a refusal is shown without the name that programs know its field by', async () => {
  const refusal = await Promise.resolve()
    .then(() => parseInput(periodFilter, { from: '2027-02-02', to: '2027-02-01' }))
    .catch((error) => error);
  for (const error of [refusal, new ApiError(400, refusal.code, refusal.message, refusal.field)]) {
    expect(reasonOf(error)).toBe('This cannot be before the first day');
    expect(messageOf(error)).toBe(
      'Something that was entered cannot be accepted. This cannot be before the first day',
    );
  }
  expect(messageOf(new ApiError(409, 'taken', 'That name is taken.', 'name'))).toBe(
    'That name is taken.',
  );
});

test('trying again helps after an outage or a rate limit, and not after a refusal', () => {
  const helps = (status) => canRetry(new ApiError(status, status ? 'any' : 'offline', ''));
  expect([0, 429, 500, 503].map(helps)).not.toContain(false);
  expect([400, 403, 404, 409].map(helps)).not.toContain(true);
});
