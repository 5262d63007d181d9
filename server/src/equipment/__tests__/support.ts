import { equipmentApi } from '@safety/domain/equipment/api';

import { unique } from '../../__tests__/support/access';

/** An extinguisher in the workshop's area, kept by `worker`. */
export const itemBody = (plant, more = {}) => ({
  code: unique('FE'),
  type: 'Extinguisher',
  areaId: plant.area.id,
  keeperId: plant.worker.id,
  ...more,
});

export const addItem = (plant, more = {}) =>
  plant.officer.call(equipmentApi.create, { body: itemBody(plant, more) });

export const editItem = (plant, { id }, body) =>
  plant.officer.call(equipmentApi.update, { params: { id }, body });
