import { randomUUID } from 'node:crypto';

import type { AnswerOf, BodyOf } from '@safety/domain/common/endpoint';
import type { Language } from '@safety/domain/common/language';
import { found, Refusal } from '@safety/domain/common/refusal';
import type { hazardApi } from '@safety/domain/hazards/api';
import { objectionTo } from '@safety/domain/hazards/moves';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueSummary } from '../alerts/summary';
import { guardAssignee } from '../organisations/assignee-guards';
import type { Services } from '../organisations/directories';
import type { Outcome, Write } from '../platform/db/writes';
import { emit, eventsIn, on } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import { visibleHazards } from './access';
import { actorOn } from './escalated';
import { makeMove } from './make-move';
import { hazardOccurrence } from './notices';
import { factsOf, type HazardRow } from './views';

declare module '../platform/events' {
  interface Events {
    'hazards.assign': { author: Author; directory: Directory; hazards: HazardRow[] };
  }
}

type Answer = AnswerOf<typeof hazardApi.assignMany>;

/** Each hazard is decided by the rules for one. Those that are refused hold up no other. */
export async function assignMany(
  services: Services,
  caller: Caller,
  { hazards, ...assignment }: BodyOf<typeof hazardApi.assignMany>,
  language: Language,
): Promise<Outcome<Answer>> {
  // A person who cannot be given work is one refusal, and not one for each hazard.
  guardAssignee(caller, assignment.assigneeId);
  const versions = new Map(hazards.map(({ id, version }) => [id, version]));
  const rows = await visibleHazards(services.db, caller)
    .selectAll()
    .where('id', 'in', [...versions.keys()])
    .execute();

  const writes: Write[] = [];
  const answer: Answer = { assigned: [], failed: [] };
  for (const [id, version] of versions) {
    const row = rows.find((each) => each.id === id);
    try {
      const hazard = found(row);
      const actor = await actorOn(services.db, caller, hazard);
      const objection = objectionTo('assign', factsOf(hazard), actor);
      if (objection) throw objection;
      const body = { ...assignment, version };
      const move = await makeMove(services, caller, hazard, 'assign', body, { inBatch: true });
      writes.push(...move.writes);
      answer.assigned.push(move.answer);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, text } = error;
      answer.failed.push({ id, number: row?.number ?? null, code, message: text[language] });
    }
  }
  const assigned = eventsIn(writes, ['hazard.assign']).map(({ payload }) => payload.is);
  if (assigned.length === 0) return { writes: [], answer };
  const { directory } = caller;
  const batch = emit('hazards.assign', { author: caller, directory, hazards: assigned });
  return { writes: [...writes, batch], answer };
}

export const assignManyListener = on(['hazards.assign'], ({ author, directory, hazards }) =>
  queueSummary(
    directory,
    hazards.map((hazard) => hazardOccurrence(directory, author, hazard, 'hazard_assigned')),
    {
      kind: 'hazard',
      id: randomUUID(),
      path: `/hazards?state=open&assigneeId=${hazards[0]?.assigneeId}`,
    },
    author.now,
  ),
);
