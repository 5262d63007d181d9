import { z } from 'zod';

import { newPassword, tokens } from '../accounts/api';
import { ORGANISATION_TYPES } from '../accounts/roles';
import { endpoint } from '../common/endpoint';
import { id, pageOf, requiredText, text } from '../common/fields';
import { DEFAULT_TIME_ZONE, isTimeZone } from '../common/time';
import { withMessage } from '../common/validation';
import { versioned, versionRead } from '../common/version';

const name = requiredText(80);
const timeZone = requiredText(64).refine(
  isTimeZone,
  withMessage({ zh: '不是有效的时区', en: 'This is not a time zone' }),
);

const named = z.object({ id, name: z.string(), archived: z.boolean(), ...versioned });
const department = named.extend({
  parentId: id.nullable(),
  headUserId: id.nullable(),
  headName: z.string().nullable(),
});
const area = named.extend({ departmentId: id });
export type DepartmentView = z.output<typeof department>;
export type AreaView = z.output<typeof area>;
export type JobTypeView = z.output<typeof named>;

const profile = z.object({
  id,
  name: z.string(),
  type: z.enum(ORGANISATION_TYPES),
  timeZone: z.string(),
  categories: z.array(z.string()),
  ...versioned,
});

const structure = profile.extend({
  departments: z.array(department),
  areas: z.array(area),
  jobTypes: z.array(named),
});
export type OrganisationStructure = z.output<typeof structure>;

export const newOrganisation = z.object({
  name,
  type: z.enum(ORGANISATION_TYPES).default('enterprise'),
  timeZone: timeZone.default(DEFAULT_TIME_ZONE),
  adminName: requiredText(50),
  adminPhone: text(40).optional(),
  adminEmail: text(254).optional(),
});
export type NewOrganisation = z.output<typeof newOrganisation>;

const departmentFields = z.object({ name, parentId: id.nullish(), headUserId: id.nullish() });
const areaFields = z.object({ name, departmentId: id });
const archivable = { archived: z.boolean().optional(), ...versionRead };

export const organisationApi = {
  setupStatus: endpoint({
    method: 'GET',
    path: '/setup',
    summary: 'Whether this installation still waits for its first organisation',
    access: 'public',
    response: z.object({ needed: z.boolean() }),
  }),
  setUp: endpoint({
    method: 'POST',
    path: '/setup',
    summary: 'Create the first organisation and the operator, with the token printed at start',
    access: 'public',
    body: newOrganisation.extend({ token: requiredText(200), password: newPassword }),
    response: tokens,
    creates: true,
    secret: true,
  }),
  structure: endpoint({
    method: 'GET',
    path: '/organisation',
    summary: 'The organisation with its departments, areas, job types and categories',
    access: 'member',
    response: structure,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/organisation',
    summary: 'Change its name, time zone or hazard categories',
    access: 'organisation.manage',
    body: z
      .object({ name, timeZone, categories: z.array(requiredText(40)).min(1).max(100) })
      .partial()
      .extend(versionRead),
    response: profile,
  }),
  departments: endpoint({
    method: 'GET',
    path: '/departments',
    summary: 'List departments',
    access: 'member',
    response: pageOf(department),
  }),
  createDepartment: endpoint({
    method: 'POST',
    path: '/departments',
    summary: 'Create a department, with one area of its own name',
    access: 'organisation.manage',
    body: departmentFields,
    response: department,
    creates: true,
  }),
  updateDepartment: endpoint({
    method: 'PATCH',
    path: '/departments/:id',
    summary: 'Rename, move or archive a department, or name its head',
    access: 'organisation.manage',
    body: departmentFields.partial().extend(archivable),
    response: department,
  }),
  areas: endpoint({
    method: 'GET',
    path: '/areas',
    summary: 'List areas',
    access: 'member',
    response: pageOf(area),
  }),
  createArea: endpoint({
    method: 'POST',
    path: '/areas',
    summary: 'Create an area',
    access: 'organisation.manage',
    body: areaFields,
    response: area,
    creates: true,
  }),
  updateArea: endpoint({
    method: 'PATCH',
    path: '/areas/:id',
    summary: 'Rename, move or archive an area',
    access: 'organisation.manage',
    body: areaFields.partial().extend(archivable),
    response: area,
  }),
  createJobType: endpoint({
    method: 'POST',
    path: '/job-types',
    summary: 'Create a job type',
    access: 'organisation.manage',
    body: z.object({ name }),
    response: named,
    creates: true,
  }),
  updateJobType: endpoint({
    method: 'PATCH',
    path: '/job-types/:id',
    summary: 'Rename or archive a job type',
    access: 'organisation.manage',
    body: z.object({ name: name.optional(), ...archivable }),
    response: named,
  }),
};
