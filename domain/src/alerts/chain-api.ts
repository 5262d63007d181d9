import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { day, id, pageOf, text } from '../common/fields';
import { Refusal } from '../common/refusal';
import { saying } from '../common/validation';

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
    context.addIssue({ code: 'custom', ...saying(words), path: [repeat, 'userId'] });
  });

const chain = z.object({
  steps: z.array(step.extend({ name: z.string(), hasLeft: z.boolean() })),
  /** They stand in for an empty chain, and for a step whose person has left. */
  adminNames: z.array(z.string()),
});
export type Chain = z.output<typeof chain>;

const absence = z.object({ userId: id, from: day, to: day });

const standInAnswer = z.object({ standIn: absence.extend({ name: z.string() }).nullable() });
export type StandInAnswer = z.output<typeof standInAnswer>;

export const absenceIsOver = (): Refusal =>
  new Refusal(400, 'absence_is_over', { zh: '结束日期已过。', en: 'That day has passed.' }, 'to');

export const chainApi = {
  get: endpoint({
    method: 'GET',
    path: '/escalation-chain',
    summary: 'The escalation chain, first step first',
    access: 'organisation.manage',
    response: chain,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/escalation-chain',
    summary: 'Replace the escalation chain. Open hazards follow the new one',
    access: 'organisation.manage',
    body: z.object({ steps }),
    response: chain,
  }),
};

export const standInApi = {
  get: endpoint({
    method: 'GET',
    path: '/me/stand-in',
    summary: "Who is alerted as well during the caller's current or coming absence",
    access: 'hazard.report',
    response: standInAnswer,
  }),
  candidates: endpoint({
    method: 'GET',
    path: '/me/stand-in/candidates',
    summary: "Up to 20 colleagues who could stand in, the caller's own department first",
    access: 'hazard.report',
    query: z.object({ q: text(100).default('') }),
    response: pageOf(z.object({ id, name: z.string(), departmentName: z.string().nullable() })),
  }),
  set: endpoint({
    method: 'PUT',
    path: '/me/stand-in',
    summary: 'Name a stand-in, from the first day through the last',
    access: 'hazard.report',
    body: absence.refine(
      ({ from, to }) => from <= to,
      saying({ zh: '不能早于开始日期', en: 'This cannot be before the first day' }, ['to']),
    ),
    response: standInAnswer,
  }),
  end: endpoint({
    method: 'DELETE',
    path: '/me/stand-in',
    summary: 'Have no stand-in',
    access: 'hazard.report',
    response: standInAnswer,
  }),
};
