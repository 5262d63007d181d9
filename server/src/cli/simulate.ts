import { z } from 'zod';

import { coreSettings, httpUrl, readSettings, SetupError } from '../platform/settings';
import { startCamera } from '../simulator/camera';
import { gasDetector, isAlarming, playSensor, report } from '../simulator/sensor';

const simulateOptions = z.object({
  key: z.string().optional(),
  server: httpUrl.transform((url) => url.replace(/\/+$/, '')).optional(),
  cameraPort: coreSettings.shape.PORT,
});

export async function simulate(options: Record<string, string | undefined>): Promise<void> {
  const { PUBLIC_URL, PORT } = readSettings(coreSettings, process.env);
  const { key, server, cameraPort } = readSettings(simulateOptions, options);
  const serverUrl = server ?? PUBLIC_URL ?? `http://127.0.0.1:${PORT}`;
  const detector = gasDetector(key ? Date.now() : Infinity);
  if (key) {
    await report({ serverUrl, key }, detector, Date.now()).catch((error: Error) => {
      throw new SetupError(`Cannot report to ${serverUrl}: ${error.message}`);
    });
  }
  const alarming = (): boolean => isAlarming(detector);
  const camera = await startCamera({ port: cameraPort, alarming }).catch((error: Error) => {
    throw new SetupError(`Cannot start the camera. Try another --camera-port. (${error.message})`);
  });
  console.log(`The camera's address is ${camera.url}`);
  console.log('To allow it: workplace-safety camera-networks ORG_ID --add 127.0.0.1');
  if (!key) return console.log('To play a sensor too, pass --key with the key of a device.');
  console.log(
    `The sensor is reporting to ${serverUrl}. It alarms in a few seconds, and then hourly.`,
  );
  await playSensor({ serverUrl, key }, detector, new AbortController().signal);
}
