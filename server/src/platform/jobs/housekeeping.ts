import { DAY, HOUR } from '@safety/domain/common/time';

import type { Database } from '../db/tables';
import type { Worker } from './workers';

const ANSWER_LIFETIME = 60 * DAY;

/** Deletes expired bookkeeping rows. Answers to what a phone made offline are kept for good. */
export function housekeeping(db: Database): Worker {
  return {
    name: 'housekeeping',
    everyMs: HOUR,
    async run(now) {
      await db.deleteFrom('counters').where('expiresAt', '<', now).execute();
      await db
        .deleteFrom('storedAnswers')
        .where('madeId', 'is', null)
        .where('at', '<', now - ANSWER_LIFETIME)
        .execute();
    },
  };
}
