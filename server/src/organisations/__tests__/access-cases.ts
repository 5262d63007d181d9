import { organisationApi as api } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { type AccessCase, HEADS, MEMBERS, OVERSEERS, unique } from '../../__tests__/support/access';
import { nextPhone } from '../../__tests__/support/plant';

const byAdmin = (endpoint, request): AccessCase => ({ endpoint, allowed: ['admin'], request });
const named = (fields = {}) => ({ body: { name: unique('Name'), ...fields } });
const renaming =
  (create, fields = () => ({})) =>
  async ({ plant }) => {
    const { id } = await plant.admin.call(create, named(fields(plant)));
    return { params: { id }, ...named() };
  };
const inWorkshop = (plant) => ({ departmentId: plant.workshop.id });
const bystander = ({ plant }) => ({ params: { id: plant.bystander.id }, ...named() });

export const cases: AccessCase[] = [
  { endpoint: api.setupStatus, open: 'It tells only whether set-up is done' },
  { endpoint: api.setUp, open: 'The token printed at start, once' },
  { endpoint: api.structure, allowed: MEMBERS },
  { endpoint: api.departments, allowed: MEMBERS },
  { endpoint: api.areas, allowed: MEMBERS },
  byAdmin(api.update, () => named()),
  byAdmin(api.createDepartment, ({ plant }) => named({ parentId: plant.workshop.id })),
  byAdmin(api.updateDepartment, renaming(api.createDepartment)),
  byAdmin(api.createArea, ({ plant }) => named(inWorkshop(plant))),
  byAdmin(api.updateArea, renaming(api.createArea, inWorkshop)),
  byAdmin(api.createJobType, () => named()),
  byAdmin(api.updateJobType, renaming(api.createJobType)),
  { endpoint: peopleApi.list, allowed: [...OVERSEERS, ...HEADS] },
  {
    endpoint: peopleApi.get,
    allowed: [...OVERSEERS, ...HEADS],
    request: ({ plant }) => ({ params: { id: plant.worker.id } }),
  },
  byAdmin(peopleApi.invite, ({ plant }) =>
    named({ phone: nextPhone(), roles: ['worker'], ...inWorkshop(plant) }),
  ),
  byAdmin(peopleApi.update, bystander),
  byAdmin(peopleApi.issueCode, bystander),
  byAdmin(peopleApi.signOut, async ({ plant }) => ({
    params: { id: (await plant.add(unique('Name'), ['worker'])).id },
  })),
];
