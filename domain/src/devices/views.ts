import { z } from 'zod';

import { auditEvent } from '../audit/api';
import { id, instant } from '../common/fields';
import { versioned } from '../common/version';
import { evidence } from '../evidence/api';
import {
  ALARM_SOURCES,
  CLEAR_CAUSES,
  DEVICE_KINDS,
  DEVICE_STATUSES,
  DIRECTIONS,
  OUTCOMES,
  SEVERITIES,
} from './model';
import { threshold } from './thresholds';

export const alarm = z.object({
  id,
  deviceId: id,
  deviceName: z.string(),
  areaId: id.nullable(),
  area: z.string(),
  type: z.string(),
  source: z.enum(ALARM_SOURCES),
  /** The current severity. Once cleared, the highest that it reached. */
  severity: z.enum(SEVERITIES),
  peakSeverity: z.enum(SEVERITIES),
  /** Which way its values get worse. */
  direction: z.enum(DIRECTIONS),
  firstValue: z.number().nullable(),
  /** The latest that was reported. */
  value: z.number().nullable(),
  /** The worst: the lowest, where the direction is `below`. */
  peak: z.number().nullable(),
  peakAt: instant.nullable(),
  unit: z.string().nullable(),
  count: z.number(),
  at: instant,
  /** Its last signal. */
  lastAt: instant,
  /** Its last signal, or a later reading that crossed no threshold. */
  heardAt: instant,
  /** Since when it is no longer reported, so that its state is unknown. */
  quietAt: instant.nullable(),
  clearedAt: instant.nullable(),
  clearCause: z.enum(CLEAR_CAUSES).nullable(),
  acknowledgedBy: id.nullable(),
  acknowledgedByName: z.string().nullable(),
  acknowledgedAt: instant.nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  note: z.string(),
  /** Somebody has been alerted, and has yet to acknowledge it. */
  waiting: z.boolean(),
  /** Raised during maintenance, so nobody has been alerted. */
  silenced: z.boolean(),
  /** Its device went offline with many others, and one alert covered them all. */
  inOutage: z.boolean(),
  escalationLevel: z.number(),
  hazardId: id.nullable(),
});
export type Alarm = z.output<typeof alarm>;

export const alarmWithStill = alarm.extend({ still: evidence.nullable() });

export const alarmDetail = alarmWithStill.extend({
  canOpenDevice: z.boolean(),
  /** The camera that shows the place, if the caller may watch it. */
  cameraId: id.nullable(),
  hazardNumber: z.string().nullable(),
  /** Oldest first. */
  timeline: z.array(auditEvent),
  /** How many of a flapping alarm's older ups and downs only the audit log shows. */
  omittedEvents: z.number(),
});
export type AlarmDetail = z.output<typeof alarmDetail>;

const part = z.object({ status: z.enum(DEVICE_STATUSES), lastSeen: instant.nullable() });

export const device = z.object({
  id,
  name: z.string(),
  kind: z.enum(DEVICE_KINDS),
  areaId: id.nullable(),
  area: z.string(),
  departmentName: z.string().nullable(),
  /** Offline when its sensor or its camera is. */
  ...part.shape,
  sensor: part.nullable(),
  camera: part.extend({ passwordRefused: z.boolean() }).nullable(),
  /** A short-lived HLS address. Null without a camera. */
  streamUrl: z.string().nullable(),
  stillUrl: z.string().nullable(),
  /** The latest of each type. */
  readings: z.array(
    z.object({
      type: z.string(),
      value: z.number(),
      unit: z.string().nullable(),
      at: instant,
      /** Too old to stand for the present. */
      stale: z.boolean(),
    }),
  ),
  staleAfterMinutes: z.number(),
  thresholds: z.array(threshold),
  /** The most severe active alarm, or else the last one. */
  latestAlarm: alarm.nullable(),
  maintenance: z.object({ until: instant, reason: z.string() }).nullable(),
  retiredAt: instant.nullable(),
  ...versioned,
});
export type Device = z.output<typeof device>;

export const keyedDevice = device.extend({
  /** Shown this once. */
  key: z.string(),
  feed: z.object({
    url: z.string(),
    /** Null while MQTT is off. */
    mqtt: z.object({ host: z.string(), port: z.number() }).nullable(),
  }),
});
export type KeyedDevice = z.output<typeof keyedDevice>;

export const series = z.object({
  from: instant,
  to: instant,
  /** The time that each point stands for. */
  stepSeconds: z.number(),
  points: z.array(z.object({ at: instant, value: z.number(), low: z.number(), high: z.number() })),
});
export type Series = z.output<typeof series>;
