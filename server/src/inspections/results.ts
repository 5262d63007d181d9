import { type Check, checkKey, checkName, shownChecks } from '@safety/domain/checklists/checks';
import {
  type Mark,
  type PointResult,
  problemWith,
  resultFrom,
  resultOf,
} from '@safety/domain/checklists/marks';
import { withUnit } from '@safety/domain/checklists/point';
import * as refuse from '@safety/domain/checklists/refusals';
import { dayOf } from '@safety/domain/common/time';

import { attach, type Attached } from '../evidence/attach';
import { readMediaKeys } from '../evidence/media-keys';
import type { Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/services';

interface Marks {
  marks: Mark[];
  media?: string[];
}

interface Recorded {
  results: PointResult[];
  writes: Write[];
  /** For the audit event: what people read and search, and the photos that it seals. */
  detail: Record<string, unknown>;
}

/** Each shown check with its mark, in the checklist's order. */
function pair(checks: readonly Check[], marks: Mark[]): { check: Check; mark: Mark }[] {
  const byKey = new Map(
    marks.map((mark, at) => [
      mark.pointId ? checkKey(mark.pointId, mark.itemId) : checks[at]?.key,
      { ...mark, result: resultOf(mark) },
    ]),
  );
  const shown = shownChecks(checks, (key) => byKey.get(key));
  return shown.map((check) => {
    const mark = byKey.get(check.key);
    if (!mark || marks.length !== shown.length) throw refuse.pointsUnmarked(shown.length);
    return { check, mark };
  });
}

async function attachPhotos(
  platform: Platform,
  caller: Caller,
  { marks, media = [] }: Marks,
  ownerId: string,
): Promise<Attached> {
  const named = marks.flatMap(({ photos = [] }) => photos).sort((a, b) => a - b);
  const isEachOnce =
    named.length === media.length && named.every((position, at) => position === at);
  if (!isEachOnce) throw refuse.photosUnmatched();
  const uploads = media.length > 0 ? await readMediaKeys(platform, caller, media) : [];
  if (uploads.some(({ kind }) => kind !== 'photo')) throw refuse.photosUnmatched();
  const { orgId, userId: authorId, now: receivedAt } = caller;
  return attach(uploads, { orgId, ownerId, attemptId: null, authorId, receivedAt });
}

function detailOf(results: PointResult[], hashes: string[]): Record<string, unknown> {
  const named = results.map((each) => ({ ...each, name: checkName(each.point, each.item) }));
  const answers = named.flatMap(({ name, value, unit }) =>
    value === undefined ? [] : `${name} ${withUnit(value, unit)}`,
  );
  const notChecked = named.flatMap(({ name, result, reason }) =>
    result === 'unchecked' ? `${name}: ${reason}` : [],
  );
  const filled = Object.entries({ answers, notChecked, evidence: hashes });
  return {
    findings: named.flatMap(({ name, hazardNumber }) =>
      hazardNumber ? `${hazardNumber} ${name}` : [],
    ),
    ...Object.fromEntries(filled.filter(([, lines]) => lines.length > 0)),
    results,
  };
}

/** Checks a walk's marks against its points. Its photos become evidence of `ownerId`. */
export async function recordMarks(
  platform: Platform,
  caller: Caller,
  checks: readonly Check[],
  body: Marks,
  ownerId: string,
): Promise<Recorded> {
  const { timeZone } = caller.directory.organisation;
  const pairs = pair(checks, body.marks);
  const named = [...new Set(body.marks.flatMap(({ hazardId }) => hazardId ?? []))];
  const hazards = platform.db
    .selectFrom('hazards')
    .select(['id', 'number'])
    .where('orgId', '=', caller.orgId);
  const known = named.length > 0 ? await hazards.where('id', 'in', named).execute() : [];
  const numbers = new Map(known.map(({ id, number }) => [id, number]));

  for (const { check, mark } of pairs) {
    const name = checkName(check.point.text, check.item);
    const problem = problemWith(check.point, mark, dayOf(Date.parse(mark.markedAt), timeZone));
    if (problem) throw refuse.markIncomplete(name, problem);
    if (mark.hazardId && !numbers.has(mark.hazardId)) throw refuse.hazardMissing(name);
  }
  const { rows, writes, hashes } = await attachPhotos(platform, caller, body, ownerId);
  const results = pairs.map(({ check, mark }) =>
    resultFrom(check, mark, {
      hazardNumber: numbers.get(mark.hazardId ?? '') ?? null,
      photos: mark.photos?.length ? mark.photos.flatMap((at) => rows[at]?.id ?? []) : undefined,
    }),
  );
  return { results, writes, detail: detailOf(results, hashes) };
}
