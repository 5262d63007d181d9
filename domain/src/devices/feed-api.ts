import { z } from 'zod';

import { type Endpoint, endpoint } from '../common/endpoint';
import { nothing, text } from '../common/fields';
import { SEVERITIES } from './model';
import { measure, signalType } from './thresholds';

const unit = text(16).nullish();

const reading = z.object({ type: signalType, value: measure, unit });
export type Reading = z.output<typeof reading>;

const alarmMessage = z.object({
  type: signalType,
  value: measure.nullish(),
  unit,
  severity: z.enum(SEVERITIES).default('critical'),
  cleared: z.boolean().default(false),
});
export type AlarmMessage = z.output<typeof alarmMessage>;

const fromDevice = {
  method: 'POST',
  access: 'public',
  response: nothing,
  unaudited: 'Only an alarm that begins, worsens or ends is an event',
} as const satisfies Partial<Endpoint>;

/** Each takes the device's key as its bearer token, or comes as MQTT on `devices/<id>/<name>`. */
export const feedApi = {
  heartbeat: endpoint({
    ...fromDevice,
    path: '/ingest/heartbeat',
    summary: 'Say that a device is alive, with its key as the bearer token',
    body: nothing,
  }),
  readings: endpoint({
    ...fromDevice,
    path: '/ingest/readings',
    summary: 'Send one reading, which also counts as a heartbeat',
    body: reading,
  }),
  alarms: endpoint({
    ...fromDevice,
    path: '/ingest/alarms',
    summary: 'Raise, repeat or clear an alarm',
    body: alarmMessage,
  }),
};

export type MessageKind = keyof typeof feedApi;
export const MESSAGE_KINDS = Object.keys(feedApi) as MessageKind[];

export function topicOf(deviceId: string, kind: MessageKind): string {
  return `devices/${deviceId}/${kind}`;
}
