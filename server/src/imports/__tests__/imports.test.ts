import { buffer } from 'node:stream/consumers';

import * as XLSX from '@e965/xlsx';
import { questionApi } from '@safety/domain/exams/api';
import { importApi, importTemplateApi, MOST_ROWS } from '@safety/domain/imports/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ZipFile } from 'yazl';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, nextPhone } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, admin;
const newAdmin = () => createOrganisation(server);
beforeAll(async () => {
  server = await startServer();
  admin = await newAdmin();
});
afterAll(() => server.close());

const send = (by, file, { kind = 'staff', dryRun = false } = {}) =>
  by.call(importApi[kind], { form: { file: Buffer.from(file) }, query: { dryRun } });
const preview = (file) => send(admin, file, { dryRun: true });
const csv = (rows, separator = ',') => rows.map((row) => row.join(separator)).join('\r\n');
const rowsOf = ({ skipped }) => skipped.map(({ row }) => row);

function workbook(bookType, sheets, merges = []) {
  const book = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = { ...XLSX.utils.aoa_to_sheet(rows), '!merges': rows.length ? merges : [] };
    XLSX.utils.book_append_sheet(book, sheet, name);
  }
  return XLSX.write(book, { type: 'buffer', bookType, bookSST: true });
}

const ROSTER = [
  ['江南机械厂在职人员名单'],
  [],
  ['工号', '所在部门', '姓名（必填）', '身份证号', '手机号码', '工种'],
  [7, '动力部/锅炉房', ' 王建国 ', '110101190001010014', 13912340001, '司炉工、钳工'],
  [],
  [8, '动力部/锅炉房', '李秀英', '', '+86 139-1234-0002', '钳工'],
  [9, '运输队', '赵大海', '', '1.39123E+10', '司机'],
  [10, '动力部', '王建国', '', '１３９１２３４０００１', ''],
];

test.each([
  ['GB18030', () => iconv.encode(csv(ROSTER), 'gb18030')],
  ['UTF-16 with tabs', () => iconv.encode(csv(ROSTER, '\t'), 'utf16le', { addBOM: true })],
  ['semicolons', () => `\ufeff${csv(ROSTER, ';')}`],
  ['.xlsx', () => workbook('xlsx', { 空: [], 说明: [['请勿外传']], 名单: ROSTER })],
  ['.xls', () => workbook('biff8', { 名单: ROSTER, Sheet2: [] })],
])('a roster reads the same from %s', async (_, file) => {
  expect(await preview(file())).toEqual({
    imported: 2,
    skipped: [
      { row: 7, reason: expect.stringContaining('rounded') },
      { row: 8, reason: 'Repeats row 4.' },
    ],
    preview: [
      { row: 4, title: '王建国', detail: '+8613912340001 · 动力部/锅炉房 · 司炉工, 钳工 · Worker' },
      { row: 6, title: '李秀英', detail: '+8613912340002 · 动力部/锅炉房 · 钳工 · Worker' },
    ],
    newDepartments: ['动力部', '动力部/锅炉房'],
    newJobTypes: ['司炉工', '钳工'],
    ignoredColumns: ['工号', '身份证号'],
  });
});

test.each(['Name,Phone', '姓名,手机号'])(
  'two lines of GB18030 under %s are read',
  async (header) => {
    const result = await preview(iconv.encode(`${header}\n张三,13912340009`, 'gb18030'));
    expect(result.preview).toMatchObject([{ title: '张三' }]);
  },
);

test('a name in Latin-1 is skipped as garbled', async () => {
  const { skipped } = await preview(iconv.encode('Name,Phone\nJosé,13912340009', 'latin1'));
  expect(skipped).toEqual([{ row: 2, reason: expect.stringContaining('garbled') }]);
});

