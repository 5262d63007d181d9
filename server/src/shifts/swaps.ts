import { randomUUID } from 'node:crypto';

import type { BodyOf } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';
import { type Day, dayOf, shiftDay } from '@safety/domain/common/time';
import { unknownChoice } from '@safety/domain/organisations/refusals';
import type { shiftApi, SwapView } from '@safety/domain/shifts/api';
import { personOrCrewName } from '@safety/domain/shifts/duty';
import { swapChangesNothing, swapIsOver } from '@safety/domain/shifts/refusals';
import type { Swap } from '@safety/domain/shifts/roster';
import { lineUpOn, shiftOn } from '@safety/domain/shifts/rota';

import { checkAssignable } from '../organisations/assignee-guards';
import type { Outcome, Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { rosterWrites } from './roster';

/** Older swaps leave the roster, and stay in the audit record. */
const DAYS_KEPT = 62;

function daysAgo({ directory, now }: Caller, days: number): Day {
  return shiftDay(dayOf(now, directory.organisation.timeZone), -days);
}

function swapView({ directory }: Caller, swap: Swap): SwapView {
  const nameOf = (id: string): string => personOrCrewName(directory, id) ?? '';
  return { ...swap, firstName: nameOf(swap.firstId), secondName: nameOf(swap.secondId) };
}

/** From yesterday on, since its night shift may still be at work. */
export function currentSwaps(caller: Caller): SwapView[] {
  return caller.directory.roster.swaps
    .filter(({ day }) => day >= daysAgo(caller, 1))
    .sort((a, b) => a.day.localeCompare(b.day))
    .map((swap) => swapView(caller, swap));
}

function swapEvent(caller: Caller, action: 'swap' | 'cancel_swap', swap: Swap): Write {
  const { id, day, firstId, secondId, firstName, secondName } = swapView(caller, swap);
  const subject = `${day} ${firstName} ⇄ ${secondName}`;
  const detail = { firstId, secondId };
  return emit(`roster.${action}`, { author: caller, entityId: id, subject, detail });
}

/** The shifts that one side of a swap would work that day without it, as text to compare. */
function shiftsOf(caller: Caller, swap: Swap, side: 'firstId' | 'secondId'): string {
  const { roster } = caller.directory;
  const id = swap[side];
  const crews = roster.crews.filter(({ archived }) => !archived);
  if (swap.kind === 'crews') {
    if (!crews.some((crew) => crew.id === id)) throw unknownChoice(side);
    return shiftOn(roster, id, swap.day)?.id ?? '';
  }
  checkAssignable(caller, id, side);
  return crews
    .filter(
      (crew) => lineUpOn(roster, crew, swap.day).includes(id) && shiftOn(roster, crew.id, swap.day),
    )
    .map((crew) => crew.id)
    .join();
}

export function createSwap(
  caller: Caller,
  body: BodyOf<typeof shiftApi.createSwap>,
): Outcome<SwapView> {
  if (body.day < daysAgo(caller, 1)) throw swapIsOver();
  const swap = { id: randomUUID(), ...body };
  if (shiftsOf(caller, swap, 'firstId') === shiftsOf(caller, swap, 'secondId')) {
    throw swapChangesNothing();
  }
  const kept = caller.directory.roster.swaps.filter(({ day }) => day >= daysAgo(caller, DAYS_KEPT));
  return {
    writes: [...rosterWrites(caller, { swaps: [...kept, swap] }), swapEvent(caller, 'swap', swap)],
    answer: swapView(caller, swap),
  };
}

export function cancelSwap(caller: Caller, id: string): Write[] {
  const { swaps } = caller.directory.roster;
  const swap = found(swaps.find((each) => each.id === id));
  if (swap.day < daysAgo(caller, 1)) throw swapIsOver();
  return [
    ...rosterWrites(caller, { swaps: swaps.filter((each) => each !== swap) }),
    swapEvent(caller, 'cancel_swap', swap),
  ];
}
