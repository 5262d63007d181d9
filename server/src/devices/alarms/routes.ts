import { found } from '@safety/domain/common/refusal';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { needsClearing, outcomeClears } from '@safety/domain/devices/alarm-rules';
import { isUndecided } from '@safety/domain/devices/model';
import { alreadyAcknowledged, notConcluded, stillReported } from '@safety/domain/devices/refusals';
import type { Alarm } from '@safety/domain/devices/views';
import type { NewHazard } from '@safety/domain/hazards/report';
import type { Hazard } from '@safety/domain/hazards/views';

import { sendEvidence } from '../../evidence/serve';
import { loadHazard } from '../../hazards/access';
import { reportHazard } from '../../hazards/report';
import type { Services } from '../../organisations/directories';
import type { Database } from '../../platform/db/tables';
import { type Decision, mapDecision, type Outcome, updateAll } from '../../platform/db/writes';
import type { Caller } from '../../platform/http/caller';
import { decide, respond, type Route } from '../../platform/http/routes';
import type { AlarmRow } from '../tables';
import { alarmEvent } from './announce';
import { unchangedAlarm } from './changes';
import { acknowledgeAlarm, clearAlarm, cleared } from './lifecycle';
import { listAlarms } from './list';
import { findAlarm, loadAlarm, visibleAlarms } from './queries';
import { alarmDetail, alarmView, stillOf } from './views';

/** Whether the report settles the alarm. One made before the alarm's latest alert does not. */
function concludes({ foundAt }: Hazard, alarm: AlarmRow): boolean {
  const hasAlertedSince = (alarm.alertedAt ?? 0) > Math.max(alarm.at, Date.parse(foundAt));
  return isUndecided(alarm) && !hasAlertedSince;
}

/** A second report is taken too: it may have waited offline, and nobody's evidence is dropped. */
async function reportFromAlarm(
  services: Services,
  caller: Caller,
  alarmId: string,
  report: NewHazard,
): Promise<Decision<Hazard>> {
  const alarm = await loadAlarm(services.db, caller, alarmId);
  const origin = { source: 'alarm', sourceId: alarm.id } as const;
  return mapDecision(await reportHazard(services, caller, report, origin), ({ writes, answer }) => {
    const concluded = concludes(answer, alarm)
      ? acknowledgeAlarm(caller, alarm, 'hazard', '')
      : null;
    return {
      writes: [
        ...writes,
        ...(concluded?.writes ?? [unchangedAlarm(alarm)]),
        updateAll('alarms', { id: alarm.id, hazardId: null }, { hazardId: answer.id }),
        alarmEvent(caller, concluded?.answer ?? alarm, 'report', {
          linkedHazard: answer.number,
          hazardId: answer.id,
        }),
      ],
      answer,
    };
  });
}

function clearByHand(caller: Caller, alarm: AlarmRow): Outcome<Alarm> {
  const answer = alarmView(cleared(alarm, 'person', caller.now));
  return { writes: clearAlarm(caller, alarm, 'person'), answer };
}

/** Whoever may see a hazard may see the alarm behind it. */
async function alarmBehind(db: Database, caller: Caller, hazardId: string): Promise<AlarmRow> {
  const { orgId, sourceId } = await loadHazard(db, caller, hazardId);
  const alarms = db.selectFrom('alarms').selectAll().where('orgId', '=', orgId);
  return found(await alarms.where('id', '=', sourceId ?? '').executeTakeFirst());
}

export function alarmRoutes(services: Services): Route[] {
  const { db } = services;
  return [
    respond(alarmApi.list, ({ caller, query, language }) =>
      listAlarms(db, caller, query, language),
    ),
    respond(alarmApi.counts, ({ caller }) =>
      visibleAlarms(db, caller, { waiting: true })
        .select((eb) => eb.fn.countAll<number>().as('waiting'))
        .executeTakeFirstOrThrow(),
    ),
    respond(alarmApi.get, async ({ caller, params }) =>
      alarmDetail(db, caller, await loadAlarm(db, caller, params.id)),
    ),
    respond(alarmApi.file, async ({ caller, params, query, reply }) => {
      const { id, orgId } = await loadAlarm(db, caller, params.id);
      return sendEvidence(
        services,
        reply,
        { orgId, ownerId: id, id: params.evidenceId },
        query.size,
      );
    }),
    decide(alarmApi.acknowledge, async ({ caller, params, body: { outcome, note } }) => {
      const alarm = await loadAlarm(db, caller, params.id);
      if (!isUndecided(alarm) || alarm.outcome === outcome) {
        throw alreadyAcknowledged(alarm.acknowledgedByName ?? '');
      }
      const { writes, answer } = acknowledgeAlarm(caller, alarm, outcome, note);
      const event = alarmEvent(caller, answer, 'acknowledge', { alarmOutcome: outcome, note });
      const then = outcomeClears(alarm, outcome)
        ? clearByHand(caller, answer)
        : { writes: [], answer: alarmView(answer) };
      return { writes: [...writes, event, ...then.writes], answer: then.answer };
    }),
    decide(alarmApi.clear, async ({ caller, params }) => {
      const alarm = await loadAlarm(db, caller, params.id);
      if (alarm.clearedAt !== null) return { writes: [], answer: alarmView(alarm) };
      if (!needsClearing(alarm)) throw stillReported();
      if (isUndecided(alarm)) throw notConcluded();
      return clearByHand(caller, alarm);
    }),
    decide(alarmApi.reportHazard, ({ caller, params, body }) =>
      reportFromAlarm(services, caller, params.id, body),
    ),
    respond(alarmApi.ofHazard, async ({ caller, params }) => {
      const alarm = await alarmBehind(db, caller, params.id);
      const still = await stillOf(db, alarm, alarmApi.fileOfHazard, params.id);
      return {
        ...alarmView(alarm),
        still,
        canOpen: Boolean(await findAlarm(db, caller, alarm.id)),
      };
    }),
    respond(alarmApi.fileOfHazard, async ({ caller, params, query, reply }) => {
      const { id, orgId } = await alarmBehind(db, caller, params.id);
      return sendEvidence(
        services,
        reply,
        { orgId, ownerId: id, id: params.evidenceId },
        query.size,
      );
    }),
  ];
}
