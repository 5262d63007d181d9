import * as XLSX from '@e965/xlsx';
import { checklistApi } from '@safety/domain/checklists/api';
import { importApi } from '@safety/domain/imports/api';
import { TEMPLATES } from '@safety/domain/imports/templates';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, admin;
beforeAll(async () => {
  server = await startServer();
  admin = await createOrganisation(server);
});
afterAll(() => server.close());

const BOILER = [
  ['附件2'],
  ['锅炉房巡检表'],
  ['检查人：', '', '班次：'],
  ['序号', '检查项目', '检查内容', '检查依据', '是否合格'],
  [1, '一、锅炉', '蒸汽压力 ____MPa（0.6～0.8）', '规程 3.1'],
  ['', '', '1、2号水位计显示一致'],
  [2, '二、辅机', '1.风机无异响\n2.水泵不漏水'],
  ['', '', '交接班记录已签字'],
  ['', '', '风机无异响'],
  [3, '其他'],
  ['', '', '班长签字：      日期：   年  月  日'],
  ['注：每班检查一次'],
];
const POINTS = [
  {
    section: '锅炉',
    text: '蒸汽压力',
    kind: 'number',
    unit: 'MPa',
    min: 0.6,
    max: 0.8,
    basis: '规程 3.1',
  },
  { section: '锅炉', text: '1、2号水位计显示一致', kind: 'verdict' },
  { section: '辅机', text: '风机无异响' },
  { section: '辅机', text: '水泵不漏水' },
  { section: '辅机', text: '交接班记录已签字' },
];

function send(sheets, dryRun = false) {
  const book = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), name);
  }
  const file = XLSX.write(book, { type: 'buffer', bookType: 'xlsx' });
  return admin.call(importApi.checklists, { form: { file }, query: { dryRun } });
}

async function stored(q) {
  const { items } = await admin.call(checklistApi.list, { query: { q } });
  return Promise.all(items.map(({ id }) => admin.call(checklistApi.get, { params: { id } })));
}

test('each sheet of a workbook becomes a checklist, once, after a preview that stores nothing', async () => {
  const sheets = {
    锅炉: BOILER,
    空: [],
    气瓶间: [['检查项目', '检查标准'], ['存放'], ['', '1.气瓶直立固定'], ['', '2.空瓶与实瓶分开']],
    说明: [['请如实填写']],
  };
  const { preview, skipped } = await send(sheets, true);
  expect(preview).toMatchObject([
    { title: '锅炉房巡检表', detail: expect.stringContaining('蒸汽压力 (Number 0.6 ~ 0.8 MPa)') },
    { title: '气瓶间', detail: '[存放]\n1. 气瓶直立固定\n2. 空瓶与实瓶分开' },
  ]);
  expect(skipped).toEqual([
    { row: 9, reason: '锅炉: Repeats row 7.' },
    { row: 1, reason: expect.stringMatching(/^说明: No column is headed/) },
  ]);
  expect(await stored()).toEqual([]);

  expect((await send(sheets)).imported).toBe(2);
  expect(await stored('锅炉')).toMatchObject([{ points: POINTS }]);
  expect((await send(sheets)).imported).toBe(0);
  const changed = await send({ 锅炉: BOILER.slice(0, 6) });
  expect(changed.preview).toMatchObject([{ title: '锅炉房巡检表 (2)' }]);
});

test.each(['zh', 'en'])(
  'the %s template imports with every column understood',
  async (language) => {
    const title = `Blank ${language}`;
    const answer = await send({ [title]: TEMPLATES.checklists[language] });
    expect(answer).toMatchObject({ imported: 1, skipped: [], ignoredColumns: [] });
    expect((await stored(title))[0].points).toMatchObject([
      { kind: 'verdict', photoRequired: true },
      { kind: 'number', unit: '℃', max: 35 },
      { allowNotApplicable: true, options: [{ fails: false }, { fails: true }, { fails: true }] },
    ]);
  },
);

test('what cannot be a checklist is refused or skipped with its reason', async () => {
  await refused(send({ 名单: [['姓名', '手机号']] }), 400, 'header_missing');
  const long = [['检查内容'], ...Array.from({ length: 501 }, (_, at) => [`阀门 ${at}`])];
  const limits = [
    ['检查内容', '下限', '上限'],
    ['压力', '高', ''],
    ['温度', 9, 1],
  ];
  const { imported, skipped } = await send({ long, limits });
  expect(imported).toBe(0);
  expect(skipped.map(({ reason }) => reason)).toEqual([
    expect.stringContaining('has 501 points'),
    'limits: Minimum: “高” is not understood.',
    'limits: Maximum: This cannot be below the lower limit.',
  ]);
});

test('pasted cells read as the file does, and one column needs no header', async () => {
  const paste = (text) => admin.call(checklistApi.readPasted, { body: { text } });
  const quoted = (cell) => (String(cell).includes('\n') ? `"${cell}"` : cell);
  const cells = BOILER.map((row) => row.map(quoted).join('\t')).join('\r\n');
  expect(await paste(cells)).toMatchObject({ title: '锅炉房巡检表', points: POINTS });
  for (const text of ['1\tClean, dry, lit\n2\tFan; belt', '1. Clean, dry, lit\n\n2. Fan; belt']) {
    expect((await paste(text)).points).toMatchObject([
      { text: 'Clean, dry, lit' },
      { text: 'Fan; belt' },
    ]);
  }
  await refused(paste('Room\tDry\nRoom\tLit'), 400, 'header_missing');
});
