import type { ExportRequest } from '@safety/domain/audit/paper-api';

import { loadCase } from './case';
import type { ExportContext } from './context';
import { acceptanceForm, dossier, notice } from './forms';
import { ledger } from './ledger';
import { listSheet } from './list-sheet';
import { monthSheet } from './month-sheet';
import { evidencePack, provenEvents } from './pack';
import { replyReport } from './reply';
import { roundRecord } from './round-record';
import { statistics } from './statistics';
import { teamReport } from './team-report';

const FORMS = { dossier, notice, acceptance: acceptanceForm };

export async function makeExport(
  context: ExportContext,
  request: ExportRequest,
): Promise<AsyncIterable<Buffer> | Buffer[]> {
  if (request.kind === 'ledger') return ledger(context, request.filter);
  if ('filter' in request) return listSheet(context, request);
  if (request.kind === 'statistics') return statistics(context, request);
  if (request.kind === 'round') return [await roundRecord(context, request.taskId)];
  if (request.kind === 'month') return [await monthSheet(context, request)];
  if (request.kind === 'team') return [await teamReport(context, request.teamId)];
  if (request.kind === 'reply') return [await replyReport(context, request.hazardId)];
  const subject = await loadCase(context, request.hazardId);
  if (request.kind === 'pack') return evidencePack(context, subject);
  // A lost picture is marked on the form, and must not stop it.
  await provenEvents(context, subject, { withFiles: false });
  return [await FORMS[request.kind](context, subject)];
}
