import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { day, flag, id, pageOf, pageQuery, requiredText, text } from '../common/fields';
import { versioned, versionRead } from '../common/version';
import { openHazard } from '../hazards/views';
import { sortBy } from '../lists/model';
import { DATE_KINDS } from './dates';
import { EQUIPMENT_STATUSES } from './model';

export const equipmentType = requiredText(40);

export const equipmentFields = z.object({
  code: requiredText(40),
  type: equipmentType,
  model: text(100),
  areaId: id,
  /** Where it stands within its area. */
  place: text(100),
  /** With none, reminders go to the head of the area's department. */
  keeperId: id.nullable(),
  nextInspectionDate: day.nullable(),
  scrapDate: day.nullable(),
  status: z.enum(EQUIPMENT_STATUSES),
});
export type EquipmentFields = z.output<typeof equipmentFields>;

export const EQUIPMENT_DEFAULTS = {
  model: '',
  place: '',
  keeperId: null,
  nextInspectionDate: null,
  scrapDate: null,
  status: 'in_use',
} as const;

export const serviceFields = equipmentFields
  .pick({ nextInspectionDate: true, status: true })
  .extend({ note: text(500) });

const equipment = z.object({
  id,
  code: z.string(),
  type: z.string(),
  model: z.string(),
  areaId: id,
  area: z.string(),
  place: z.string(),
  departmentId: id.nullable(),
  departmentName: z.string().nullable(),
  keeperId: id.nullable(),
  keeperName: z.string().nullable(),
  nextInspectionDate: day.nullable(),
  scrapDate: day.nullable(),
  status: z.enum(EQUIPMENT_STATUSES),
  /** Its first date that is past or at most 30 days away, while it is in use. */
  due: z.object({ kind: z.enum(DATE_KINDS), day, overdue: z.boolean() }).nullable(),
  /** Whether the caller may record a service. */
  canService: z.boolean(),
  ...versioned,
});
export type Equipment = z.output<typeof equipment>;

export const equipmentFilter = z.object({
  /** Words in its code, type, model, area, place or keeper's name. */
  q: text(100).optional(),
  type: text(40).optional(),
  /** Includes the departments beneath it. */
  departmentId: id.optional(),
  areaId: id.optional(),
  keeperId: id.optional(),
  status: z.enum(EQUIPMENT_STATUSES).optional(),
  /** Only those with a date that is past or at most 30 days away. */
  due: flag.optional(),
});
export type EquipmentFilter = z.output<typeof equipmentFilter>;

export const equipmentListView = equipmentFilter.extend({
  sort: sortBy([
    'code',
    'type',
    'status',
    'model',
    'area',
    'place',
    'department',
    'keeper',
    'inspection',
    'scrap',
  ]),
});
export type EquipmentListView = z.output<typeof equipmentListView>;

export const equipmentApi = {
  list: endpoint({
    method: 'GET',
    path: '/equipment',
    summary:
      'List by code the equipment that the caller keeps, oversees or has in their department',
    access: 'member',
    query: equipmentListView.extend(pageQuery.shape),
    response: pageOf(equipment),
  }),
  types: endpoint({
    method: 'GET',
    path: '/equipment-types',
    summary: 'The types of equipment in the register',
    access: 'member',
    response: z.object({ items: z.array(z.string()) }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/equipment/:id',
    summary: 'One item with its open hazards, for any member who has scanned its label',
    access: 'member',
    response: equipment.extend({ openHazards: z.array(openHazard) }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/equipment',
    summary: 'Add an item to the register',
    access: 'template.manage',
    body: equipmentFields.partial().required({ code: true, type: true, areaId: true }),
    response: equipment,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/equipment/:id',
    summary: 'Edit an item, or scrap it',
    access: 'template.manage',
    body: equipmentFields.extend(versionRead).partial(),
    response: equipment,
  }),
  service: endpoint({
    method: 'POST',
    path: '/equipment/:id/service',
    summary: "Record an inspection or repair, as the item's keeper or someone who oversees it",
    access: 'member',
    body: serviceFields.extend(versionRead).partial(),
    response: equipment,
  }),
};
