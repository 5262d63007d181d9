import { setTimeout as sleep } from 'node:timers/promises';

import type { BodyInput } from '@safety/domain/common/endpoint';
import { HOUR, MINUTE, SECOND } from '@safety/domain/common/time';
import { feedApi, type Reading } from '@safety/domain/devices/feed-api';

import { apiClient } from '../client/api-client';

const EVERY = 5 * SECOND;
export const GAS_LIMIT = 25;
const LEAK = { height: 32, rise: 15 * SECOND, length: 10 * MINUTE };

/** What a made-up sensor has to say at one moment. */
export type Sensor = (at: number) => {
  readings: Reading[];
  alarm?: BodyInput<typeof feedApi.alarms>;
};

/** Wanders about its level the same way on every run, so a restart leaves no step in the chart. */
export function wander(at: number, level: number, spread: number): number {
  const wave = Math.sin(at / (7 * MINUTE)) + 0.4 * Math.sin(at / (43 * SECOND));
  return Number((level + spread * wave).toFixed(1));
}

/**
 * Simulates a gas leak for ten minutes of every hour from `firstLeakAt`, and raises its own alarm.
 */
export function gasDetector(firstLeakAt: number): Sensor {
  return (at) => {
    const into = at < firstLeakAt ? Infinity : (at - firstLeakAt) % HOUR;
    const strength = Math.min(1, into / LEAK.rise, (LEAK.length - into) / MINUTE);
    const gas = {
      type: 'gas',
      value: wander(at, 3 + LEAK.height * Math.max(0, strength), 1),
      unit: '%LEL',
    };
    return {
      readings: [gas, { type: 'temperature', value: wander(at, 24, 1.5), unit: '°C' }],
      alarm: strength > 0 ? { ...gas, cleared: gas.value < GAS_LIMIT } : undefined,
    };
  };
}

export function isAlarming(sensor: Sensor): boolean {
  return sensor(Date.now()).alarm?.cleared === false;
}

export interface SensorLink {
  serverUrl: string;
  key: string;
}

export async function report(
  { serverUrl, key }: SensorLink,
  sensor: Sensor,
  at: number,
): Promise<void> {
  const { call } = apiClient(serverUrl);
  const headers = { authorization: `Bearer ${key}` };
  const { readings, alarm } = sensor(at);
  for (const body of readings) await call(feedApi.readings, { body, headers });
  if (alarm) await call(feedApi.alarms, { body: alarm, headers });
}

/** Reports every few seconds until `signal` aborts. It reports a fault once and carries on. */
export async function playSensor(
  link: SensorLink,
  sensor: Sensor,
  signal: AbortSignal,
): Promise<void> {
  let told = '';
  while (!signal.aborted) {
    const fault = await report(link, sensor, Date.now()).then(
      () => '',
      (error: Error) => error.message,
    );
    if (fault && fault !== told) console.error(`A simulated sensor could not report: ${fault}`);
    told = fault;
    await sleep(EVERY, undefined, { signal }).catch(() => undefined);
  }
}
