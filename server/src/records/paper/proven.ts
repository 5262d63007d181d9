import { describeFinding } from '@safety/domain/audit/integrity';
import { recordInDoubt } from '@safety/domain/audit/paper-api';

import type { EventProof } from '../../audit/chain';
import { emit } from '../../platform/events';
import { Discrepancy } from '../verify/run';
import { verifySubjects } from '../verify/subjects';
import type { ExportContext } from './context';

/** Refuses, and puts that on record, unless these hazards, rounds or teams are as they were sealed. */
export async function refuseIfForged(
  context: ExportContext,
  name: string,
  ids: string[],
  { withFiles = false } = {},
): Promise<EventProof[]> {
  const { platform, caller } = context;
  const { orgId } = caller;
  try {
    return await verifySubjects(platform, orgId, ids, {
      withFiles,
      onPause: () => context.pause(null),
    });
  } catch (error) {
    if (!(error instanceof Discrepancy)) throw error;
    const { finding } = error;
    const refusal = emit('record.refuse_paper', {
      author: caller,
      entityId: orgId,
      subject: name,
      detail: { finding },
    });
    await platform.commit([refusal]);
    throw recordInDoubt(describeFinding(finding));
  }
}
