import { checkPointsFrom, withoutNumbering } from '../checklists/lines';
import {
  compactPoint,
  type Point,
  point,
  POINT_KIND_NAMES,
  POINT_KINDS,
  withIds,
} from '../checklists/point';
import type { Bilingual } from '../common/language';
import { Refusal } from '../common/refusal';
import { HAZARD_LEVELS, LEVEL_NAMES } from '../hazards/model';
import { categoryName } from '../organisations/categories';
import { askedBy, limitsIn } from './blanks';
import { repeatOf, skip } from './refusals';
import {
  checkLegible,
  type Column,
  type FoundTable,
  listIn,
  parseCell,
  type Sheet,
  tableIn,
  type TableRow,
  vocabulary,
} from './table';

const column = (zh: string, en: string, aliases = '', fallbacks = ''): Column => ({
  title: { zh, en },
  aliases,
  fallbacks,
});

const COLUMNS = {
  number: column('序号', 'No.', 'Number', '编号'),
  section: column(
    '检查项目',
    'Section',
    '排查项目|巡检项目|点检项目',
    '项目|类别|分类|检查部位|部位|Item',
  ),
  text: column(
    '检查内容',
    'Check point',
    '排查内容|巡检内容|巡查内容|点检内容|检查内容及要求|检查内容及标准|检查内容与要求|Check',
    '内容|检查项|检查要点|Question',
  ),
  standard: column(
    '检查标准',
    'Standard',
    '排查标准|巡检标准|点检标准|判定标准',
    '标准|检查要求|要求',
  ),
  basis: column('依据', 'Basis', '检查依据|排查依据|法规依据|标准依据|Reference'),
  kind: column('填写方式', 'Kind', '结果类型'),
  unit: column('计量单位', 'Unit', '', '单位'),
  min: column('下限', 'Minimum', '最小值|Min'),
  max: column('上限', 'Maximum', '最大值|Max'),
  options: column('合格选项', 'Passing options', '选项|Options'),
  failing: column('不合格选项', 'Failing options'),
  photoRequired: column('须拍照', 'Photo required', '拍照|是否拍照|Photo'),
  allowNotApplicable: column('可不涉及', 'May not apply', '允许不涉及'),
  category: column('隐患类别', 'Hazard category'),
  level: column('隐患等级', 'Hazard level', '隐患级别'),
};
type Key = keyof typeof COLUMNS;
type Cells = Record<Key, string>;

/** The column that holds the points is the first of these that the sheet has. */
const POINT_COLUMNS = ['text', 'standard', 'section'] as const;
// "检查人：", "部门负责人签字：" and notes under the table. "检查人员是否持证" is a point.
const SIGNING_OFF =
  /^(?:.{0,10}(?:签字|签名|检查人员?|负责人|审核人?|日期|时间|意见)|(?:signed|signature|inspector|date)\b.{0,12})\s*[:：][\s年月日]*(?:$|.{0,10}[:：])|^(?:备注|注|说明|notes?)\s*[:：]|^.{0,10}(?:签字|签名)[)）]?$(?<![已有须需应]签[字名])/is;
const OTHER = /^(?:其[他它](?:问题|情况|隐患)?|备注|others?)[:：]?$/i;

const kindOf = vocabulary(
  POINT_KINDS.map((kind) => [kind, Object.values(POINT_KIND_NAMES[kind]).join('|')]),
);
const levelOf = vocabulary(
  HAZARD_LEVELS.map((level) => {
    const { zh, en } = LEVEL_NAMES[level];
    return [level, `${zh}|${en}|${level}|${zh.slice(0, 2)}|${zh.slice(0, 2)}事故隐患`];
  }),
);
const flagOf = vocabulary([
  [true, '是|需要|必须|yes|y|true|1'],
  [false, '否|不需要|no|n|false|0'],
]);