test('a roster sent twice at once is added once, and another employer shares the accounts', async () => {
  const [first, second] = [await newAdmin(), await newAdmin()];
  const results = await Promise.all([send(first, csv(ROSTER)), send(first, csv(ROSTER))]);
  expect(results.map(({ imported }) => imported).sort()).toEqual([0, 2]);
  const { departments, jobTypes, areas } = await first.call(organisationApi.structure);
  expect([departments.length, areas.length, jobTypes.length]).toEqual([2, 2, 2]);
  expect(await send(second, csv(ROSTER))).toMatchObject({ imported: 2 });

  const found = async (by) => (await by.call(peopleApi.list, { query: { q: '王建国' } })).items;
  const [person] = await found(first);
  expect(person).toMatchObject({ status: 'invited', departmentName: '锅炉房', roles: ['worker'] });
  expect(person.jobTypeIds).toHaveLength(2);
  expect(await found(second)).toMatchObject([{ id: person.id }]);
});

test('rows that are unclear are skipped, and create nothing', async () => {
  const by = await newAdmin();
  await send(by, `Name,Phone,Dept\nA,${nextPhone()},East/Store\nB,${nextPhone()},West/Store`);
  const result = await send(
    by,
    csv([
      ['Role', 'Department', 'Mobile', 'Full name'],
      ['', 'Store', nextPhone(), 'Which store'],
      ['Boss', 'North', nextPhone(), 'Which role'],
      ['Grid officer', 'North', nextPhone(), 'Not offered'],
      ['', 'North', '110101190001010014', 'ID for phone'],
      ['', 'North', nextPhone(), '110101190001010014'],
      ['', '#N/A', nextPhone(), 'Formula'],
      ['', 'North', '', 'No contact'],
      ['安全员', 'east / store', nextPhone(), 'Clear'],
    ]),
  );
  expect(rowsOf(result)).toEqual([2, 3, 4, 5, 6, 7, 8]);
  expect(result).toMatchObject({ imported: 1, newDepartments: [] });
  expect(JSON.stringify(result)).not.toContain('110101190001010014');
});

test('merged departments fill down, and numbers are read in full unless rounded', async () => {
  const rows = [
    ['部门', '姓名', '电话'],
    ['仓库', '甲', 8613912340005],
    ['', '乙', 13912340006],
    ['', '丙', 13912300000],
  ];
  const result = await preview(workbook('xlsx', { rows }, [XLSX.utils.decode_range('A2:A4')]));
  expect(result.preview.map(({ detail }) => detail)).toEqual([
    '+8613912340005 · 仓库 · Worker',
    '+8613912340006 · 仓库 · Worker',
  ]);
  expect(rowsOf(result)).toEqual([4]);
});

test.each([
  ['header_missing', 'Name | Extension', () => 'Staff list\nName,Extension\nAda,801'],
  ['ambiguous_columns', '“Phone” and “Mobile”', () => 'Name,Phone,Mobile\nAda,1,2'],
  ['ambiguous_sheets', '在职, 离职', () => workbook('xlsx', { 在职: ROSTER, 离职: ROSTER })],
  ['unclosed_quote', 'row 2', () => 'Name,Phone,Note\nAda,13912340007,"new\nBo,13912340008,'],
  ['table_too_large', 'Split', () => `Name,Phone\n${'Ada,1\n'.repeat(MOST_ROWS + 1)}`],
])('%s is refused by name', async (code, words, file) => {
  const message = expect.stringContaining(words);
  await expect(preview(file())).rejects.toMatchObject({ code, message });
});

const SHORT = [
  ['Name', 'Phone'],
  ['Ada', '13912340007'],
];
const withRow = (at, cells) => Object.assign([...SHORT], { [at - 1]: cells });
const FORMATS = [
  ['CSV', (rows) => csv(Array.from(rows, (row = []) => row))],
  ['.xlsx', (rows) => workbook('xlsx', { rows })],
  ['.xls', (rows) => workbook('biff8', { rows })],
];

test.each(FORMATS)('nothing far out in a %s is dropped unsaid, bar blanks', async (_, save) => {
  await expect(preview(save(withRow(20_101, ['Bo', '13912340008'])))).rejects.toMatchObject({
    code: 'row_too_far_down',
    message: expect.stringContaining('Row 20101'),
  });
  const wide = withRow(1, Object.assign(['Name', 'Phone'], { 200: 'Department' }));
  await refused(preview(save(wide)), 413, 'table_too_large');
  expect(await preview(save(withRow(20_101, ['', ' '])))).toMatchObject({ imported: 1 });
});

