import type { Occurrence } from '@safety/domain/alerts/routing';
import { Refusal } from '@safety/domain/common/refusal';

import { emit, on } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/services';
import { queueAlerts } from './queue';
import { atMostHourly } from './throttle';

declare module '../platform/events' {
  interface Events {
    'upload.refuse': { caller: Caller; subjectId: string };
  }
}

function occurrenceOf({ directory, userId, name }: Caller, subjectId: string): Occurrence {
  return {
    event: 'upload_refused',
    subject: { kind: 'person', id: subjectId, path: '/' },
    departmentId: directory.members.get(userId)?.departmentId ?? null,
    urgent: false,
    level: null,
    number: null,
    place: directory.organisation.name,
    title: {
      zh: `${name}的照片或视频因服务器空间不足未能上传，请直接向本人了解`,
      en: `The server has no room for a photo or video from ${name}. Ask them what they found.`,
    },
  };
}

/**
 * A report cannot arrive without its evidence, so its danger would go unannounced. This alerts once
 * for a file however often the phone retries it, and at most hourly for a person.
 */
export function alertOnRefusedUpload({
  db,
  commit,
  log,
}: Platform): (caller: Caller, sha256: string) => Promise<void> {
  return async (caller, sha256) => {
    const { orgId, userId, now } = caller;
    const subjectId = `upload:${sha256}`;
    const earlier = db.selectFrom('alerts').select('id');
    if (await earlier.where((eb) => eb.and({ orgId, subjectId })).executeTakeFirst()) return;
    const writes = [emit('upload.refuse', { caller, subjectId })];
    const name = `refused-upload:${orgId}:${userId}`;
    await commit(atMostHourly(1, name, now, { writes, answer: null })).catch((err: unknown) => {
      if (!(err instanceof Refusal)) log.error({ err }, 'a refused upload alerted nobody');
    });
  };
}

export const refusedUploadListeners = [
  on(['upload.refuse'], ({ caller, subjectId }) =>
    queueAlerts(caller.directory, occurrenceOf(caller, subjectId), caller.now),
  ),
];
