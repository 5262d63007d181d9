import { invalidInput, Refusal } from '../common/refusal';

export const alreadyWalked = (name: string, when: string): Refusal =>
  new Refusal(409, 'already_done', {
    zh: `${name} 已于 ${when} 完成本次巡检。巡检中上报的隐患不受影响。`,
    en: `${name} already finished this round, at ${when}. Hazards reported from it still stand.`,
  });

export const notBegun = (): Refusal =>
  new Refusal(409, 'round_not_begun', {
    zh: '本次巡检的周期尚未开始。请检查手机时间，并在周期开始后重试。',
    en: "This round's period has not begun. Check the phone's clock, and retry once it has.",
  });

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
