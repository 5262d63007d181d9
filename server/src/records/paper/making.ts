import type { Language } from '@safety/domain/common/language';
import { formatInZone } from '@safety/domain/common/time';

import type { Caller } from '../../platform/http/caller';
import type { Platform } from '../../platform/services';

/** What every kind of export is made with. */
export interface Making {
  platform: Platform;
  caller: Caller;
  language: Language;
  /** Lets other requests run, and keeps the job's lease. Call it between pieces of work. */
  pause(progress: number | null): Promise<void>;
}

export function localTime({ caller }: Making, at: number | string | null): string {
  if (at === null) return '';
  return formatInZone(new Date(at).getTime(), caller.directory.organisation.timeZone);
}

/** Who made the document and when, and the zone that its times are in. */
export function imprint(making: Making): string {
  const { name, now, directory } = making.caller;
  const when = `${localTime(making, now)} (${directory.organisation.timeZone})`;
  return { zh: `${name} 导出于 ${when}`, en: `Exported by ${name}, ${when}` }[making.language];
}
