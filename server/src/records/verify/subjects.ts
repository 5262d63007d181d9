import { type EventProof, proofHolds } from '../../audit/chain';
import { proveEvents } from '../../audit/seals';
import { EVENT_COLUMNS } from '../../audit/stored-event';
import type { Platform } from '../../platform/services';
import { aboutEvent, aboutRow } from './findings';
import { checkReferences } from './references';
import { checkSubjects } from './rows';
import { startVerifyRun, type VerifyRun } from './run';

async function verifyOne(
  platform: Platform,
  run: VerifyRun,
  id: string,
  withFiles: boolean,
): Promise<EventProof[]> {
  const { orgId } = run;
  const replays = await checkSubjects(run, [id]);
  // Read after the journal, so that a step taken meanwhile does not seem to lack its event.
  const stored = await platform.db
    .selectFrom('auditEvents')
    .select(EVENT_COLUMNS)
    .where('entityId', '=', id)
    .execute();
  const events = stored.filter((event) => event.orgId === orgId).sort((a, b) => a.id - b.id);
  for (const { rows, adopted, events: written } of replays) {
    if (events.filter((event) => event.id > adopted.atEvent).length >= written) continue;
    throw await aboutRow(run, id, rows, { problem: 'history_cut' });
  }
  const proofs = await proveEvents(
    platform,
    orgId,
    events.map((event) => event.id),
  );
  for (const event of events) {
    const proof = proofs.find((each) => each.event.id === event.id);
    if (proof && (await proofHolds(proof, run.publicKey))) continue;
    throw await aboutEvent(run, proof ? 'event_changed' : 'event_unsealed', event);
  }
  if (withFiles) await checkReferences(run, events);
  return proofs;
}

/** Checks the rows and events of hazards, rounds or teams, and proves the events. Throws a Discrepancy. */
export async function verifySubjects(
  platform: Platform,
  orgId: string,
  ids: string[],
  { withFiles, onPause }: { withFiles: boolean; onPause: () => Promise<void> },
): Promise<EventProof[]> {
  const run = await startVerifyRun(platform, orgId, onPause);
  const proofs: EventProof[] = [];
  for (const id of ids) {
    proofs.push(...(await verifyOne(platform, run, id, withFiles)));
    await run.pause();
  }
  return proofs;
}
