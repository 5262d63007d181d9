import { DAY, type Day, dayOf, instantOn, shiftDay } from '../common/time';
import type { Crew, Roster, Shift, Swap, Timetable } from './roster';

/** One crew's shift, with the people who work it once swaps are counted. */
export interface Duty {
  crew: Crew;
  shift: Shift;
  userIds: string[];
  from: number;
  to: number;
}

export interface Rota extends Pick<Roster, 'shifts' | 'swaps'> {
  crews: Pick<Crew, 'id' | 'pattern' | 'startDay'>[];
}

/** The instants between which a shift that begins on that day runs. */
export function spanOfShift(
  { from, to }: Pick<Shift, 'from' | 'to'>,
  day: Day,
  timeZone: string,
): { from: number; to: number } {
  return {
    from: instantOn(day, timeZone, from),
    to: instantOn(to > from ? day : shiftDay(day, 1), timeZone, to),
  };
}

function swapsOn({ swaps }: Rota, day: Day, kind: Swap['kind']): Swap[] {
  return swaps.filter((swap) => swap.day === day && swap.kind === kind);
}

function swapped(id: string, { firstId, secondId }: Swap): string {
  if (id === firstId) return secondId;
  return id === secondId ? firstId : id;
}

/** The shift that a crew begins on that day. Undefined on a day off. */
export function shiftOn(roster: Rota, crewId: string, day: Day): Shift | undefined {
  const placeId = swapsOn(roster, day, 'crews').reduceRight(swapped, crewId);
  const place = roster.crews.find(({ id }) => id === placeId);
  if (!place?.pattern.length) return undefined;
  const days = (Date.parse(day) - Date.parse(place.startDay)) / DAY;
  const shiftId = place.pattern.at(days % place.pattern.length);
  return roster.shifts.find(({ id }) => id === shiftId);
}

/** A crew's people on that day. */
export function lineUpOn(roster: Rota, { memberIds }: Crew, day: Day): string[] {
  const swaps = swapsOn(roster, day, 'people');
  return memberIds.map((userId) => swaps.reduce(swapped, userId));
}

/** Which of those crews are at work at that instant. The one that came on last is first. */
export function dutiesAt(
  { roster, timeZone }: Timetable,
  crewIds: readonly string[],
  at: number,
): Duty[] {
  const today = dayOf(at, timeZone);
  const crews = roster.crews.filter(({ id, archived }) => !archived && crewIds.includes(id));
  return [today, shiftDay(today, -1)]
    .flatMap((day) =>
      crews.flatMap((crew) => {
        const shift = shiftOn(roster, crew.id, day);
        if (!shift) return [];
        const userIds = lineUpOn(roster, crew, day);
        return { crew, shift, userIds, ...spanOfShift(shift, day, timeZone) };
      }),
    )
    .filter(({ from, to }) => from <= at && at < to)
    .sort((a, b) => b.from - a.from);
}

/** The crews that a person is in, or takes a place in through a swap. */
export function crewIdsOf({ crews, swaps }: Roster, userId: string): string[] {
  const places = new Set([userId]);
  for (const place of places) for (const swap of swaps) places.add(swapped(place, swap));
  return crews
    .filter(({ memberIds }) => memberIds.some((id) => places.has(id)))
    .map(({ id }) => id);
}
