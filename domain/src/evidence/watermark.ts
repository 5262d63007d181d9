import type { Language } from '../common/language';
import { formatInZone, MINUTE } from '../common/time';

export interface WatermarkFacts {
  takenAt: number;
  timeZone: string;
  position: { lat: number; lng: number } | null;
  userName: string;
  organisationName: string;
  language: Language;
}

// The English words stand in both, so that one search finds every such capture.
const NO_GPS = { zh: '无法定位 GPS unavailable', en: 'GPS unavailable' };

/** The lines burned into evidence, fixed at the moment of capture. */
export function watermarkText(facts: WatermarkFacts): string {
  const { position } = facts;
  return [
    formatInZone(facts.takenAt, facts.timeZone, "yyyy-MM-dd HH:mm:ss 'UTC'xxx"),
    position
      ? `GPS ${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}`
      : NO_GPS[facts.language],
    facts.userName,
    facts.organisationName,
  ]
    .map((line) => line.replace(/\s+/g, ' '))
    .join('\n');
}

const CLOCK_TOLERANCE = 5 * MINUTE;

/** True when the phone's clock was off, or the capture claims to come from the future. */
export function isClockSuspect(times: {
  takenAt: number;
  deviceTime: number | null;
  receivedAt: number;
}): boolean {
  const drift = Math.abs((times.deviceTime ?? times.takenAt) - times.takenAt);
  return drift > CLOCK_TOLERANCE || times.takenAt - times.receivedAt > CLOCK_TOLERANCE;
}
