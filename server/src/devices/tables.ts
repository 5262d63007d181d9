import type {
  AlarmOutcome,
  AlarmSource,
  ClearCause,
  DeviceKind,
  Direction,
  Severity,
} from '@safety/domain/devices/model';
import type { Gauge, Threshold } from '@safety/domain/devices/thresholds';
import type { Generated } from 'kysely';

import type { Json } from '../platform/db/json';
import type { Row } from '../platform/db/tables';

export type DeviceRow = Row<'devices'>;
export type AlarmRow = Omit<Row<'alarms'>, 'ordinal'>;

declare module '../platform/db/tables' {
  interface Tables {
    devices: {
      id: string;
      orgId: string;
      name: string;
      kind: DeviceKind;
      areaId: string | null;
      /** A place in words, or the area's name as it was, which orders the list. */
      area: string;
      /** Null once retired. */
      keyHash: string | null;
      /** Null for a sensor, and once retired. Never in an answer, event or log. */
      sealedCameraUrl: string | null;
      thresholds: Json<Threshold[]>;
      /** The latest reading of each type. */
      gauges: Json<Gauge[]>;
      /** A reading this old no longer stands for the present. */
      staleAfterMinutes: number;
      sensorSeenAt: number | null;
      cameraSeenAt: number | null;
      /** Since when every try for a still has been refused for its password. */
      passwordRefusedAt: number | null;
      /** When its next still is due. */
      runAt: number | null;
      /** Silence before this raises no alarm. */
      watchedFrom: number;
      maintenanceFrom: number | null;
      maintenanceUntil: number | null;
      maintenanceReason: string;
      /** It has no raw readings from before this, or none at all if null. */
      thinnedTo: number | null;
      createdAt: number;
      retiredAt: number | null;
      /** Counts people's changes only. */
      version: number;
      searchText: string;
    };
    readings: { id: Generated<number>; deviceId: string; type: string; at: number; value: number };
    hourlyReadings: {
      deviceId: string;
      at: number;
      type: string;
      value: number;
      low: number;
      high: number;
    };
    alarms: {
      ordinal: Generated<number>;
      id: string;
      orgId: string;
      deviceId: string;
      deviceName: string;
      departmentId: string | null;
      areaId: string | null;
      area: string;
      type: string;
      /** Its type until it clears. A unique index on this allows one active alarm of a type. */
      activeType: string | null;
      source: AlarmSource;
      /** The current severity. Once cleared, the highest that it reached. */
      severity: Severity;
      peakSeverity: Severity;
      /** The severity of the last alert, which sets how fast it escalates. */
      alertSeverity: Severity;
      /** Which way its values get worse. */
      direction: Direction;
      firstValue: number | null;
      /** The latest. */
      value: number | null;
      peak: number | null;
      peakAt: number | null;
      /** The safest value since a person concluded it. A rise is measured from this. */
      bestValue: number | null;
      unit: string | null;
      count: number;
      at: number;
      /** Its last signal. */
      lastAt: number;
      /** Its last signal, or a later reading that crossed no threshold. */
      heardAt: number;
      /** Since when its state has been unknown, because nothing is heard of it. */
      quietAt: number | null;
      /** Null while maintenance holds its alert back. */
      alertedAt: number | null;
      waiting: 0 | 1;
      /**
       * For devices that went offline together: the one alarm that alerts and escalates for them
       * all.
       */
      outageId: string | null;
      escalationLevel: number;
      escalatedAt: number | null;
      /** When the sweep next has to look at it. */
      reviewAt: number | null;
      acknowledgedBy: string | null;
      acknowledgedByName: string | null;
      acknowledgedAt: number | null;
      outcome: AlarmOutcome | null;
      note: string;
      clearedAt: number | null;
      clearCause: ClearCause | null;
      hazardId: string | null;
      /** When to try for its still. */
      runAt: number | null;
    };
  }
}
