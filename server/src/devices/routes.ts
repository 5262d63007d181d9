import { checkVersion } from '@safety/domain/common/version';
import { deviceApi } from '@safety/domain/devices/api';
import type { Device, KeyedDevice } from '@safety/domain/devices/views';
import type { FastifyRequest } from 'fastify';

import type { Services } from '../organisations/directories';
import type { Outcome } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { decide, respond, type Route } from '../platform/http/routes';
import { sharedAddress } from '../platform/http/shared-address';
import { newKey } from './keys';
import { countDevices, loadDevice, pageOfDevices } from './queries';
import { seriesOf } from './readings';
import {
  changeDevice,
  editDevice,
  endMaintenance,
  registerDevice,
  retireDevice,
  startMaintenance,
} from './registry';
import type { DeviceRow } from './tables';
import { deviceViewer, settingsVersion } from './views';

type Change = Outcome<DeviceRow> | Promise<Outcome<DeviceRow>>;

export function deviceRoutes(services: Services, mqttPort: () => number | null): Route[] {
  const { db } = services;

  async function view(caller: Caller, row: DeviceRow): Promise<Device> {
    return (await deviceViewer(services, caller, [row]))(row);
  }

  async function shown(caller: Caller, change: Change): Promise<Outcome<Device>> {
    const { writes, answer } = await change;
    return { writes, answer: await view(caller, answer) };
  }

  async function keyed(
    { caller, request }: { caller: Caller; request: FastifyRequest },
    change: (keyHash: string) => Change,
  ): Promise<Outcome<KeyedDevice>> {
    const { key, keyHash } = newKey();
    const { writes, answer } = await shown(caller, change(keyHash));
    const url = sharedAddress(services, request) ?? services.publicUrl();
    const port = mqttPort();
    const mqtt = port === null ? null : { host: new URL(url).hostname, port };
    return { writes, answer: { ...answer, key, feed: { url: `${url}/api`, mqtt } } };
  }

  return [
    decide(deviceApi.register, ({ caller, body, request }) =>
      keyed({ caller, request }, (keyHash) => registerDevice(services, caller, body, keyHash)),
    ),
    respond(deviceApi.list, async ({ caller, query }) => {
      const { items, next } = await pageOfDevices(db, caller, query);
      return { items: items.map(await deviceViewer(services, caller, items)), next };
    }),
    respond(deviceApi.counts, ({ caller }) => countDevices(db, caller)),
    respond(deviceApi.get, async ({ caller, params }) =>
      view(caller, await loadDevice(db, caller, params.id)),
    ),
    decide(deviceApi.edit, async ({ caller, params, body }) => {
      const device = await loadDevice(db, caller, params.id);
      checkVersion(body.version, settingsVersion(device));
      return shown(caller, editDevice(services, caller, device, body));
    }),
    decide(deviceApi.replaceKey, async ({ caller, params, request }) => {
      const device = await loadDevice(db, caller, params.id);
      return keyed({ caller, request }, (keyHash) =>
        changeDevice(caller, device, 'replace_key', { keyHash }),
      );
    }),
    decide(deviceApi.retire, async ({ caller, params }) =>
      shown(caller, retireDevice(db, caller, await loadDevice(db, caller, params.id))),
    ),
    decide(deviceApi.startMaintenance, async ({ caller, params, body }) =>
      shown(caller, startMaintenance(caller, await loadDevice(db, caller, params.id), body)),
    ),
    decide(deviceApi.endMaintenance, async ({ caller, params }) =>
      shown(caller, endMaintenance(caller, await loadDevice(db, caller, params.id))),
    ),
    respond(deviceApi.readings, async ({ caller, params, query, now }) => {
      const { id } = await loadDevice(db, caller, params.id);
      return seriesOf(db, id, query, now);
    }),
  ];
}
