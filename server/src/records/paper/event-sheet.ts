import type { Readable } from 'node:stream';

import type { AuditEvent, AuditFilter } from '@safety/domain/audit/api';
import { phraseFor } from '@safety/domain/audit/catalogue';
import { detailLines } from '@safety/domain/audit/details';
import { KIND_NAMES } from '@safety/domain/audit/kinds';
import { MOST_ROWS, tooManyRows } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { sentenceOf, SYSTEM_NAME } from '@safety/domain/audit/wording';
import type { Language } from '@safety/domain/common/language';

import { eventView } from '../../audit/history';
import { searchRecord } from '../search';
import { type ExportContext, localTime } from './context';
import { eventsSubtitle } from './filter-text';
import { labelsIn } from './words';
import { type Cell, workbook } from './workbook';

const BATCH = 200;

export function detailText(event: AuditEvent, language: Language): string[] {
  const colon = language === 'zh' ? '：' : ': ';
  return detailLines(event, language).map(({ label, value }) => label + colon + value);
}

/** A search's whole result. The index cannot count it beforehand, so there is no percentage. */
export async function eventSheet(context: ExportContext, filter: AuditFilter): Promise<Readable> {
  const { platform, caller, language } = context;
  async function* batches(): AsyncGenerator<Cell[][]> {
    for (let below = Number.MAX_SAFE_INTEGER, rows = 0; ;) {
      const events = await searchRecord(platform.db, caller, filter, { below, limit: BATCH });
      const last = events.at(-1);
      if (!last) return;
      rows += events.length;
      if (rows > MOST_ROWS) throw tooManyRows();
      yield events
        .map(eventView)
        .map((event) => [
          event.id,
          localTime(context, event.at),
          event.actorName ?? SYSTEM_NAME[language],
          KIND_NAMES[event.entity]?.[language] ?? event.entity,
          sentenceOf(event.actorName, phraseFor(event), event.subject, language),
          detailText(event, language).join('\n'),
        ]);
      below = last.id;
      await context.pause(null);
    }
  }
  const first = { below: Number.MAX_SAFE_INTEGER, limit: 1 };
  const [newest] = filter.entityId ? await searchRecord(platform.db, caller, filter, first) : [];
  const label = labelsIn(language);
  const name = PAPER_NAMES.events[language];
  return workbook({
    name,
    above: [
      `${caller.directory.organisation.name} ${name}`,
      eventsSubtitle(context, filter, newest?.subject),
    ],
    columns: [
      [label.number, 10],
      [label.time, 18],
      [label.actor, 14],
      [label.kind, 14],
      [label.event, 56],
      [label.details, 56],
    ],
    batches: batches(),
  });
}