test('a sheet past the hundredth, or a flood of lines, is refused', async () => {
  const blanks = Object.fromEntries(Array.from({ length: 99 }, (_, at) => [`S${at}`, []]));
  const book = workbook('xlsx', { first: SHORT, ...blanks, last: SHORT });
  await refused(preview(book), 413, 'table_too_large');
  await refused(preview('a\n'.repeat(2_000_000)), 413, 'table_too_large');
});

test('a phone number that ends in five zeros is read from a text cell', async () => {
  const { preview: added } = await preview(
    workbook('xlsx', { rows: withRow(2, ['Ada', '13912300000']) }),
  );
  expect(added).toMatchObject([{ detail: '+8613912300000 · Worker' }]);
});

test('a small file that unpacks to a huge sheet is refused', async () => {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.alloc(50 * 1024 * 1024, ' '), 'xl/worksheets/sheet1.xml');
  zip.end();
  await refused(preview(await buffer(zip.outputStream)), 413, 'table_too_large');
});

test('a small workbook whose many sheets reach far down is refused', async () => {
  const rows = Object.assign([['Name', 'Phone']], { 19_999: ['Ada'] });
  const sheets = Object.fromEntries([...'ABCDEF'].map((name) => [name, rows]));
  await refused(preview(workbook('xlsx', sheets)), 413, 'table_too_large');
});

test('damaged files are read or refused, and a refusal stores nothing', async () => {
  const by = await newAdmin();
  const count = async () => (await by.call(peopleApi.list)).items.length;
  let seed = 7;
  const below = (most) => (seed = (seed * 48271) % 2147483647) % most;
  const wholes = [workbook('xlsx', { ROSTER }), workbook('biff8', { ROSTER }), csv(ROSTER)];
  for (const whole of wholes) {
    for (const flips of [0, 3, 12, 40]) {
      const file = Buffer.from(whole).subarray(0, flips ? undefined : below(whole.length));
      for (let flip = 0; flip < flips; flip++) file[below(file.length)] = below(256);
      const before = await count();
      const { status = 200, imported = 0 } = await send(by, file).catch((error) => error);
      expect([200, 400, 413]).toContain(status);
      expect(await count()).toBe(before + imported);
    }
  }
});

test('a round number in a question is kept as it is', async () => {
  const by = await newAdmin();
  const rows = [
    ['Type', 'Question', 'Option A', 'Option B', 'Answer'],
    ['single', 'How many?', 10_000_000_000, 5, 'A'],
  ];
  await send(by, workbook('xlsx', { rows }), { kind: 'questions' });
  expect((await by.call(questionApi.list)).items).toMatchObject([
    { options: ['10000000000', '5'] },
  ]);
});

test('questions are added once, with their job types', async () => {
  const by = await newAdmin();
  const file = csv([
    ['正确答案', '题干', 'A', 'B', 'C', '题型（必填）', '适用工种'],
    ['c a', '1.登高前应检查（）', '安全带', '手机', '梯子', '多选题', '架子工'],
    ['√', '气瓶应直立存放。', '', '', '', '判断题', ''],
    ['对', '2. 气瓶应直立存放。', '', '', '', '判断题', '焊工'],
  ]);
  const result = await send(by, file, { kind: 'questions' });
  expect(result).toMatchObject({ imported: 2, skipped: [{ row: 4 }], newJobTypes: ['架子工'] });
  expect(await send(by, file, { kind: 'questions' })).toMatchObject({ imported: 0 });
  const { items } = await by.call(questionApi.list);
  expect(items).toHaveLength(2);
  expect(items.find(({ type }) => type === 'multi')).toMatchObject({
    text: '登高前应检查（）',
    answer: [0, 2],
    jobTypeIds: [expect.any(String)],
  });
});

test.each([
  ['staff', 'zh', 1],
  ['staff', 'en', 1],
  ['questions', 'zh', 3],
  ['questions', 'en', 3],
])('the %s template in %s imports cleanly', async (kind, language, imported) => {
  const headers = { 'accept-language': language };
  const template = await admin.send(importTemplateApi[kind], { headers });
  const result = await send(admin, await template.arrayBuffer(), { kind, dryRun: true });
  expect(result).toMatchObject({ imported, skipped: [], ignoredColumns: [] });
});
