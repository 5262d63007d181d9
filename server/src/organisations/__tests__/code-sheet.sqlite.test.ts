import { execFileSync } from 'node:child_process';

import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { expect, onTestFinished, test } from 'vitest';

import { programOrSkip } from '../../../../testing/programs';
import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, nextPhone, redeem } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

test('the sheet gives a working code to each person who has not joined, and voids their last', async (context) => {
  const pdftotext = programOrSkip('pdftotext', context);
  const server = await startServer();
  onTestFinished(() => server.close());
  const admin = await createOrganisation(server);
  const print = async (body = {}) => {
    const input = Buffer.from((await admin.call(peopleApi.codeSheet, { body })).pdf, 'base64');
    const text = execFileSync(pdftotext, ['-', '-'], { input }).toString();
    return { text, codes: text.match(/^\w{4}-\w{4}$/gm) ?? [] };
  };
  await refused(print(), 409, 'nobody_invited');

  const yard = await admin.call(organisationApi.createDepartment, { body: { name: 'Yard' } });
  const invite = (name, departmentId?) =>
    admin.call(peopleApi.invite, {
      body: { name, phone: nextPhone(), roles: ['worker'], departmentId },
    });
  const odd = await invite('<b>100% (张三)\\', yard.id);
  const elsewhere = await invite('Elsewhere');
  const { text, codes } = await print({ departmentId: yard.id });
  expect(text).toContain(odd.name);
  expect(codes).toHaveLength(1);
  await refused(redeem(server, odd.inviteCode, odd.phone), 400, 'bad_invite_code');
  expect((await redeem(server, codes[0], odd.phone)).id).toBe(odd.id);
  await redeem(server, elsewhere.inviteCode, elsewhere.phone);

  for (let count = 0; count < 9; count++) await invite(`Person ${count}`);
  const all = await print();
  expect(new Set(all.codes).size).toBe(9);
  expect(all.text.match(/\f/g)).toHaveLength(2);
});
