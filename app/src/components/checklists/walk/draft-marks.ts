import { type Check, checkName, shownChecks } from '@safety/domain/checklists/checks';
import {
  type Mark,
  type MarkProblem,
  problemWith,
  valueFails,
} from '@safety/domain/checklists/marks';
import { describeLimits, type Point, withUnit } from '@safety/domain/checklists/point';
import { dayOf, toIso } from '@safety/domain/common/time';

import { toNumber } from '@/components/ui/text-field';
import type { Capture } from '@/lib/evidence/capture';
import { i18n } from '@/lib/i18n';
import type { DraftMark, DraftMarks } from '@/stores/round-drafts';

const MAX_TITLE = 100;

function valueOf({ kind }: Point, { value = '' }: DraftMark): Mark['value'] {
  return (kind === 'number' ? toNumber(value) : value.trim() || null) ?? undefined;
}

// Only an expiry date asks what day it is, and working that out for every mark is slow.
const dayFor = ({ expires }: Point, { markedAt }: DraftMark, timeZone: string): string =>
  expires ? dayOf(markedAt, timeZone) : '';

export function answerFails(point: Point, mark: DraftMark, timeZone: string): boolean {
  return valueFails(point, valueOf(point, mark), dayFor(point, mark, timeZone));
}

function requestMark({ point, item }: Check, mark: DraftMark, firstPhoto = 0): Mark {
  return {
    pointId: point.id,
    itemId: item?.id,
    result: mark.result,
    value: valueOf(point, mark),
    reason: mark.reason,
    hazardId: mark.hazard?.id,
    photos: mark.photos?.map((_, at) => firstPhoto + at),
    markedAt: toIso(mark.markedAt),
  };
}

/** What still stands between a check and its result. */
export function whatIsMissing(
  check: Check,
  mark: DraftMark | undefined,
  timeZone: string,
): MarkProblem | 'result' | null {
  if (!mark?.result) return 'result';
  return problemWith(check.point, requestMark(check, mark), dayFor(check.point, mark, timeZone));
}

export interface Progress {
  shown: Check[];
  /** Those of them that have no whole result yet. */
  left: Check[];
}

export function progressOf(checks: Check[], marks: DraftMarks, timeZone: string): Progress {
  const shown = shownChecks(checks, (key) => marks[key]);
  return { shown, left: shown.filter((check) => whatIsMissing(check, marks[check.key], timeZone)) };
}

/** The request's marks, and the photos that they count through. Hidden checks are left out. */
export function marksOf(checks: Check[], drafts: DraftMarks): { marks: Mark[]; media: Capture[] } {
  const media: Capture[] = [];
  const marks = shownChecks(checks, (key) => drafts[key]).flatMap((check) => {
    const draft = drafts[check.key];
    if (!draft) return [];
    const mark = requestMark(check, draft, media.length);
    media.push(...(draft.photos ?? []));
    return mark;
  });
  return { marks, media };
}

/** What the report of a hazard found at a check is filled in with. */
export function reportPrefill(
  { point, item }: Check,
  mark: DraftMark | undefined,
  roundTitle: string,
): Record<string, string> {
  const { text, unit, standard, basis, category, level } = point;
  const name = checkName(text, item);
  const value = mark && valueOf(point, mark);
  const answer = value == null ? '' : withUnit(value, unit);
  const limits = describeLimits(point);
  const lines = [
    i18n.t('inspections:round.foundAt', { title: roundTitle, point: name }),
    answer && i18n.t('checklists:walk.found', { answer }),
    limits && i18n.t('checklists:walk.limits', { limits }),
    standard && i18n.t('checklists:walk.standard', { standard }),
    basis && i18n.t('checklists:walk.basis', { basis }),
  ];
  // A verdict is worded as what should be so, and its own words would deny the hazard.
  const title = answer
    ? i18n.t('checklists:walk.answerTitle', { point: name, answer })
    : category && i18n.t('checklists:walk.failedTitle', { point: name });
  return {
    description: lines.filter(Boolean).join('\n'),
    ...(title ? { title: [...title].slice(0, MAX_TITLE).join('') } : null),
    ...(category ? { category } : null),
    ...(level ? { level } : null),
  };
}
