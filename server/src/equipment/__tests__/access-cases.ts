import { equipmentApi } from '@safety/domain/equipment/api';
import { itemChecksApi } from '@safety/domain/equipment/checks';

import { type AccessCase, MEMBERS, OVERSEERS } from '../../__tests__/support/access';
import { addItem, itemBody } from './support';

const MANAGERS = ['admin', 'officer'];

const onItem =
  (body?) =>
  async ({ plant }) => ({ params: { id: (await addItem(plant)).id }, body });

export const cases: AccessCase[] = [
  { endpoint: equipmentApi.list, allowed: MEMBERS },
  { endpoint: equipmentApi.types, allowed: MEMBERS },
  { endpoint: itemChecksApi.list, allowed: MEMBERS, request: onItem() },
  { endpoint: equipmentApi.get, allowed: MEMBERS, request: onItem() },
  {
    endpoint: equipmentApi.create,
    allowed: MANAGERS,
    request: ({ plant }) => ({ body: itemBody(plant) }),
  },
  { endpoint: equipmentApi.update, allowed: MANAGERS, request: onItem({ model: 'ABC 4 kg' }) },
  {
    endpoint: equipmentApi.service,
    allowed: [...OVERSEERS, 'head', 'worker'],
    request: onItem({ nextInspectionDate: '2031-01-01' }),
  },
];
