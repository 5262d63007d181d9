import type { ExportRequest } from '@safety/domain/audit/paper-api';

import { loadCase } from './case';
import type { ExportContext } from './context';
import { eventSheet } from './event-sheet';
import { acceptanceForm, dossier, notice } from './forms';
import { ledger } from './ledger';
import { evidencePack } from './pack';
import { statistics } from './statistics';

const HAZARD_PAPERS = { dossier, notice, acceptance: acceptanceForm, pack: evidencePack };

export async function makeExport(
  context: ExportContext,
  request: ExportRequest,
): Promise<AsyncIterable<Buffer> | Buffer[]> {
  if (request.kind === 'ledger') return ledger(context, request.filter);
  if (request.kind === 'events') return eventSheet(context, request.filter);
  if (request.kind === 'statistics') return statistics(context, request);
  const made = await HAZARD_PAPERS[request.kind](
    context,
    await loadCase(context, request.hazardId),
  );
  return Buffer.isBuffer(made) ? [made] : made;
}
