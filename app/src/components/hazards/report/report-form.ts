import { reportFields } from '@safety/domain/hazards/api';
import { z } from 'zod';

import { photos } from '@/components/evidence/photos-field';
import type { ZodForm } from '@/hooks/use-zod-form';

export const reportForm = reportFields.safeExtend({ media: photos, attachGps: z.boolean() });

export type ReportForm = ZodForm<z.input<typeof reportForm>, z.output<typeof reportForm>>;

export const EMPTY_REPORT: z.input<typeof reportForm> = {
  media: [],
  areaId: null,
  area: '',
  departmentId: null,
  attachGps: true,
  level: 'general',
  category: '',
  title: '',
  description: '',
};
