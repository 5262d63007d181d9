import { setTimeout as sleep } from 'node:timers/promises';

import { addressOf, type GatewayChannel, nextTry } from '@safety/domain/alerts/delivery';
import { linkTo } from '@safety/domain/alerts/link';
import { CANCELLATIONS } from '@safety/domain/alerts/routing';
import { formatInZone, isInFuture, SECOND } from '@safety/domain/common/time';
import { alertableMember, type Directory } from '@safety/domain/organisations/directory';

import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import { ignoreLostRace } from '../platform/db/committer';
import type { NewRow, Row } from '../platform/db/tables';
import { update, updateAll, type Write } from '../platform/db/writes';
import { sharedAddress } from '../platform/http/shared-address';
import type { Worker } from '../platform/jobs/workers';
import { backlogsOf, LEASE, leaseShares } from './due';
import { type Envelope, type Gateway, localNotifier, SendFailure } from './gateway';
import { alertEvent, factsOf } from './record';
import { replacementFor } from './summary';
import { takeTurns } from './turns';
import { cancelledAlertWasSent, WITHDRAWN } from './withdrawal';

type Alert = Row<'alerts'>;

const MOST_IN_FLIGHT = 200;
/** Leaves room for others while one organisation's sends hang. */
const MOST_IN_FLIGHT_EACH = 100;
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
  const language = directory.members.get(alert.userId)?.language ?? 'zh';
  return {
    id: alert.id,
    address,
    event: alert.event,
    urgent: alert.urgent === 1,
    language,
    params,
  };
}

function sentWrites(
  alert: Alert,
  directory: Directory,
  gatewayId: string | null,
  now: number,
): Write[] {
  const { id, orgId, retries } = alert;
  const sent = { triedAt: now, sentAt: now, gatewayId, runAt: null, fault: null, faultCode: null };
  return [
    // Keeps the state if a receipt has already set it. Overrides a withdrawal, since the message
    // did go out.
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
    update('alerts', { id, state: 'queued' }, { ...why, ...next, triedAt: now }),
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

/** Sends one channel's alerts, each organisation in its turn. No send waits for another's answer. */
export function dispatcher(
  services: Services,
  channel: GatewayChannel,
  connected: () => Promise<Gateway | null>,
  stopping: AbortSignal,
): Worker {
  const { db, clock, commit, log } = services;
  let gateway = localNotifier;
  let rate = allowance(gateway.perSecond);
  const share = takeTurns();
  /** Each send that awaits its answer, with its organisation. */
  const inFlight = new Map<Promise<void>, string>();
  let pause = { from: 0, until: 0 };

  async function attempt(alert: Alert, directory: Directory): Promise<Write[]> {
    const { id, userId, title, body } = alert;
    // Looked up at each try, so that a corrected number is used and someone who left is not told.
    const member = alertableMember(directory, userId, clock());
    const withdrawal = [update('alerts', { id, state: 'queued' }, WITHDRAWN)];
    if (!member) return withdrawal;
    if (CANCELLATIONS.includes(alert.event) && !(await cancelledAlertWasSent(db, alert))) {
      // The alert that this cancels may be in mid-send, so decide again after the lease has run
      // out.
      return Math.abs(clock() - alert.createdAt) < LEASE ? [] : withdrawal;
    }
    const replacement = await replacementFor(db, alert, member, clock());
    if (replacement) return [...withdrawal, ...replacement];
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
      if (pauseMs > 0) pause = { from: clock(), until: clock() + pauseMs };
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
        .then(async (known) => ignoreLostRace(commit(await attempt(alert, known))))
        // Its lease runs out, and it is tried again under the same id.
        .catch((err: unknown) => log.error({ err, channel, alert: alert.id }, 'a send broke off'))
        .finally(() => inFlight.delete(sending));
      inFlight.set(sending, alert.orgId);
    }
  }

  async function takeDue(places: number): Promise<Alert[]> {
    const now = clock();
    const backlogs = await backlogsOf(db, channel, now);
    const busy = [...inFlight.values()];
    for (const backlog of backlogs) {
      const room = MOST_IN_FLIGHT_EACH - busy.filter((orgId) => orgId === backlog.orgId).length;
      backlog.count = Math.min(backlog.count, room);
    }
    return leaseShares(db, channel, share(backlogs, places), now);
  }

  /** A pause that starts in the future is over: the clock has been set back. */
  function isPaused(): boolean {
    const now = clock();
    return now < pause.until && !isInFuture(pause.from, now);
  }

  /** New settings start afresh, free of a pause that the old gateway asked for. */
  async function followSettings(): Promise<void> {
    const current = (await connected()) ?? localNotifier;
    if (current === gateway) return;
    gateway = current;
    rate = allowance(gateway.perSecond);
    pause = { from: 0, until: 0 };
  }

  async function drain(): Promise<void> {
    while (!stopping.aborted) {
      await followSettings();
      if (isPaused()) return;
      const places = Math.min(rate.left(), MOST_IN_FLIGHT - inFlight.size);
      if (places > 0) {
        // A send that ends during the search may have freed room that the search did not see.
        const wasIdle = inFlight.size === 0;
        const due = await takeDue(places);
        if (due.length === 0 && wasIdle) return;
        rate.spend(due.length);
        launch(due);
      }
      await sleep(GLANCE_MS);
    }
  }

  return {
    name: `${channel} alerts`,
    everyMs: SECOND,
    wakeOn: ['alerts.queue'],
    run: () => drain().finally(() => Promise.all(inFlight.keys())),
  };
}
