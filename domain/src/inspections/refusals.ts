import { invalidInput, Refusal } from '../common/refusal';

export const alreadyWalked = (name: string, when: string): Refusal =>
  new Refusal(409, 'already_done', {
    zh: `${name} 已于 ${when} 完成本次巡检。巡检中上报的隐患不受影响。`,
    en: `${name} already finished this round, at ${when}. Hazards reported from it still stand.`,
  });

export const alreadyWaived = (name: string): Refusal =>
  new Refusal(409, 'already_waived', {
    zh: `${name} 已批准本次巡检免检。`,
    en: `${name} has already waived this round.`,
  });

export const notBegun = (opens: string): Refusal =>
  new Refusal(409, 'round_not_begun', {
    zh: `本次巡检从 ${opens} 起才能开始。请检查手机时间，并在那之后重试。`,
    en: `This round opens at ${opens}. Check the phone's clock, and retry after that.`,
  });

export const dueDateNotAhead = (): Refusal =>
  new Refusal(
    400,
    'due_date_not_ahead',
    {
      zh: '截止时间须晚于现在，且不早于开始日',
      en: 'It must be due in the future, and not before it opens',
    },
    'dueDate',
  );

export const noShifts = (): Refusal =>
  new Refusal(400, 'no_shifts', { zh: '请先设置班次', en: 'Set the shifts first' }, 'recurrence');

export const nobodyOnDuty = (department: string): Refusal =>
  new Refusal(
    400,
    'nobody_on_duty',
    {
      zh: `还没有排了轮班的班组负责“${department}”`,
      en: `No crew with a rota covers “${department}”`,
    },
    'assignTo',
  );

export const pointsNeeded = (): Refusal =>
  invalidInput(
    { zh: '请填写检查项，或选择一张检查表', en: 'Type the check points, or pick a checklist' },
    'checkPoints',
  );

export const placeNeeded = (): Refusal =>
  new Refusal(
    400,
    'place_needed',
    { zh: '请选择区域或填写地点', en: 'Pick an area or type the place' },
    'area',
  );

export const labelCount = (most: number): Refusal =>
  new Refusal(400, 'label_count', {
    zh: `一次可打印 1 至 ${most} 张标签，请调整筛选条件。`,
    en: `A sheet takes from 1 to ${most} labels. Change the filter.`,
  });

export const tooManyItems = (most: number): Refusal =>
  invalidInput(
    {
      zh: `按这些检查项，一次巡检最多 ${most} 件。请按区域分成几个模板。`,
      en: `With these points, a round holds at most ${most} items. Make a template for each area.`,
    },
    'equipmentType',
  );
