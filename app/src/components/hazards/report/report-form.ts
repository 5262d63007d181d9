import { reportFields } from '@safety/domain/hazards/api';
import { outsideFinding } from '@safety/domain/hazards/outside';
import { z } from 'zod';

import { photos } from '@/components/evidence/photos-field';
import type { ZodForm } from '@/hooks/use-zod-form';
import { firstPosition } from '@/lib/evidence/capture';
import type { OutboxItem } from '@/lib/outbox/item';

export const reportForm = reportFields.safeExtend({ media: photos, attachGps: z.boolean() });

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
export function valuesOf({ payload: { body }, media }: OutboxItem): ReportValues {
  const attachGps = typeof body.lat === 'number' || !firstPosition(media);
  return { ...EMPTY_REPORT, ...body, area: String(body.area ?? ''), media, attachGps };
}
