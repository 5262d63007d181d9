import type { Bilingual, Language } from '../common/language';
import { Refusal } from '../common/refusal';

const MOST_NAMED = 3;

/** Things of one sort that stand in the way of a change. */
export interface Dependents {
  label: Bilingual;
  names: string[];
}

function listed(all: Dependents[], language: Language): string {
  const isChinese = language === 'zh';
  const parts = all.map(({ label, names }) => {
    const some = names.slice(0, MOST_NAMED).join(isChinese ? '、' : ', ');
    const more = names.length - MOST_NAMED;
    return isChinese
      ? `${label.zh}：${some}${more > 0 ? ` 等 ${names.length} 项` : ''}。`
      : `${label.en}: ${some}${more > 0 ? ` and ${more} more` : ''}.`;
  });
  return parts.join(isChinese ? '' : ' ');
}

export const stillInUse = (dependents: Dependents[]): Refusal =>
  new Refusal(409, 'still_in_use', {
    zh: `仍在使用，不能停用。请先办结、移走或终止以下各项。${listed(dependents, 'zh')}`,
    en: `This is still in use. First finish, move or end these. ${listed(dependents, 'en')}`,
  });

export const stillHoldsWork = (name: string, dependents: Dependents[]): Refusal =>
  new Refusal(
    409,
    'still_holds_work',
    {
      zh: `这样 ${name} 将无法完成名下的工作，请先改派。${listed(dependents, 'zh')}`,
      en: `${name} could no longer do the work that they hold. Reassign it first. ${listed(dependents, 'en')}`,
    },
    'roles',
  );
