import type { Bilingual } from '../common/language';
import type { HazardLevel } from './model';

const ANALYSIS_PARTS = ['cause', 'measures'] as const;

/** Interim protection, then the six parts that a major hazard's plan has to cover. */
const MAJOR_PARTS = [
  'interimMeasures',
  'goals',
  'methods',
  'resources',
  'responsible',
  'timeLimit',
  'emergencyPlan',
] as const;

export const PLAN_PARTS = [...ANALYSIS_PARTS, ...MAJOR_PARTS] as const;
export type PlanPart = (typeof PLAN_PARTS)[number];
export type Plan = Partial<Record<PlanPart, string>>;

export const PLAN_PART_NAMES: Record<PlanPart, Bilingual> = {
  cause: { zh: '原因', en: 'Cause' },
  measures: { zh: '整改措施', en: 'Measures' },
  interimMeasures: { zh: '应急措施', en: 'Interim measures' },
  goals: { zh: '治理目标和任务', en: 'Goals' },
  methods: { zh: '方法和措施', en: 'Methods' },
  resources: { zh: '经费和物资', en: 'Money and materials' },
  responsible: { zh: '负责机构和人员', en: 'Who is responsible' },
  timeLimit: { zh: '时限和要求', en: 'Time limit' },
  emergencyPlan: { zh: '安全措施和应急预案', en: 'Safety measures and emergency plan' },
};

export function planPartsFor(level: HazardLevel): readonly PlanPart[] {
  return level === 'major' ? PLAN_PARTS : ANALYSIS_PARTS;
}

/** Shown as missing, but never a reason to block the work. */
export function missingPlanParts(level: HazardLevel, plan: Plan): PlanPart[] {
  return level === 'major' ? MAJOR_PARTS.filter((part) => !plan[part]) : [];
}
