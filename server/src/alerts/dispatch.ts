import { setTimeout as sleep } from 'node:timers/promises';

import { addressOf, type GatewayChannel, nextTry } from '@safety/domain/alerts/delivery';
import { linkTo } from '@safety/domain/alerts/link';
import { formatInZone, MINUTE, SECOND } from '@safety/domain/common/time';
import { type Directory, presentMember } from '@safety/domain/organisations/directory';
import { sql } from 'kysely';

import { system } from '../audit/events';
import type { Services } from '../organisations/directories';
import { unlessOvertaken } from '../platform/db/committer';
import type { NewRow, Row } from '../platform/db/tables';
import { update, updateAll, type Write } from '../platform/db/writes';
import { sharedAddress } from '../platform/http/shared-address';
import { leaseDue } from '../platform/jobs/lease';
import type { Worker } from '../platform/jobs/workers';
import { type Envelope, type Gateway, isConnected, SendFailure } from './gateway';
import { alertEvent, factsOf } from './record';

type Alert = Row<'alerts'>;

const MOST_IN_FLIGHT = 100;
/** Outlasts the slowest send, which is WeChat's with two fetches of its token. */
const LEASE = MINUTE;
/** How soon a new alert is noticed while earlier ones are still waiting for their answers. */
const GLANCE_MS = 25;

export function envelopeOf(
  alert: NewRow<'alerts'>,
  directory: Directory,
  address: string,
  base: string | null,
): Envelope {
  const facts = factsOf(alert);
  const params = {
    ...facts,
    level: facts.level ?? '',
    number: facts.number ?? '',
    time: formatInZone(alert.createdAt, directory.organisation.timeZone),
    link: base ? base + linkTo(alert) : '',
  };
  return { id: alert.id, address, event: alert.event, urgent: alert.urgent === 1, params };
}

function sentWrites(
  alert: Alert,
  directory: Directory,
  gatewayId: string | null,
  now: number,
): Write[] {
  const { id, orgId, retries } = alert;
  const sent = { sentAt: now, gatewayId, runAt: null, fault: null, faultCode: null };
  return [
    // A receipt may have come first, and stands. A withdrawal came too late, and does not.
    updateAll('alerts', { id, state: ['queued', 'withdrawn'] }, { state: 'sent', ...sent }),
    alertEvent(system(orgId, now), directory, alert, 'send', { retries: retries || undefined }),
  ];
}

function failedWrites(
  alert: Alert,
  directory: Directory,
  failure: SendFailure,
  now: number,
): Write[] {
  const { id, orgId, retries } = alert;
  const why = { fault: failure.fault, faultCode: failure.code };
  const tryAt = nextTry(alert, failure.fault, now, Math.random());
  const next =
    tryAt === null
      ? { state: 'failed' as const, runAt: null }
      : { retries: retries + 1, runAt: Math.max(tryAt, now + failure.pauseMs) };
  // An outage is recorded as it starts and ends, not at each of its hundreds of retries.
  const isNews = tryAt === null || retries === 0;
  const action = tryAt === null ? 'fail' : 'retry';
  const detail = { ...why, retries: retries || undefined };
  return [
    update('alerts', { id, state: 'queued' }, { ...why, ...next }),
    ...(isNews ? [alertEvent(system(orgId, now), directory, alert, action, detail)] : []),
  ];
}

/** A token bucket that holds one second's worth. */
function allowance(perSecond: number): { left(): number; spend(count: number): void } {
  const most = Math.max(1, perSecond);
  let tokens = most;
  let countedAt = performance.now();
  return {
    left() {
      const now = performance.now();
      tokens = Math.min(most, tokens + ((now - countedAt) / SECOND) * perSecond);
      countedAt = now;
      return Math.floor(tokens);
    },
    spend: (count) => void (tokens -= count),
  };
}

/** Sends one channel's alerts, urgent ones first. No send waits for another's answer. */
export function dispatcher(
  services: Services,
  channel: GatewayChannel,
  gateway: Gateway,
  stopping: AbortSignal,
): Worker {
  const { db, clock, commit, log } = services;
  const rate = allowance(gateway.perSecond);
  const inFlight = new Set<Promise<void>>();
  let pausedUntil = 0;

  async function attempt(alert: Alert, directory: Directory): Promise<Write[]> {
    const { id, userId, title, body } = alert;
    // Looked up at each try, so that a corrected number is used and someone who left is not told.
    const member = presentMember(directory, userId, clock());
    if (!member) {
      const withdrawn = { state: 'withdrawn', runAt: null, fault: null, faultCode: null } as const;
      return [update('alerts', { id, state: 'queued' }, withdrawn)];
    }
    try {
      const address = addressOf(member, channel);
      if (!address) throw new SendFailure('recipient', 'NO_ADDRESS');
      const envelope = envelopeOf(alert, directory, address, sharedAddress(services));
      const { state, gatewayId = null } = await gateway.send(
        userId,
        channel,
        title,
        body,
        envelope,
      );
      if (state === 'sent') return sentWrites(alert, directory, gatewayId, clock());
      return [
        updateAll(
          'alerts',
          { id, state: 'queued' },
          { state, runAt: null, fault: null, faultCode: null },
        ),
      ];
    } catch (error) {
      if (!(error instanceof SendFailure)) throw error;
      const { fault, code, pauseMs } = error;
      if (pauseMs > 0) pausedUntil = clock() + pauseMs;
      if (fault !== alert.fault)
        log.warn({ channel, alert: id, fault, code }, 'an alert was not sent');
      return failedWrites(alert, directory, error, clock());
    }
  }

  function launch(alerts: Alert[]): void {
    const directories = new Map<string, Promise<Directory>>();
    for (const alert of alerts.toSorted(
      (a, b) => b.urgent - a.urgent || a.createdAt - b.createdAt,
    )) {
      const directory = directories.get(alert.orgId) ?? services.directoryOf(alert.orgId);
      directories.set(alert.orgId, directory);
      const sending = directory
        .then(async (known) => unlessOvertaken(commit(await attempt(alert, known))))
        // Its lease runs out, and it is tried again under the same id.
        .catch((err: unknown) => log.error({ err, channel, alert: alert.id }, 'a send broke off'))
        .finally(() => inFlight.delete(sending));
      inFlight.add(sending);
    }
  }

  async function drain(): Promise<void> {
    while (!stopping.aborted && clock() >= pausedUntil) {
      const limit = Math.min(rate.left(), MOST_IN_FLIGHT - inFlight.size);
      if (limit > 0) {
        const due = await leaseDue(db, 'alerts', {
          now: clock(),
          forMs: LEASE,
          limit,
          where: sql`channel = ${channel}`,
          orderBy: sql`urgent desc, "runAt"`,
        });
        if (due.length === 0 && inFlight.size === 0) return;
        rate.spend(due.length);
        launch(due);
      }
      await sleep(GLANCE_MS);
    }
  }

  return {
    name: `${channel} alerts`,
    everyMs: (isConnected(gateway) ? 1 : 5) * SECOND,
    // Without an Official Account nobody can have linked WeChat, so there is nothing to wake for.
    wakeOn: channel === 'sms' || isConnected(gateway) ? ['alerts'] : [],
    run: () => drain().finally(() => Promise.all(inFlight)),
  };
}
