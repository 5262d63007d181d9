import { isDeepStrictEqual } from 'node:util';

import { drillOf } from '@safety/domain/alerts/drill';
import { DEFAULT_QUIET_HOURS } from '@safety/domain/alerts/quiet-hours';
import { defaultTell, tellOf } from '@safety/domain/alerts/routing';
import {
  type AreaOwners,
  type QuietHoursAnswer,
  routingApi,
  type RoutingTable,
} from '@safety/domain/alerts/routing-api';
import { EDITABLE_EVENTS, type Rule, ruleOf } from '@safety/domain/alerts/rules';
import { found } from '@safety/domain/common/refusal';
import { instantOn } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';
import {
  type Directory,
  presentMember,
  type QuietHours,
} from '@safety/domain/organisations/directory';

import { changesBetween } from '../audit/changes';
import { areaOwnerWrites, withOwner } from '../organisations/area-owners';
import { chosen, chosenMember } from '../organisations/choices';
import { guardDirectory } from '../organisations/directories';
import { withVersion } from '../platform/content-version';
import { toJson } from '../platform/db/json';
import { type Outcome, update, updateAll } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { type Call, decide, respond } from '../platform/http/routes';
import { releaseHeld } from './queue';

function tableOf(directory: Pick<Directory, 'routing'>): RoutingTable {
  return withVersion({
    rules: EDITABLE_EVENTS.map((event) => ruleOf(event, tellOf(directory, event))),
  });
}

function setRouting({ caller, body }: Call<typeof routingApi.set>): Outcome<RoutingTable> {
  const { directory, orgId } = caller;
  const was = tableOf(directory);
  checkVersion(body.version, was.version);
  // Only what differs is stored, so that the rest follows the defaults of later releases.
  const own = body.rules
    .map(({ event, tell }) => ruleOf(event, tell))
    .filter((rule) => !isDeepStrictEqual(rule, ruleOf(rule.event, defaultTell(rule.event))));
  const routing: Directory['routing'] = Object.fromEntries(
    own.map(({ event, tell }) => [event, tell]),
  );
  const answer = tableOf({ routing });
  if (answer.version === was.version) return { writes: [], answer };
  const isChanged = (_: Rule, index: number): boolean =>
    !isDeepStrictEqual(was.rules[index], answer.rules[index]);
  const detail = {
    before: { routingRules: was.rules.filter(isChanged) },
    after: { routingRules: answer.rules.filter(isChanged) },
  };
  const subject = directory.organisation.name;
  const writes = [
    guardDirectory(directory),
    updateAll('organisations', { id: orgId }, { routing: toJson(routing) }),
    emit('routing.update', { author: caller, entityId: orgId, subject, detail }),
  ];
  return { writes, answer };
}

function ownersOf(directory: Directory, now: number): AreaOwners {
  const items = [...directory.areas.values()].flatMap(({ id, name, archived }) => {
    const owner = presentMember(directory, directory.areaOwners[id], now);
    if (!owner || archived) return [];
    return { areaId: id, areaName: name, userId: owner.userId, name: owner.name };
  });
  return { items };
}

function setOwner({ caller, body }: Call<typeof routingApi.setOwner>): Outcome<AreaOwners> {
  const { directory, now } = caller;
  const areas = [chosen(directory.areas, body.areaId, 'areaId')];
  const owner = body.userId ? chosenMember(directory, body.userId, 'userId', now) : undefined;
  const writes = areaOwnerWrites(caller, directory, areas, owner);
  return {
    writes: writes.length > 0 ? [guardDirectory(directory), ...writes] : [],
    answer: ownersOf(withOwner(directory, areas, owner), now),
  };
}

function quietHoursView(hours: QuietHours | null): QuietHoursAnswer {
  return withVersion({ enabled: hours !== null, ...(hours ?? DEFAULT_QUIET_HOURS) });
}

function quietHoursOf({ directory, userId }: Caller): QuietHours | null {
  return directory.members.get(userId)?.quietHours ?? null;
}

function setQuietHours({
  caller,
  body,
}: Call<typeof routingApi.setQuietHours>): Outcome<QuietHoursAnswer> {
  const { directory, orgId, userId, departmentId, name, now } = caller;
  const was = quietHoursOf(caller);
  checkVersion(body.version, quietHoursView(was).version);
  const is = body.enabled ? { from: body.from, to: body.to } : null;
  const audited = (hours: QuietHours | null): Record<string, unknown> => ({
    quietHours: hours && `${hours.from}–${hours.to}`,
  });
  const detail = changesBetween(audited(was), audited(is));
  const answer = quietHoursView(is);
  if (!detail) return { writes: [], answer };
  const writes = [
    guardDirectory(directory),
    update('memberships', { orgId, userId }, { quietHours: is && toJson(is) }),
    releaseHeld({ orgId, userId }, now),
    emit('routing.set_quiet_hours', {
      author: caller,
      entityId: userId,
      subject: name,
      departmentId,
      detail,
    }),
  ];
  return { writes, answer };
}

/** Who is told of what and when, and the drill that shows it. */
export function routingFeature(): Feature {
  return {
    routes: [
      respond(routingApi.get, ({ caller }) => tableOf(caller.directory)),
      decide(routingApi.set, setRouting),
      respond(routingApi.owners, ({ caller }) => ownersOf(caller.directory, caller.now)),
      decide(routingApi.setOwner, setOwner),
      respond(routingApi.drill, ({ caller: { directory }, query: { areaId, day, time } }) => {
        const at = instantOn(day, directory.organisation.timeZone, time);
        return drillOf(directory, found(directory.areas.get(areaId)), at);
      }),
      respond(routingApi.quietHours, ({ caller }) => quietHoursView(quietHoursOf(caller))),
      decide(routingApi.setQuietHours, setQuietHours),
    ],
  };
}
