import { utils, write } from '@e965/xlsx';
import { equipmentApi } from '@safety/domain/equipment/api';
import { importApi, importTemplateApi } from '@safety/domain/imports/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, plant;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  plant = await createPlant(server);
});

const send = (file, dryRun = false) =>
  plant.officer.call(importApi.equipment, { form: { file: Buffer.from(file) }, query: { dryRun } });
const register = async () => (await plant.officer.call(equipmentApi.list)).items;

test("a plant's own register is previewed, imported once, and says why a row is left out", async () => {
  const csv = [
    '灭火器台账',
    '序号,器材编号,名称,规格型号,使用部门,存放位置,责任人,下次检验日期,有效期至,状态',
    '1,MHQ-1,灭火器,MFZ/ABC4,Workshop,东门,Wen Worker,2027年6月5日,2031.6,完好',
    '2,MHQ-2,灭火器,,Workshop,,无,2027/6/5,/,送检',
    '3,mhq-1,灭火器,,Workshop,,,,,',
    '4,MHQ-4,灭火器,,Nowhere,,,,,',
    '5,MHQ-5,灭火器,,Workshop,,Nobody,,,',
    '6,MHQ-6,灭火器,,Workshop,,,3/4/2027,,',
    '7,MHQ-7,灭火器,,Workshop,,,2027-02-30,,',
  ].join('\n');
  expect((await send(csv, true)).imported).toBe(2);
  expect(await register()).toEqual([]);

  const { skipped } = await send(csv);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '5 Repeats the code of row 3.',
    expect.stringContaining('6 No area is called “Nowhere”'),
    expect.stringContaining('7 Keeper: nobody has this name'),
    expect.stringContaining('8 Next inspection: write a date'),
    expect.stringContaining('9 Next inspection: write a date'),
  ]);
  expect(await register()).toMatchObject([
    {
      ...{ code: 'MHQ-1', type: '灭火器', model: 'MFZ/ABC4', area: 'Workshop', place: '东门' },
      ...{ keeperName: 'Wen Worker', nextInspectionDate: '2027-06-05', scrapDate: '2031-06-01' },
    },
    { keeperId: null, nextInspectionDate: '2027-06-05', scrapDate: null, status: 'out_of_service' },
  ]);
  expect((await send(csv)).imported).toBe(0);
});

test("a workbook's date cells are read as the day that they hold, however they are shown", async () => {
  const rows = ['m/d/yy', 'd/m/yyyy', 'yyyy"年"m"月"', 'General'].map((z, at) => [
    ...[`FE-${at}`, 'Extinguisher', 'Workshop'],
    { t: 'n', v: 46_480, z },
  ]);
  const sheet = utils.aoa_to_sheet([['Code', 'Type', 'Area', 'Scrap date'], ...rows]);
  await send(write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx' }));
  expect((await register()).map(({ scrapDate }) => scrapDate)).toEqual(Array(4).fill('2027-04-03'));
});

test("a date with its year last is read in the order that the file's other dates show", async () => {
  const dates = ['25/12/2027', '3/4/2027', '"Mar 5, 2027"', '5 March 2027'];
  const rows = dates.map((date, at) => `FE-${at},Extinguisher,Workshop,${date}`);
  await send(['Code,Type,Area,Scrap date', ...rows].join('\n'));
  expect((await register()).map(({ scrapDate }) => scrapDate)).toEqual([
    '2027-12-25',
    '2027-04-03',
    '2027-03-05',
    '2027-03-05',
  ]);
});

test('the template imports once its area exists', async () => {
  const body = { name: 'Line 1', departmentId: plant.workshop.id };
  await plant.admin.call(organisationApi.createArea, { body });
  const template = await (await plant.officer.send(importTemplateApi.equipment)).arrayBuffer();
  expect(await send(template)).toMatchObject({ imported: 1, skipped: [], ignoredColumns: [] });
});
