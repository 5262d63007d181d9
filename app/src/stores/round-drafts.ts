import type { Task } from '@safety/domain/inspections/views';
import { useMemo } from 'react';
import { useMMKVString } from 'react-native-mmkv';

import { readJson, storage, writeJson } from '@/lib/storage';
import { serverNow } from '@/lib/time/clock';

import { selectScope, useSession } from './session';

export interface LinkedHazard {
  id: string;
  title: string;
  /** One that is still in the Outbox has none yet. */
  number?: string;
}

export interface DraftMark {
  markedAt: number;
  /** Null when the point is OK. */
  hazard: LinkedHazard | null;
}

/** A round being walked. It keeps its own copy, so no edit can move the points under its marks. */
export interface RoundDraft {
  task: Task;
  startedAt: number;
  scannedAt: number | null;
  /** By the point's position. */
  marks: Record<number, DraftMark>;
}

type Drafts = Record<string, RoundDraft>;

const keyOf = (scope: string): string => `round-drafts|${scope}`;

/** Goes straight to disk, and throws if it cannot, so the screen never shows a mark that is not kept. */
function change(taskId: string, to: (draft?: RoundDraft) => RoundDraft | undefined): void {
  const key = keyOf(selectScope(useSession.getState()));
  const drafts = readJson<Drafts>(key);
  writeJson(key, { ...drafts, [taskId]: to(drafts?.[taskId]) });
}

/** The signed-in person's own, in this organisation. They outlast signing out. */
export function useRoundDrafts(): Drafts {
  const [text] = useMMKVString(keyOf(useSession(selectScope)), storage);
  return useMemo(() => JSON.parse(text ?? '{}'), [text]);
}

/** Leaves a round that has already been begun as it is. */
export function beginRound(task: Task, startedAt: number): void {
  change(task.id, (draft) => draft ?? { task, startedAt, scannedAt: null, marks: {} });
}

export function recordScan(task: Task): void {
  const now = serverNow();
  beginRound(task, now);
  change(task.id, (draft) => draft && { ...draft, scannedAt: draft.scannedAt ?? now });
}

/** Marks a point of a round that has been begun: as a hazard, or as OK with null. */
export function markHazard(taskId: string, point: number, hazard: DraftMark['hazard']): void {
  const mark = { markedAt: serverNow(), hazard };
  change(taskId, (draft) => draft && { ...draft, marks: { ...draft.marks, [point]: mark } });
}

export function dropDraft(taskId: string): void {
  change(taskId, () => undefined);
}
