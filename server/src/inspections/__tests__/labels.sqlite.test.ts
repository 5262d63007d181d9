import { execFileSync } from 'node:child_process';

import { labelApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { expect, onTestFinished, test } from 'vitest';

import { programOrSkip } from '../../../../testing/programs';
import { refused } from '../../__tests__/support/expectations';
import { createOrganisation } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

test('the sheet has a label for each area in use, six a page, with its name as typed', async (context) => {
  const pdftotext = programOrSkip('pdftotext', context);
  const server = await startServer();
  onTestFinished(() => server.close());
  const admin = await createOrganisation(server);
  await refused(admin.call(labelApi.sheet), 400, 'label_count');

  const department = await admin.call(organisationApi.createDepartment, { body: { name: 'Yard' } });
  const add = (name) =>
    admin.call(organisationApi.createArea, { body: { name, departmentId: department.id } });
  const names = ['<b>100% (A)\\', '配电室', 'Dock 1', 'Dock 2', 'Dock 3', 'Dock 4'];
  const [first] = await Promise.all(names.map(add));
  const { id } = await add('Pulled down');
  await admin.call(organisationApi.updateArea, { params: { id }, body: { archived: true } });

  async function pages(query) {
    const input = Buffer.from(await (await admin.send(labelApi.sheet, { query })).arrayBuffer());
    return execFileSync(pdftotext, ['-', '-'], { input, encoding: 'utf8' })
      .split('\f')
      .slice(0, -1);
  }
  const all = await pages({});
  expect(all.map((page) => page.match(/Scan to inspect/g).length)).toEqual([6, 1]);
  for (const name of names) expect(all.join()).toContain(name);
  expect((await pages({ areaId: first.id })).join().match(/Scan to inspect/g)).toHaveLength(1);
});
