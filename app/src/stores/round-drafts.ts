import { checksOf } from '@safety/domain/checklists/checks';
import type { Result } from '@safety/domain/checklists/marks';
import { HOUR } from '@safety/domain/common/time';
import type { Task } from '@safety/domain/inspections/views';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Capture } from '@/lib/evidence/capture';
import { storage, writeJson } from '@/lib/storage';
import { serverNow } from '@/lib/time/clock';

import { selectScope, useSession } from './session';

export const ROUND_DRAFT_PREFIX = 'round-drafts|';
const FORMAT = 2;
/** A scan, or an opening of the round, counts as its start only if a mark follows this soon. */
const START_LASTS = HOUR;

export interface LinkedHazard {
  id: string;
  title: string;
  /** One that is still in the Outbox has none yet. */
  number?: string;
  /** The item that it is about, if it is about one. */
  equipmentId?: string | null;
}

/** What has been said of a check so far, which may not yet be enough. */
export interface DraftMark {
  markedAt: number;
  result?: Result;
  /** As it was typed. */
  value?: string;
  reason?: string;
  hazard?: LinkedHazard;
  photos?: Capture[];
}

/** By the check's key. */
export type DraftMarks = Record<string, DraftMark | undefined>;

/** A round being walked. It keeps its own copy, so no edit can move the points under its marks. */
export interface RoundDraft {
  format?: typeof FORMAT;
  task: Task;
  startedAt: number;
  scannedAt: number | null;
  marks: DraftMarks;
}

type Drafts = Record<string, RoundDraft>;

const keyOf = (scope: string): string => ROUND_DRAFT_PREFIX + scope;
const currentKey = (): string => keyOf(selectScope(useSession.getState()));

/** The first format kept marks by position, each with a hazard or null. */
function upgraded(draft: RoundDraft): RoundDraft {
  if (draft.format === FORMAT) return draft;
  const marks: DraftMarks = {};
  for (const { key, index } of checksOf(draft.task)) {
    const mark = draft.marks[index];
    if (!mark) continue;
    const { markedAt, hazard } = mark;
    marks[key] = hazard ? { markedAt, hazard, result: 'hazard' } : { markedAt, result: 'ok' };
  }
  return { ...draft, format: FORMAT, marks };
}

let parsed: { text?: string; drafts: Drafts } = { drafts: {} };

/** Parsed once for every reader. What has not changed keeps its identity, and is not redrawn. */
function draftsIn(text: string | undefined): Drafts {
  if (text !== parsed.text) {
    const stored = Object.entries<RoundDraft>(JSON.parse(text ?? '{}'));
    const drafts = Object.fromEntries(stored.map(([id, draft]) => [id, upgraded(draft)]));
    parsed = { text, drafts: replaceEqualDeep(parsed.drafts, drafts) };
  }
  return parsed.drafts;
}

const storedDrafts = (): Drafts => draftsIn(storage.getString(currentKey()));

/** Goes straight to disk, and throws if it cannot, so the screen never shows a mark that is not kept. */
function change(taskId: string, to: (draft?: RoundDraft) => RoundDraft | undefined): void {
  const drafts = storedDrafts();
  writeJson(currentKey(), { ...drafts, [taskId]: to(drafts[taskId]) });
}

function onStorageChange(notify: () => void): () => void {
  const listener = storage.addOnValueChangedListener(notify);
  return () => listener.remove();
}

/**
 * A part of the signed-in person's own drafts in this organisation, which outlast signing out.
 * Take no more than is needed: whatever reads a draft is drawn again at each of its marks.
 */
export function useRoundDrafts<Part>(select: (drafts: Drafts) => Part): Part {
  const key = keyOf(useSession(selectScope));
  const partOf = useShallow(select);
  return useSyncExternalStore(onStorageChange, () => partOf(draftsIn(storage.getString(key))));
}

/** For an event handler, which needs the draft without being drawn again for it. */
export const draftOf = (taskId: string): RoundDraft | undefined => storedDrafts()[taskId];

export function hasLapsed({ startedAt, scannedAt, marks }: RoundDraft, now: number): boolean {
  const isMarked = Object.values(marks).some(Boolean);
  return !isMarked && now - (scannedAt ?? startedAt) > START_LASTS;
}

/** A round that is under way stays as it is, but for items that were registered since. */
export function beginRound(task: Task, openedAt: number): void {
  const now = serverNow();
  const draft = storedDrafts()[task.id];
  if (!draft || hasLapsed(draft, now)) {
    const startedAt = now - openedAt > START_LASTS ? now : openedAt;
    change(task.id, () => ({ format: FORMAT, task, startedAt, scannedAt: null, marks: {} }));
    return;
  }
  const had = draft.task.items ?? [];
  const added = task.items?.filter(({ id }) => !had.some((item) => item.id === id)) ?? [];
  if (had.length === 0 || added.length === 0) return;
  change(task.id, () => ({ ...draft, task: { ...draft.task, items: [...had, ...added] } }));
}

/** The latest scan is the one that is kept. */
export function recordScan(task: Task): void {
  const now = serverNow();
  beginRound(task, now);
  change(task.id, (draft) => draft && { ...draft, scannedAt: now });
}

/** Sets or clears a mark of a round that has been begun. */
export function markCheck(taskId: string, key: string, mark: DraftMark | undefined): void {
  change(taskId, (draft) => draft && { ...draft, marks: { ...draft.marks, [key]: mark } });
}

/** A fault that was already marked keeps the time at which it was seen. */
export function withHazard(was: DraftMark | undefined, hazard: LinkedHazard): DraftMark {
  const markedAt = was?.result === 'hazard' ? was.markedAt : serverNow();
  return { result: 'hazard', hazard, markedAt, value: was?.value, photos: was?.photos };
}

/** `index` is the check's. */
export function markHazard(taskId: string, index: number, hazard: LinkedHazard): void {
  const draft = storedDrafts()[taskId];
  const check = draft && checksOf(draft.task)[index];
  if (!check) return;
  const linked = { ...hazard, equipmentId: check.item?.id };
  markCheck(taskId, check.key, withHazard(draft.marks[check.key], linked));
}

/** Checks whose report was discarded have to be reported again, or marked otherwise. */
export function forgetHazard(hazardId: string): void {
  for (const [taskId, { marks }] of Object.entries(storedDrafts())) {
    for (const [key, mark] of Object.entries(marks)) {
      if (mark?.hazard?.id === hazardId) markCheck(taskId, key, { ...mark, hazard: undefined });
    }
  }
}

export function dropDraft(taskId: string): void {
  change(taskId, () => undefined);
}