export interface ReadChecklist {
  sheet: string;
  /** From the rows above the header. */
  title: string | null;
  /** Of its first point. */
  row: number;
  points: Point[];
  skipped: { row: number; reason: Bilingual }[];
  ignoredColumns: string[];
}

/** A cell that must be empty or one of some known words. */
function known<T>(cells: Cells, key: Key, meaning: (word: string) => T | undefined): T | undefined {
  const meant = meaning(cells[key]);
  if (meant !== undefined || /^[-—/]?$/.test(cells[key])) return meant;
  const [{ zh, en }, word] = [COLUMNS[key].title, cells[key].slice(0, 40)];
  throw skip(`${zh}：无法识别“${word}”。`, `${en}: “${word}” is not understood.`);
}

function numberIn(cell: string): number | undefined {
  const plain = cell.normalize('NFKC');
  return /^[-+]?\d+(\.\d+)?$/.test(plain) ? Number(plain) : undefined;
}

function pointIn(line: string, cells: Cells, categories: readonly string[]): Point {
  const asked = askedBy(line);
  const unit = asked.unit || cells.unit;
  const given = { min: known(cells, 'min', numberIn), max: known(cells, 'max', numberIn) };
  const options = [
    ...listIn(cells.options).map((label) => ({ label, fails: false })),
    ...listIn(cells.failing).map((label) => ({ label, fails: true })),
  ];
  const hasLimits = given.min !== undefined || given.max !== undefined;
  const implied = hasLimits ? 'number' : options.length > 0 ? 'choice' : asked.kind;
  const kind = known(cells, 'kind', kindOf) ?? implied;
  const stated = kind === 'number' ? limitsIn(cells.standard, unit) : null;
  const categoryOf = vocabulary(
    categories.map((name) => [name, Object.values(categoryName(name)).join('|')]),
  );
  const draft = {
    ...asked,
    id: 'new',
    kind,
    unit,
    options,
    min: given.min ?? asked.min ?? stated?.min,
    max: given.max ?? asked.max ?? stated?.max,
    section: cells.section,
    standard: [asked.standard, cells.standard].filter(Boolean).join('\n'),
    basis: cells.basis,
    photoRequired: known(cells, 'photoRequired', (word) => word === '√' || flagOf(word)),
    allowNotApplicable: known(cells, 'allowNotApplicable', (word) => word === '√' || flagOf(word)),
    category: known(cells, 'category', categoryOf),
    level: known(cells, 'level', levelOf),
  };
  const field = point.safeParse(draft).error?.issues[0]?.path[0] as Key;
  return compactPoint(parseCell(point, draft, (COLUMNS[field] ?? COLUMNS.text).title));
}

/** One row for each point, with its section filled in. Headings and signature lines are used up. */
function pointRows({ rows }: FoundTable<Key>, holder: Key): TableRow<Key>[] {
  let section = '';
  const found = rows.flatMap(({ row, cells }) => {
    const { number, [holder]: text } = cells;
    const named = holder === 'section' ? '' : cells.section;
    const isNumbered = /^\d/.test(number);
    if (!isNumbered && [number, named, text].some((cell) => SIGNING_OFF.test(cell))) return [];
    // A heading can have a row to itself, and then starts in the first column.
    section = named || (text || isNumbered ? '' : number) || section;
    if (!text || OTHER.test(text)) return [];
    const lines = text.split('\n').filter((line) => line.trim());
    const listed = checkPointsFrom(text);
    const isList =
      lines.length > 1 &&
      listed.every((line, at) => !line.startsWith(lines[at]?.trim().slice(0, 2) ?? ''));
    return (isList ? listed : [text]).map((line) => ({
      row,
      isList,
      cells: { ...cells, [holder]: '', section: section.replace(/\s*\n\s*/g, ''), text: line },
    }));
  });
  const texts = withoutNumbering(found.map(({ isList, cells }) => (isList ? '' : cells.text)));
  const names = [...new Set(found.map(({ cells }) => cells.section))];
  const plainNames = withoutNumbering(names);
  return found.map(({ row, cells }, at) => ({
    row,
    cells: {
      ...cells,
      text: texts[at] || cells.text,
      section: plainNames[names.indexOf(cells.section)] ?? '',
    },
  }));
}

