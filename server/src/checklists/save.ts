import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { checklistApi, ChecklistFields } from '@safety/domain/checklists/api';
import { compactPoint, describePoint, type Point } from '@safety/domain/checklists/point';
import type { BodyOf } from '@safety/domain/common/endpoint';
import { checkVersion } from '@safety/domain/common/version';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { toJson } from '../platform/db/json';
import { insert, type Outcome, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import type { StoredChecklist } from './queries';

/** Only new categories are checked, so a checklist that names a removed one can still be edited. */
function checkCategories({ directory }: Caller, points: Point[], before: Point[]): void {
  const known = [...directory.organisation.categories, ...before.map(({ category }) => category)];
  if (points.some(({ category }) => category && !known.includes(category))) {
    throw unknownChoice('points');
  }
}

function changesOf(before: Point[], after: Point[]): Record<string, string[] | undefined> {
  const was = new Map(before.map((point) => [point.id, point]));
  const kept = new Set(after.map(({ id }) => id));
  const line = (point: Point): string => `${point.text} ${describePoint(point, 'zh')}`.trim();
  const listed = (lines: string[]): string[] | undefined => (lines.length > 0 ? lines : undefined);
  return {
    pointsAdded: listed(after.filter(({ id }) => !was.has(id)).map(line)),
    pointsChanged: listed(
      after.flatMap((point) => {
        const old = was.get(point.id);
        if (!old || isDeepStrictEqual(old, point)) return [];
        return [...new Set([line(old), line(point)])].join(' → ');
      }),
    ),
    pointsRemoved: listed(before.filter(({ id }) => !kept.has(id)).map(line)),
  };
}

function versionWrites(caller: Caller, is: StoredChecklist, was?: StoredChecklist): Write[] {
  const { id, title, version, points } = is;
  checkCategories(caller, points, was?.points ?? []);
  const renamed = was && was.title !== title;
  return [
    insert('checklistVersions', {
      checklistId: id,
      version,
      title,
      points: toJson(points),
      savedAt: caller.now,
      savedByName: caller.name,
    }),
    emit(was ? 'checklist.update' : 'checklist.create', {
      author: caller,
      entityId: id,
      subject: title,
      detail: {
        ...(renamed ? { before: { name: was.title }, after: { name: title } } : null),
        ...changesOf(was?.points ?? [], points),
        checklistVersion: version,
        // For programs: the seal then covers every limit and condition.
        points,
      },
    }),
  ];
}

export function newChecklist(caller: Caller, fields: ChecklistFields): Outcome<StoredChecklist> {
  const { orgId, now } = caller;
  const points = fields.points.map(compactPoint);
  const row = {
    id: randomUUID(),
    orgId,
    title: fields.title,
    pointCount: points.length,
    version: 1,
    createdAt: now,
    updatedAt: now,
    archivedAt: null,
    lastUse: null,
  };
  const answer = { ...row, points };
  return { writes: [insert('checklists', row), ...versionWrites(caller, answer)], answer };
}

export function reviseChecklist(
  caller: Caller,
  was: StoredChecklist,
  { version, archived, title = was.title, ...edits }: BodyOf<typeof checklistApi.update>,
): Outcome<StoredChecklist> {
  checkVersion(version, was.version);
  const { id, archivedAt, lastUse } = was;
  const points = edits.points?.map(compactPoint) ?? was.points;
  const revised = title !== was.title || !isDeepStrictEqual(points, was.points);
  const shelved = archived !== undefined && archived !== (was.archivedAt !== null);
  if (!revised && !shelved) return { writes: [], answer: was };

  const change = {
    title,
    pointCount: points.length,
    version: was.version + (revised ? 1 : 0),
    updatedAt: revised ? caller.now : was.updatedAt,
    archivedAt: shelved ? (archived ? caller.now : null) : was.archivedAt,
  };
  const is = { ...was, ...change, points };
  const action = archived ? 'archive' : 'restore';
  return {
    writes: [
      update('checklists', { id, version: was.version, archivedAt, lastUse }, change),
      ...(revised ? versionWrites(caller, is, was) : []),
      ...(shelved
        ? [emit(`checklist.${action}`, { author: caller, entityId: id, subject: title })]
        : []),
    ],
    answer: is,
  };
}
