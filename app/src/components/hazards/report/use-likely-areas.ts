import { useEffect, useRef, useState } from 'react';

import { useMembership } from '@/hooks/use-membership';
import { type Places, useStructure } from '@/hooks/use-structure';
import { currentScope } from '@/stores/outbox';
import { recentAreas } from '@/stores/report-drafts';

import type { ReportForm } from './report-form';

/**
 * Where the person last reported, then their department's areas. A form with no place yet gets
 * the last one, or else the department's only one.
 */
export function useLikelyAreas(form: ReportForm, foreign: Places | undefined): Places['areas'] {
  const { getValues, resetField } = form;
  const { departmentId } = useMembership();
  const [recentIds] = useState(() => recentAreas(currentScope()));
  const structure = useStructure().data;
  const areas = (foreign ?? structure)?.areas.filter(({ archived }) => !archived) ?? [];
  const recent = recentIds.flatMap((id) => areas.find((area) => area.id === id) ?? []);
  const own = areas.filter((area) => area.departmentId === departmentId);
  const presumedId = (recent[0] ?? (own.length === 1 ? own[0] : undefined))?.id;

  const offered = useRef(false);
  useEffect(() => {
    if (!presumedId || offered.current) return;
    offered.current = true;
    if (getValues('areaId') || getValues('area')) return;
    resetField('areaId', { defaultValue: presumedId });
  }, [presumedId, getValues, resetField]);

  return [...new Set([...recent, ...own])];
}
