import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id } from '../common/fields';
import { withMessage } from '../common/validation';
import { versioned, versionRead } from '../common/version';

export const MOST_STEPS = 10;

const step = z.object({ userId: id, afterHours: z.number().int().min(1).max(720) });

const steps = z
  .array(step)
  .max(MOST_STEPS)
  .superRefine((all, context) => {
    const repeat = all.findIndex(
      ({ userId }, index) => all.findIndex((other) => other.userId === userId) < index,
    );
    if (repeat < 0) return;
    const words = { zh: '此人已在前面的级别中', en: 'This person is already an earlier step' };
    context.addIssue({ code: 'custom', ...withMessage(words), path: [repeat, 'userId'] });
  });

/** How long each step has to acknowledge a critical alarm. */
const criticalMinutes = z.number().int().min(1).max(60);

/** Names a department's own chain. One with no steps follows the chain above it. */
const ofDepartment = { departmentId: id.optional() };

const chain = z.object({
  steps: z.array(step.extend({ name: z.string(), hasLeft: z.boolean() })),
  criticalMinutes,
  /** The departments that have a chain of their own. */
  departments: z.array(z.object({ id, name: z.string() })),
  /** They stand in for an empty chain, and for a step whose person has left. */
  adminNames: z.array(z.string()),
  ...versioned,
});
export type Chain = z.output<typeof chain>;

export const chainApi = {
  get: endpoint({
    method: 'GET',
    path: '/escalation-chain',
    summary: 'The escalation chain, first step first',
    access: 'organisation.manage',
    query: z.object(ofDepartment),
    response: chain,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/escalation-chain',
    summary: 'Replace the escalation chain. Open hazards and alarms follow the new one',
    access: 'organisation.manage',
    body: z.object({
      ...versionRead,
      ...ofDepartment,
      steps,
      criticalMinutes: criticalMinutes.optional(),
    }),
    response: chain,
  }),
};
