import { withMessage } from '@safety/domain/common/validation';
import { outsideFinding } from '@safety/domain/hazards/outside';
import { type NewHazard, reportFields } from '@safety/domain/hazards/report';
import { z } from 'zod';

import { photos } from '@/components/evidence/photos-field';
import type { ZodForm } from '@/hooks/use-zod-form';
import { type Capture, firstPosition } from '@/lib/evidence/capture';
import type { OutboxItem } from '@/lib/outbox/item';

import { workFields } from '../work-fields';

export const reportForm = reportFields
  .safeExtend({
    media: photos,
    attachGps: z.boolean(),
    after: z.custom<Capture[]>(),
    ...workFields.shape,
  })
  .refine(
    ({ level, after }) => level === 'general' || after.length === 0,
    withMessage(
      {
        zh: '重大隐患须指派整改，不能即查即改。请删除下方整改后的照片。',
        en: 'A major hazard has to be assigned, and cannot be fixed on the spot. Remove the “after” photos below.',
      },
      ['level'],
    ),
  );

export type ReportValues = z.input<typeof reportForm>;
export type Report = z.output<typeof reportForm>;
export type ReportForm = ZodForm<ReportValues, Report>;

export const EMPTY_REPORT: ReportValues = {
  media: [],
  areaId: null,
  area: '',
  departmentId: null,
  equipmentId: null,
  attachGps: true,
  level: 'general',
  category: '',
  title: '',
  description: '',
  outside: null,
  after: [],
  note: '',
  costYuan: null,
};

const PREFILLED = [
  'areaId',
  'area',
  'equipmentId',
  'title',
  'description',
  'level',
  'category',
] as const;

/** What a link fills in. Text that is too long stays, to be shortened in the form. */
export function prefillOf(params: Record<string, unknown>): Partial<ReportValues> {
  const given = PREFILLED.filter((name) =>
    name === 'level'
      ? reportFields.shape.level.safeParse(params.level).success
      : typeof params[name] === 'string' && params[name] !== '',
  );
  const outside = outsideFinding.safeParse(params).data;
  return {
    ...Object.fromEntries(given.map((name) => [name, params[name]])),
    ...(outside && { outside }),
  };
}

/** A refused report, as its form held it. */
export function valuesOf({ payload: { body }, media: files }: OutboxItem): ReportValues {
  const { note = '', costYuan = null, evidence = [] } = (body as Partial<NewHazard>).fix ?? {};
  const after = files.filter((file) => evidence.some(({ sha256 }) => sha256 === file.sha256));
  const media = files.filter((file) => !after.includes(file));
  const attachGps = typeof body.lat === 'number' || !firstPosition(media);
  const area = String(body.area ?? '');
  return { ...EMPTY_REPORT, ...body, area, media, attachGps, after, note, costYuan };
}
