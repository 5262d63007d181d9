import { accountApi } from '@safety/domain/accounts/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { newOrganisation, organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { apiClient } from '../../client/api-client';
import { foundOrganisation } from '../../organisations/founding';
import { photoBytes, signatureBytes } from './media';
import type { TestServer } from './server';

export const PASSWORD = 'correct horse';

let phones = 0;
export const nextPhone = () => `138${String(++phones).padStart(8, '0')}`;

/** A signed-in API client that also knows who it is and can make evidence. */
export async function signedIn(server: TestServer, tokens, phone: string) {
  const client = apiClient(server.url, tokens);
  const { id, name, memberships } = await client.call(accountApi.me);
  const takenAt = () => new Date(server.clock.now()).toISOString();
  return Object.assign(client, {
    id,
    name,
    phone,
    password: PASSWORD,
    orgId: memberships[0].orgId,
    /** Uploads a new photo and returns its key. */
    photo: async (fields = {}) =>
      client.upload('photo', await photoBytes(), {
        takenAt: takenAt(),
        watermarkText: name,
        ...fields,
      }),
    signature: async () =>
      client.upload('signature', await signatureBytes(), { takenAt: takenAt() }),
  });
}

export type TestPerson = Awaited<ReturnType<typeof signedIn>>;

export async function redeem(server: TestServer, code: string, phone: string) {
  const body = { code, password: PASSWORD };
  return signedIn(server, await server.anonymous.call(accountApi.redeemInvite, { body }), phone);
}

/** An organisation with only its admin, who is returned. The first one's admin is the operator. */
export async function createOrganisation(server: TestServer, fields = {}) {
  const phone = nextPhone();
  const body = { name: 'Riverside Works', adminName: 'Ada Admin', adminPhone: phone, ...fields };
  const link = await server.setupLink();
  if (link) {
    const token = new URL(link).searchParams.get('token');
    const setup = { body: { ...body, token, password: PASSWORD } };
    return signedIn(server, await server.anonymous.call(organisationApi.setUp, setup), phone);
  }
  const founder = { userId: null, name: null, now: server.clock.now() };
  const founding = await foundOrganisation(server.services, newOrganisation.parse(body), founder);
  return redeem(server, (await server.services.commit(founding)).inviteCode, phone);
}

export async function addPerson(
  server: TestServer,
  admin: TestPerson,
  name: string,
  roles,
  fields = {},
) {
  const body = { name, phone: nextPhone(), roles, ...fields };
  const { inviteCode } = await admin.call(peopleApi.invite, { body });
  return redeem(server, inviteCode, body.phone);
}

const STEPS = ['reported', 'assigned', 'rectifying', 'awaiting_acceptance', 'closed'];

/**
 * The standing organisation. `head` (a worker by role) heads the workshop, where `worker` works
 * and hazards are reported. `rectifier` and `bystander` work in the warehouse, under `otherHead`.
 */
export async function createPlant(server: TestServer, fields = {}) {
  const admin = await createOrganisation(server, fields);
  const department = (name: string) =>
    admin.call(organisationApi.createDepartment, { body: { name } });
  const [workshop, warehouse] = [await department('Workshop'), await department('Warehouse')];
  const add = (name: string, roles, more = {}) => addPerson(server, admin, name, roles, more);
  const [leader, officer, head, worker, otherHead, rectifier, bystander, author] =
    await Promise.all([
      add('Lee Leader', ['leader']),
      add('Olive Officer', ['safety_officer']),
      add('Hugh Head', ['worker'], { departmentId: workshop.id }),
      add('Wen Worker', ['worker'], { departmentId: workshop.id }),
      add('Otto Keeper', ['worker'], { departmentId: warehouse.id }),
      add('Ray Rectifier', ['worker'], { departmentId: warehouse.id }),
      add('Bo Bystander', ['worker'], { departmentId: warehouse.id }),
      add('Quinn Author', ['question_author']),
    ]);
  for (const [{ id }, person] of [
    [workshop, head],
    [warehouse, otherHead],
  ]) {
    await admin.call(organisationApi.updateDepartment, {
      params: { id },
      body: { headUserId: person.id },
    });
  }
  const { areas } = await admin.call(organisationApi.structure);
  const area = areas.find(({ departmentId }) => departmentId === workshop.id);
  const people = { admin, leader, officer, head, worker, otherHead, rectifier, bystander, author };
  return plantOf(server, people, { workshop, warehouse, area });
}

/** The standing organisation, from people who are signed in to it. */
export function plantOf<People extends Record<string, TestPerson>>(
  server: TestServer,
  people: People,
  { workshop, warehouse, area },
) {
  const { admin, officer, worker, rectifier } = people;

  /** The body of a report in the workshop, with a fresh photo. */
  const reportBody = async (by = worker, more = {}) => ({
    title: 'Blocked fire exit',
    description: 'Pallets are stacked against the door',
    level: 'general' as const,
    category: 'fire',
    areaId: area.id,
    media: [await by.photo()],
    ...more,
  });

  /** Reported by `worker`, assigned by `officer` to `rectifier`, and so on up to `state`. */
  async function hazard(state = 'reported', more = {}) {
    let current = await worker.call(hazardApi.report, { body: await reportBody(worker, more) });
    const params = { id: current.id };
    const moves = [
      () => officer.call(hazardApi.assign, { params, body: { assigneeId: rectifier.id } }),
      () => rectifier.call(hazardApi.start, { params, body: {} }),
      async () => {
        const body = { note: 'Pallets moved', costYuan: 120.5, media: [await rectifier.photo()] };
        return rectifier.call(hazardApi.rectify, { params, body });
      },
      async () =>
        officer.call(hazardApi.accept, {
          params,
          body: { signatureKey: await officer.signature() },
        }),
    ];
    for (const move of moves.slice(0, STEPS.indexOf(state))) current = await move();
    return current;
  }

  return {
    ...people,
    people,
    orgId: admin.orgId,
    workshop,
    warehouse,
    area,
    add: (name: string, roles, more = {}) => addPerson(server, admin, name, roles, more),
    reportBody,
    hazard,
  };
}

export type Plant = Awaited<ReturnType<typeof createPlant>>;
