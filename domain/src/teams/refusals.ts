import { Refusal } from '../common/refusal';
import { TEAM_STATE_NAMES, type TeamState } from './model';

export const dueDateOutOfRange = (): Refusal =>
  new Refusal(
    422,
    'due_date_out_of_range',
    { zh: '截止日期须在今天起一年以内', en: 'Choose a day from today to a year ahead' },
    'dueDate',
  );

export const notTheLeader = (): Refusal =>
  new Refusal(403, 'not_the_leader', {
    zh: '检查结论须由组长填写。',
    en: 'Only the team’s leader writes the conclusion.',
  });

export const notOnTheTeam = (): Refusal =>
  new Refusal(403, 'not_on_the_team', {
    zh: '只有检查组成员在此签字，组长随结论签字。',
    en: 'Only the team’s members sign here. The leader signs with the conclusion.',
  });

export const alreadySigned = (): Refusal =>
  new Refusal(409, 'already_signed', { zh: '您已签过字。', en: 'You have already signed.' });

export const wrongTeamState = (state: TeamState): Refusal =>
  new Refusal(409, 'wrong_team_state', {
    zh: `此联合检查现为“${TEAM_STATE_NAMES[state].zh}”，不能进行这一步。`,
    en: `This cannot be done while the inspection is “${TEAM_STATE_NAMES[state].en}”.`,
  });
