import type { Bilingual } from '../common/language';
import type { Day } from '../common/time';

export const TEAM_STATES = ['walking', 'concluding', 'signing', 'signed', 'cancelled'] as const;
export type TeamState = (typeof TEAM_STATES)[number];

export const TEAM_STATE_NAMES: Record<TeamState, Bilingual> = {
  walking: { zh: '检查中', en: 'Under way' },
  concluding: { zh: '待组长结论', en: 'Awaiting the leader' },
  signing: { zh: '待成员签字', en: 'Awaiting signatures' },
  signed: { zh: '已签字', en: 'Signed' },
  cancelled: { zh: '已取消', en: 'Cancelled' },
};

export function describeDays({ startDate, dueDate }: { startDate: Day; dueDate: Day }): string {
  return startDate === dueDate ? dueDate : `${startDate} ~ ${dueDate}`;
}

/** A part's title without its team's, which is its checklist's. */
export function partName(team: { title: string }, round: { title: string }): string {
  return round.title.replace(`${team.title} · `, '');
}
