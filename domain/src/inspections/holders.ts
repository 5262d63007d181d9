import type { Timetable } from '../shifts/roster';
import { dutiesAt, type Duty } from '../shifts/rota';
import { answerableAt } from './periods';
import type { Task } from './views';

type Held = Pick<Task, 'recurrence' | 'opensAt' | 'dueAt' | 'assignTo' | 'assigneeId' | 'crewIds'>;

/** The shifts that answer for a round which goes to a crew or to whoever is on duty. */
export function answerableDuties(round: Held, timetable: Timetable): Duty[] {
  const at = answerableAt(round.recurrence, Date.parse(round.opensAt), Date.parse(round.dueAt));
  return dutiesAt(timetable, round.crewIds, at);
}

/** The people who are expected to walk a round. */
export function holdersOfRound(round: Held, timetable: Timetable): string[] {
  if (round.assigneeId) return [round.assigneeId];
  const duties = answerableDuties(round, timetable);
  if (duties.length > 0 || round.assignTo === 'duty')
    return duties.flatMap(({ userIds }) => userIds);
  return timetable.roster.crews.find(({ id }) => round.crewIds.includes(id))?.memberIds ?? [];
}

/** Its holders have it, and so has whoever is on duty while it is open, such as the next shift. */
export function isListedFor(
  userId: string,
  round: Held,
  now: number,
  timetable: Timetable,
): boolean {
  if (holdersOfRound(round, timetable).includes(userId)) return true;
  return (
    Date.parse(round.opensAt) <= now &&
    dutiesAt(timetable, round.crewIds, now).some(({ userIds }) => userIds.includes(userId))
  );
}
