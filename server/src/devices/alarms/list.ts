import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import type { Language } from '@safety/domain/common/language';
import { spanOf } from '@safety/domain/common/period';
import type { alarmApi, AlarmFilter } from '@safety/domain/devices/alarm-api';
import { OUTCOMES, SEVERITIES, typeName } from '@safety/domain/devices/model';
import type { Alarm } from '@safety/domain/devices/views';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { containsWords } from '../../platform/db/dialect';
import type { Database, Tables } from '../../platform/db/tables';
import type { Caller } from '../../platform/http/caller';
import { numberBelow, pageFrom } from '../../platform/http/paging';
import { byCases, byColumn, byName, byRank, sortedPage } from '../../platform/http/sorting';
import { visibleAlarms } from './queries';
import { alarmView } from './views';

const eb = expressionBuilder<Tables, 'alarms'>();

function matching({ directory }: Caller, filter: AlarmFilter): Expression<SqlBool> {
  const { areaId, severity, type, outcome, acknowledgedBy, from, to, q } = filter;
  const { start, end } = spanOf(filter, directory.organisation.timeZone);
  return eb.and([
    eb.and({ areaId, severity, type, outcome, acknowledgedBy }),
    ...(from || to ? [eb('at', '>=', start).and('at', '<', end)] : []),
    ...(q ? [containsWords(['deviceName', 'area', 'type', 'note'], q)] : []),
  ]);
}

export async function listAlarms(
  db: Database,
  caller: Caller,
  { sort, cursor, limit, ...filter }: QueryOf<typeof alarmApi.list>,
  language: Language,
): Promise<Page<Alarm>> {
  const alarms = visibleAlarms(db, caller, filter).where(matching(caller, filter));
  if (!sort) {
    const rows = await alarms
      .selectAll()
      .where('ordinal', '<', numberBelow(cursor))
      .orderBy('ordinal', 'desc')
      .limit(limit + 1)
      .execute();
    return pageFrom(rows, limit, ({ ordinal }) => ordinal, alarmView);
  }
  const heard = eb('quietAt', 'is', null);
  const settled = eb('waiting', '=', 0);
  const orders = {
    time: byColumn('ordinal', 'number'),
    severity: byRank('severity', SEVERITIES),
    type: byName('type', (type) => typeName(type)[language]),
    device: byName('deviceName'),
    area: byName('area'),
    acknowledger: byName('acknowledgedByName'),
    state: byCases([
      heard.and('clearedAt', 'is', null),
      eb('quietAt', 'is not', null),
      heard.and('clearedAt', 'is not', null),
    ]),
    outcome: byCases([
      eb('waiting', '=', 1),
      ...OUTCOMES.map((outcome) => settled.and('outcome', '=', outcome)),
      settled.and('outcome', 'is', null),
    ]),
  };
  const { items, next } = await sortedPage(
    alarms,
    { orders, usual: { keys: [['ordinal', 'number']], descending: true } },
    { sort, cursor, limit },
  );
  return { items: items.map(alarmView), next };
}