/** The line of the title block that reads like a title, or else its first that stands alone. */
function titleIn(above: string[][]): string | null {
  const alone = above
    .map((cells) => cells.filter(Boolean))
    .flatMap((cells) => (cells.length === 1 ? (cells[0]?.replace(/\s+/g, ' ') ?? []) : []));
  const titled = alone.find((line) =>
    /(表|清单|记录|checklist|check|round)\s*([(（].*)?$/i.test(line),
  );
  return titled ?? alone.find((line) => !/[:：]|^附[件表录]/.test(line)) ?? null;
}

function tableOf(sheet: Sheet): { table: FoundTable<Key>; holder: Key } | Refusal {
  const refusals = [];
  for (const holder of POINT_COLUMNS) {
    try {
      return { holder, table: tableIn<Key>([sheet], { columns: COLUMNS, needs: [[holder]] }) };
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== 'header_missing') throw error;
      refusals.push(error);
    }
  }
  return refusals[0] as Refusal;
}

function read(
  { name }: Sheet,
  { table, holder }: { table: FoundTable<Key>; holder: Key },
  categories: readonly string[],
): ReadChecklist {
  const rows = pointRows(table, holder);
  const earlier = new Map<string, number>();
  const skipped: ReadChecklist['skipped'] = [];
  const points = rows.flatMap(({ row, cells }) => {
    try {
      checkLegible(cells);
      const found = pointIn(cells.text, cells, categories);
      const twin = earlier.get(JSON.stringify(found));
      if (twin) throw repeatOf(twin);
      earlier.set(JSON.stringify(found), row);
      return found;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push({ row, reason: error.text });
      return [];
    }
  });
  return {
    sheet: name,
    title: titleIn(table.above),
    row: rows[0]?.row ?? 1,
    points: withIds(points).map(compactPoint),
    skipped,
    ignoredColumns: table.ignoredColumns,
  };
}

/** A checklist from each sheet that holds anything. One with no header has only that to say. */
export function checklistsIn(sheets: Sheet[], categories: readonly string[]): ReadChecklist[] {
  const filled = sheets.filter(({ rows }) => rows.some((cells) => cells.join('').trim()));
  const tables = (filled.length > 0 ? filled : sheets).map((sheet) => ({
    sheet,
    found: tableOf(sheet),
  }));
  if (tables[0] && tables.every(({ found }) => found instanceof Refusal)) throw tables[0].found;
  return tables.map(({ sheet, found }) => {
    if (!(found instanceof Refusal)) return read(sheet, found, categories);
    const skipped = [{ row: 1, reason: found.text }];
    return { sheet: sheet.name, title: null, row: 1, points: [], skipped, ignoredColumns: [] };
  });
}

/** Points from pasted cells. One column of words needs no header, with or without its numbers. */
export function pastedChecklist(sheet: Sheet, categories: readonly string[]): ReadChecklist {
  const found = tableOf(sheet);
  if (!(found instanceof Refusal)) return read(sheet, found, categories);
  const words = sheet.rows.map((cells) => cells.filter((cell) => !/^[\d.\s]*$/.test(cell)));
  if (words.some((cells) => cells.length > 1)) throw found;
  const { rows, ...table } = tableIn<Key>(
    [{ name: '', rows: [[COLUMNS.text.title.zh], ...words] }],
    {
      columns: COLUMNS,
      needs: [['text']],
    },
  );
  const renumbered = rows.map(({ row, cells }) => ({ row: row - 1, cells }));
  return read(sheet, { table: { ...table, rows: renumbered }, holder: 'text' }, categories);
}
