import type { ExportRequest } from '@safety/domain/audit/paper-api';

import { loadCase } from './case';
import { eventSheet } from './event-sheet';
import { acceptanceForm, dossier, notice } from './forms';
import { ledger } from './ledger';
import type { Making } from './making';
import { evidencePack } from './pack';
import { statistics } from './statistics';

const HAZARD_PAPERS = { dossier, notice, acceptance: acceptanceForm, pack: evidencePack };

export async function make(
  making: Making,
  request: ExportRequest,
): Promise<AsyncIterable<Buffer> | Buffer[]> {
  if (request.kind === 'ledger') return ledger(making, request.filter);
  if (request.kind === 'events') return eventSheet(making, request.filter);
  if (request.kind === 'statistics') return statistics(making, request);
  const made = await HAZARD_PAPERS[request.kind](making, await loadCase(making, request.hazardId));
  return Buffer.isBuffer(made) ? [made] : made;
}
