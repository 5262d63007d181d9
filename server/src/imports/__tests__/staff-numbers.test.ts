import { accountApi } from '@safety/domain/accounts/api';
import { importApi } from '@safety/domain/imports/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { addPerson, createOrganisation, PASSWORD } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { raiseRevision, update } from '../../platform/db/writes';

let server, admin;
beforeAll(async () => {
  server = await startServer();
  admin = await createOrganisation(server);
});
afterAll(() => server.close());

const send = (lines, dryRun = true) =>
  admin.call(importApi.staff, { form: { file: Buffer.from(lines.join('\n')) }, query: { dryRun } });
const shown = async (...lines) =>
  (await send(lines)).preview.map(
    ({ title, detail }) => `${title} ${detail.replace(' · Worker', '')}`,
  );

test.each(['1591234007', '159123400011', '+86 159 1234 007', '3912340001', '12912340001'])(
  '%s is not taken for a phone number',
  async (phone) => {
    const body = { name: 'Typo', phone, roles: ['worker'] };
    await refused(admin.call(peopleApi.invite, { body }), 400, 'bad_phone');
    const { skipped } = await send(['姓名,手机号', `孙七,${phone}`]);
    expect(skipped).toEqual([{ row: 2, reason: expect.stringContaining('11 digits') }]);
  },
);

test.each([
  ['15912340001/15912340002', '+8615912340001'],
  ['15912340001 15912340002', '+8615912340001'],
  ['0571-88886666；15912340001', '+8615912340001'],
  ['159/1234/0001', '+8615912340001'],
  ['010-88886666', '+861088886666'],
  ['+852 5123 4567', '+85251234567'],
])('the cell %s is read as %s', async (cell, phone) => {
  expect(await shown('姓名,手机号', `孙七,${cell}`)).toEqual([`孙七 ${phone}`]);
});

test.each([
  ['姓名,电话（家属）,本人电话', '孙七,15912349999,15912340001'],
  [
    '姓名,手机号（必填）,姓名（紧急联系人）,手机号【紧急联系人】',
    '孙七,15912340001,孙母,15912349999',
  ],
  ['姓名,手机,紧急联系人,与本人关系,联系电话', '孙七,15912340001,孙母,母子,15912349999'],
  ['姓名,紧急联系人电话,手机号', '孙七,15912349999,15912340001'],
  ['Name,Phone (next of kin),Mobile', '孙七,15912349999,15912340001'],
])("only the worker's own number is read under %s", async (...lines) => {
  expect(await shown(...lines)).toEqual(['孙七 +8615912340001']);
});

test.each(['姓名,备注,联系电话（紧急联系人）', '姓名,紧急联系人,联系电话'])(
  '%s has no number of their own, and is refused',
  (header) => refused(send([header, '孙七,孙母,15912349999']), 400, 'header_missing'),
);

test('a padded name is closed up, and 车间 and 岗位 are read unless 部门 and 工种 are there', async () => {
  expect(await shown('姓名,手机,车间,岗位', '孙\u3000 七,15912340001,铸造车间,班长')).toEqual([
    '孙七 +8615912340001 · 铸造车间 · 班长',
  ]);
  expect(
    await send(['姓名,手机,车间,部门,岗位,工种', 'Sun Qi,15912340001,铸造车间,生产部,班长,钳工']),
  ).toMatchObject({
    preview: [{ title: 'Sun Qi', detail: '+8615912340001 · 生产部 · 钳工 · Worker' }],
    ignoredColumns: ['车间', '岗位'],
  });
});

test('someone stored with a mistyped number still signs in, is edited, and is not added twice', async () => {
  const { id, orgId } = await addPerson(server, admin, '周八', ['worker']);
  const phone = '+861591234008';
  await server.services.commit([
    update('users', { id }, { phone }),
    update('memberships', { orgId, userId: id }, { phone }),
    raiseRevision(orgId),
  ]);
  const body = { login: '1591234008', password: PASSWORD };
  await server.anonymous.call(accountApi.signIn, { body });
  await admin.call(peopleApi.update, { params: { id }, body: { phone, roles: ['leader'] } });
  expect(await send(['姓名,手机', '周八,15912340008'], false)).toMatchObject({
    imported: 0,
    skipped: [{ reason: expect.stringContaining('already listed') }],
  });
});
