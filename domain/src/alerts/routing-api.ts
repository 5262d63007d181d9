import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { day, id, instant, timeOfDay } from '../common/fields';
import { withMessage } from '../common/validation';
import { versioned, versionRead } from '../common/version';
import { CHANNELS } from './notifier';
import { lengthInHours, LONGEST_QUIET_HOURS } from './quiet-hours';
import { AUDIENCES, EDITABLE_EVENTS, faultOfRule } from './rules';

const event = z.enum(EDITABLE_EVENTS);
const audience = z.enum(AUDIENCES);
const channels = z.array(z.enum(CHANNELS)).max(CHANNELS.length);
const rule = z.object({ event, tell: z.partialRecord(audience, channels) });

const allowedRule = rule.superRefine((each, context) => {
  const fault = faultOfRule(each);
  if (fault) context.addIssue({ code: 'custom', ...withMessage(fault) });
});

const routing = z.object({ rules: z.array(rule), ...versioned });
export type RoutingTable = z.output<typeof routing>;

const owners = z.object({
  items: z.array(z.object({ areaId: id, areaName: z.string(), userId: id, name: z.string() })),
});
export type AreaOwners = z.output<typeof owners>;

const quietHours = z.object({ enabled: z.boolean(), from: timeOfDay, to: timeOfDay });
const quietHoursAnswer = quietHours.extend(versioned);
export type QuietHoursAnswer = z.output<typeof quietHoursAnswer>;

const drillStage = z.object({
  at: instant,
  escalationLevel: z.number().int(),
  people: z.array(
    z.object({
      userId: id,
      name: z.string(),
      standsInForName: z.string().nullable(),
      /** Someone who has not joined gets SMS, but cannot open the app. */
      hasJoined: z.boolean(),
      channels,
      /** Channels that they should be told by, and have no number or binding for. */
      noAddress: channels,
    }),
  ),
  /** Audiences that should be told, and have nobody in them. */
  empty: z.array(audience),
});
export type DrillStage = z.output<typeof drillStage>;

const drill = z.object({ cases: z.array(z.object({ event, stages: z.array(drillStage) })) });
export type Drill = z.output<typeof drill>;

export const routingApi = {
  get: endpoint({
    method: 'GET',
    path: '/alert-routing',
    summary: 'Who is told of each event, and how',
    access: 'organisation.manage',
    response: routing,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/alert-routing',
    summary: 'Replace who is told of each event. An event that is left out gets its default',
    access: 'organisation.manage',
    body: z.object({ ...versionRead, rules: z.array(allowedRule).max(EDITABLE_EVENTS.length) }),
    response: routing,
  }),
  owners: endpoint({
    method: 'GET',
    path: '/area-owners',
    summary: 'The areas that have an owner',
    access: 'organisation.manage',
    response: owners,
  }),
  setOwner: endpoint({
    method: 'POST',
    path: '/area-owners',
    summary: "Name an area's owner, or with null leave it without one",
    access: 'organisation.manage',
    body: z.object({ areaId: id, userId: id.nullable() }),
    response: owners,
  }),
  drill: endpoint({
    method: 'GET',
    path: '/alert-drill',
    summary: 'Who would be told of a hazard or alarm in an area at a time. Nothing is sent',
    access: 'organisation.manage',
    query: z.object({ areaId: id, day, time: timeOfDay }),
    response: drill,
  }),
  quietHours: endpoint({
    method: 'GET',
    path: '/me/quiet-hours',
    summary: "When the caller's general SMS and WeChat messages wait",
    access: 'hazard.report',
    response: quietHoursAnswer,
  }),
  setQuietHours: endpoint({
    method: 'PUT',
    path: '/me/quiet-hours',
    summary: 'Change them. Whatever is being held is sent',
    access: 'hazard.report',
    body: quietHours.extend(versionRead).refine(
      (hours) =>
        !hours.enabled || (hours.from !== hours.to && lengthInHours(hours) <= LONGEST_QUIET_HOURS),
      withMessage(
        {
          zh: `须在开始后的 ${LONGEST_QUIET_HOURS} 小时内`,
          en: `This must be within ${LONGEST_QUIET_HOURS} hours after the start`,
        },
        ['to'],
      ),
    ),
    response: quietHoursAnswer,
  }),
};
