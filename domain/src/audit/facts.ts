import { CHANNEL_NAMES } from '../alerts/notifier';
import { type Bilingual, type Language, verbatim } from '../common/language';
import { formatYuan, toYuan } from '../common/money';
import { DEFAULT_TIME_ZONE, formatInZone } from '../common/time';
import { typeName } from '../devices/model';
import { roundName } from '../inspections/model';
import type { Directory } from '../organisations/directory';
import { FACT_NAMES, INNER_FACT_NAMES, SHARED_FACT_NAMES } from './fact-names';
import type { Difference } from './integrity';
import type { DetailField } from './wording';

/** Stored rows in people's words. The values may be forged, so nothing here trusts their form. */

type Values = Record<string, unknown>;
type Names = Directory | undefined;

const LONGEST_VALUE = 200;
const LATEST_INSTANT = Date.UTC(9999, 0);
const EMPTY: Bilingual = { zh: '（空）', en: '(empty)' };

export function factName(table: string, column: string): DetailField | undefined {
  return FACT_NAMES[table]?.[column] ?? SHARED_FACT_NAMES[column];
}

export function formatInstant(at: unknown, directory: Names): string {
  if (typeof at !== 'number' || Math.abs(at) > LATEST_INSTANT) return String(at ?? '');
  const timeZone = directory?.organisation.timeZone ?? DEFAULT_TIME_ZONE;
  return formatInZone(at, timeZone, 'yyyy-MM-dd HH:mm:ss');
}

function nameOfId(id: unknown, directory: Names): string {
  const key = String(id ?? '');
  const named =
    directory?.members.get(key) ?? directory?.departments.get(key) ?? directory?.areas.get(key);
  return (named ?? directory?.roster.crews.find(({ id }) => id === key))?.name ?? key;
}

export function nameOfRow(table: string, row: Values, directory: Names): Bilingual {
  const text = (...columns: string[]): string =>
    columns.flatMap((column) => row[column] ?? []).join(' ');
  const when = (column: string): string => formatInstant(row[column], directory);
  if (table === 'hazards') {
    const title = text('number', 'title');
    return { zh: `隐患“${title}”`, en: `Hazard “${title}”` };
  }
  if (table === 'tasks') {
    const title = roundName({ id: text('id'), title: text('title') });
    return { zh: `巡检“${title}”`, en: `Round “${title}”` };
  }
  if (table === 'teamInspections') {
    return { zh: `联合检查“${text('title')}”`, en: `Team inspection “${text('title')}”` };
  }
  if (table === 'alarms') {
    const [device, type] = [text('deviceName'), typeName(text('type'))];
    return {
      zh: `${when('at')} 的报警“${device} ${type.zh}”`,
      en: `Alarm “${device} ${type.en}” of ${when('at')}`,
    };
  }
  if (table === 'rectifications') {
    return { zh: `第 ${text('attempt')} 次整改`, en: `attempt ${text('attempt')}` };
  }
  if (table === 'formerPlaces') {
    return { zh: `${when('leftAt')} 的更正`, en: `the correction of ${when('leftAt')}` };
  }
  if (table === 'evidence') {
    const hash = text('sha256').slice(0, 8);
    return { zh: `证据文件 ${hash}`, en: `evidence file ${hash}` };
  }
  if (table === 'promisedFiles') {
    const hash = text('sha256').slice(0, 8);
    return { zh: `上报时登记的文件 ${hash}`, en: `promised file ${hash}` };
  }
  const channels: Record<string, Bilingual> = CHANNEL_NAMES;
  const channel = channels[text('channel')] ?? verbatim(text('channel'));
  const person = nameOfId(row.userId, directory);
  return {
    zh: `通知（${person}，${channel.zh}，${when('createdAt')}）`,
    en: `the alert to ${person} (${channel.en}, ${when('createdAt')})`,
  };
}

function parsed(value: unknown): unknown {
  try {
    return typeof value === 'string' && /^[[{]/.test(value) ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

const isNested = (value: unknown): value is Values => typeof value === 'object' && value !== null;

/** Follows two lists or objects down to the first value that differs. */
function narrowed(sealed: unknown, found: unknown): { keys: string[]; pair: [unknown, unknown] } {
  const whole = { keys: [], pair: [sealed, found] as [unknown, unknown] };
  const [one, other] = [parsed(sealed), parsed(found)];
  if (!isNested(one) || !isNested(other)) return whole;
  const key = Object.keys({ ...one, ...other }).find(
    (each) => JSON.stringify(one[each]) !== JSON.stringify(other[each]),
  );
  if (key === undefined) return whole;
  const { keys, pair } = narrowed(one[key], other[key]);
  return { keys: [key, ...keys], pair };
}

function raw(value: unknown): string {
  return isNested(value) ? JSON.stringify(value) : String(value);
}

/** Cuts two long texts down to the part where they differ. */
function excerpts(one: string, other: string): string[] {
  const [first, second] = [[...one], [...other]];
  const parting = first.findIndex((character, index) => character !== second[index]);
  const start = Math.max((parting < 0 ? first.length : parting) - LONGEST_VALUE / 4, 0);
  return [first, second].map((characters) => {
    if (characters.length <= LONGEST_VALUE) return characters.join('');
    const end = start + LONGEST_VALUE;
    return `${start > 0 ? '…' : ''}${characters.slice(start, end).join('')}${end < characters.length ? '…' : ''}`;
  });
}

export function describeDifference(
  table: string,
  { column, sealed, found }: { column: string; sealed: unknown; found: unknown },
  directory: Names,
): Difference {
  const { keys, pair } = narrowed(sealed, found);
  const fields: DetailField[] = [
    factName(table, column) ?? verbatim(column),
    ...keys.map((key) =>
      /^\d+$/.test(key) ? verbatim(`${Number(key) + 1}`) : (INNER_FACT_NAMES[key] ?? verbatim(key)),
    ),
  ];
  const key = keys.at(-1) ?? column;

  function shown(value: unknown, language: Language): string {
    if ((value ?? '') === '') return EMPTY[language];
    if (/^at$|At$|^deviceTime$/.test(key)) {
      return formatInstant(
        typeof value === 'string' ? Date.parse(value) || value : value,
        directory,
      );
    }
    if (key.endsWith('Fen')) return formatYuan(toYuan(Number(value)));
    return fields.at(-1)?.show?.(value, language) ?? nameOfId(raw(value), directory);
  }

  function both(language: Language): string[] {
    const [one, other] = [shown(pair[0], language), shown(pair[1], language)];
    // Two values can read alike, such as times a moment apart or people of one name.
    return one === other ? excerpts(raw(pair[0]), raw(pair[1])) : excerpts(one, other);
  }

  const [[sealedZh = '', foundZh = ''], [sealedEn = '', foundEn = '']] = [both('zh'), both('en')];
  const label = (language: Language): string => fields.map((field) => field[language]).join(' › ');
  return {
    fact: { zh: label('zh'), en: label('en') },
    sealed: { zh: sealedZh, en: sealedEn },
    found: { zh: foundZh, en: foundEn },
  };
}
