import type { Language } from '@safety/domain/common/language';
import { dayOf, formatInZone } from '@safety/domain/common/time';

import type { Caller } from '../../platform/http/caller';
import type { Platform } from '../../platform/services';

/** What every kind of export is made with. */
export interface ExportContext {
  platform: Platform;
  caller: Caller;
  language: Language;
  /** Lets other requests run, and keeps the job's lease. Call it between pieces of work. */
  pause(progress: number | null): Promise<void>;
}

export function localTime({ caller }: ExportContext, at: number | string | null): string {
  if (at === null) return '';
  return formatInZone(new Date(at).getTime(), caller.directory.organisation.timeZone);
}

export function localDay({ caller }: ExportContext, at: number | string): string {
  return dayOf(new Date(at).getTime(), caller.directory.organisation.timeZone);
}

/** Who made the document and when, and the zone that its times are in. */
export function exportedByLine(context: ExportContext): string {
  const { name, now, directory } = context.caller;
  const when = `${localTime(context, now)} (${directory.organisation.timeZone})`;
  return { zh: `${name} 导出于 ${when}`, en: `Exported by ${name}, ${when}` }[context.language];
}
