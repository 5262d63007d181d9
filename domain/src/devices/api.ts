import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, nothing, pageOf, pageQuery, requiredText, text } from '../common/fields';
import { withMessage } from '../common/validation';
import { versionRead } from '../common/version';
import { DEVICE_KINDS, MAX_TYPES, typeNamed } from './model';
import { threshold } from './thresholds';
import { device, keyedDevice, series } from './views';

const deviceParts = z.object({
  name: requiredText(100),
  areaId: id.nullish(),
  /** The name of an area, or else a place in words, whose alarms then go to the admins. */
  area: text(100).nullish(),
  /** Left out, it is a camera if it has an address, and otherwise a sensor. */
  kind: z.enum(DEVICE_KINDS).optional(),
  /** RTSP or HTTP MJPEG, with its user name and password. No answer ever holds it. */
  cameraUrl: text(1000).nullish(),
  thresholds: z.array(threshold).max(MAX_TYPES).optional(),
  /** After this long a reading is old, and the lack of one that has a threshold is a fault. */
  staleAfterMinutes: z.number().int().min(5).max(2880).optional(),
});

export const newDevice = deviceParts.refine(
  ({ areaId, area }) => Boolean(areaId || area),
  withMessage({ zh: '请选择区域或填写地点', en: 'Pick an area or type the place' }, ['area']),
);

const deviceChanges = deviceParts.partial().extend(versionRead);
export type DeviceChanges = z.output<typeof deviceChanges>;

const deviceFilter = z.object({
  q: text(100).optional(),
  /** Includes the departments beneath it. */
  departmentId: id.optional(),
  areaId: id.optional(),
  only: z.enum(['alarming', 'offline', 'retired']).optional(),
});
export type DeviceFilter = z.output<typeof deviceFilter>;

export const deviceApi = {
  register: endpoint({
    method: 'POST',
    path: '/devices',
    summary: 'Register a camera, a sensor or both, and get its key',
    access: 'device.manage',
    body: newDevice,
    response: keyedDevice,
    creates: true,
    secret: true,
  }),
  list: endpoint({
    method: 'GET',
    path: '/devices',
    summary: 'List devices: alarming, then offline or faulty, then the rest, each by area',
    access: 'records.read',
    query: pageQuery.extend(deviceFilter.shape),
    response: pageOf(device),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/devices/counts',
    summary: 'How many devices are in use, alarming and offline',
    access: 'records.read',
    response: z.object({ total: z.number(), alarming: z.number(), offline: z.number() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/devices/:id',
    summary: 'One device',
    access: 'records.read',
    response: device,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/devices/:id',
    summary: 'Change a device. Fields that are left out keep their values',
    access: 'device.manage',
    body: deviceChanges,
    response: device,
  }),
  replaceKey: endpoint({
    method: 'POST',
    path: '/devices/:id/key',
    summary: 'Issue a new key. The old one stops working at once',
    access: 'device.manage',
    body: nothing,
    response: keyedDevice,
    secret: true,
  }),
  retire: endpoint({
    method: 'POST',
    path: '/devices/:id/retire',
    summary: 'Take a device out of use for good. Its alarms are kept',
    access: 'device.manage',
    body: nothing,
    response: device,
  }),
  startMaintenance: endpoint({
    method: 'POST',
    path: '/devices/:id/maintenance',
    summary: 'Silence a device for up to a week. Its alarms are still recorded',
    access: 'records.read',
    body: z.object({ minutes: z.number().int().min(1).max(10_080), reason: requiredText(200) }),
    response: device,
  }),
  endMaintenance: endpoint({
    method: 'POST',
    path: '/devices/:id/maintenance/end',
    summary: 'End a maintenance window early',
    access: 'records.read',
    body: nothing,
    response: device,
  }),
  readings: endpoint({
    method: 'GET',
    path: '/devices/:id/readings',
    summary: 'The mean, lowest and highest readings of one type, in steps up to now',
    access: 'records.read',
    query: z.object({
      type: requiredText(40).overwrite(typeNamed),
      hours: z.coerce.number<number>().int().min(1).max(9600).default(1),
    }),
    response: series,
  }),
};
