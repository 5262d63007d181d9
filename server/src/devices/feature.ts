import { z } from 'zod';

import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { readSettings } from '../platform/settings';
import { alarmRoutes } from './alarms/routes';
import { startTime } from './alarms/watch';
import { feedRoutes } from './feed/http';
import { createIntake } from './feed/intake';
import type { Broker } from './feed/mqtt';
import { resetDeviceTimes } from './future-times';
import { readingsThinner } from './readings';
import { deviceRoutes } from './routes';
import { staleReadingWatch } from './stale-readings';

const mqttSettings = z.object({
  MQTT_PORT: z.coerce.number().int().min(0).max(65535).optional(),
  MQTT_HOST: z.string().optional(),
});

export function devicesFeature(services: Services): Feature {
  const { MQTT_PORT, MQTT_HOST = services.settings.HOST } = readSettings(
    mqttSettings,
    services.env,
  );
  const intake = createIntake(services);
  let broker: Broker | undefined;
  return {
    routes: [
      ...deviceRoutes(services, () => broker?.port ?? null),
      ...feedRoutes(services, intake),
      ...alarmRoutes(services),
    ],
    workers: [staleReadingWatch(services, startTime(services)), readingsThinner(services.db)],
    resetFutureTimes: (now) => resetDeviceTimes(services, now),
    async start() {
      if (MQTT_PORT === undefined) return;
      const { startBroker } = await import('./feed/mqtt');
      broker = await startBroker(services, intake, { host: MQTT_HOST, port: MQTT_PORT });
    },
    async stop() {
      await broker?.close();
      await intake.idle();
    },
  };
}
