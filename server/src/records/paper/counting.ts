import type { Bilingual } from '@safety/domain/common/language';
import type { Span } from '@safety/domain/common/period';
import { type Figures, figuresOf } from '@safety/domain/dashboard/figures';
import { levelAndPlanAt } from '@safety/domain/dashboard/level-and-plan';
import { missingPlanParts } from '@safety/domain/hazards/plan';

import { historiesOf } from '../../audit/history';
import type { PlacedHazard } from '../../hazards/figures';
import { fromJson } from '../../platform/db/json';
import type { ExportContext } from './context';

const BATCH = 100;

/** What one hazard adds to a period's statistics. */
export interface Count {
  departmentId: string | null;
  general: Figures;
  major: Figures;
  upgraded: boolean;
  downgraded: boolean;
  /** Carried out as a major hazard, with a whole plan. */
  underPlan: boolean;
}

export const REGRADES = ['upgraded', 'downgraded'] as const;
export const REGRADE_NAMES: Record<(typeof REGRADES)[number], Bilingual> = {
  upgraded: { zh: '升为重大', en: 'Upgraded' },
  downgraded: { zh: '降为一般', en: 'Downgraded' },
};

export function howMany(counts: Count[], key: (typeof REGRADES)[number] | 'underPlan'): number {
  return counts.filter((count) => count[key]).length;
}

/** Counts each hazard by the level and the plan that it had at the time. */
export async function countByLevel(
  { platform: { db }, caller, pause }: ExportContext,
  hazards: PlacedHazard[],
  span: Span,
): Promise<Count[]> {
  const counts: Count[] = [];
  for (let done = 0; done < hazards.length; done += BATCH) {
    const batch = new Map(hazards.slice(done, done + BATCH).map((hazard) => [hazard.id, hazard]));
    const ids = [...batch.keys()];
    // Read before the events, so that no change made in between is left undone.
    const rows = await db
      .selectFrom('hazards')
      .select(['id', 'level', 'plan'])
      .where('id', 'in', ids)
      .execute();
    const histories = await historiesOf(db, caller.orgId, 'hazard', ids);
    for (const { id, level, plan } of rows) {
      const hazard = batch.get(id) as PlacedHazard;
      const [today, history] = [{ ...fromJson(plan), level }, histories.get(id) ?? []];
      const atStart = levelAndPlanAt(today, history, span.start).level;
      const { level: atEnd, ...planAtEnd } = levelAndPlanAt(today, history, span.end);
      const major = figuresOf(hazard, span, { wanted: 'major', atStart, atEnd });
      counts.push({
        departmentId: hazard.departmentId,
        general: figuresOf(hazard, span, { wanted: 'general', atStart, atEnd }),
        major,
        upgraded: atStart === 'general' && atEnd === 'major',
        downgraded: atStart === 'major' && atEnd === 'general',
        underPlan: major.carriedOut > 0 && missingPlanParts(atEnd, planAtEnd).length === 0,
      });
    }
    await pause(counts.length / hazards.length);
  }
  return counts;
}
