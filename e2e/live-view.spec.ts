import type { Page } from '@playwright/test';
import { MINUTE } from '@safety/domain/common/time';

import { addDevice } from '../server/src/devices/__tests__/support';
import { allowLoopback } from '../server/src/devices/video/__tests__/support';
import { startCamera } from '../server/src/simulator/camera';
import { programOrSkip } from '../testing/programs';
import { CLOCK_BITS, readClock, startRtspCamera } from '../testing/rtsp-camera';
import { switchLanguage } from './support/app-storage';
import { expect, test as base } from './support/fixtures';
import { showScreen } from './support/screens';
import { actLikeWeChat } from './support/wechat';

const test = base.extend({
  /** Registers a camera that the test has started, and stops it afterwards. */
  install: async ({ server, plant }, provide) => {
    const cameras = [];
    await allowLoopback(server, plant);
    await provide(async (camera) => {
      cameras.push(camera);
      const device = await addDevice(server, plant, { name: 'Pump room', cameraUrl: camera.url });
      await server.sweep();
      return device;
    });
    await Promise.all(cameras.map((camera) => camera.stop()));
  },
});

const expectLive = (page: Page) => expect(page.getByTestId('live-badge')).toHaveText(/LIVE|直播/);

/** The clock that the camera draws must move on by a second, as seen in the player's pixels. */
async function expectAdvancingFrames(page: Page) {
  await expectLive(page);
  const clock = () => page.evaluate(readClock, CLOCK_BITS);
  await expect.poll(clock).not.toBeNull();
  await expect.poll(clock).toBeGreaterThan((await clock()) + 1000);
}

test('an H.264 camera plays, and comes back after its server restarts', async ({
  open,
  plant,
  install,
}) => {
  const camera = await startRtspCamera(programOrSkip('mediamtx', test));
  const page = await open(plant.head, `/live/${(await install(camera)).id}`);
  await expectAdvancingFrames(page);

  await camera.stop();
  await expect(page.getByTestId('live-failed')).toContainText('cannot be reached');
  await showScreen(page, 'live-failed');
  await camera.start();
  await expectAdvancingFrames(page);
});

test('an H.265 camera plays through hls.js, and natively where that cannot run', async ({
  open,
  plant,
  install,
}) => {
  const camera = await startRtspCamera(programOrSkip('mediamtx', test), { codec: 'h265' });
  const page = await open(plant.head, `/live/${(await install(camera)).id}`);
  await expectAdvancingFrames(page);
  await expect(page.locator('video')).toHaveAttribute('src', /^blob:/);

  await page.addInitScript(() => Object.assign(window, { MediaSource: undefined }));
  await page.reload();
  await expectAdvancingFrames(page);
  await expect(page.locator('video')).toHaveAttribute('src', /live\.m3u8$/);
});

test('a live view that the browser will not start plays after a tap', async ({
  open,
  plant,
  install,
}) => {
  const { id } = await install(await startCamera());
  const page = await open(plant.head, '/devices');
  await actLikeWeChat(page, `/live/${id}`);
  await expect(page.getByTestId('start-picture')).toBeVisible();
  await expect(page.getByTestId('live-badge')).toBeHidden();
  await showScreen(page, 'live-refused');
  await page.getByTestId('start-picture').click();
  await expectLive(page);
});

test('an admin tests a camera, opens it from the list, and reads its history', async ({
  open,
  plant,
  install,
}) => {
  const camera = await startCamera();
  const { id } = await install(camera);
  const page = await open(plant.admin, '/devices');
  await page.route(`**/api/devices/${id}`, () => undefined);
  await page.getByTestId('device-card').click();
  await expect(page.getByTestId('live-view').getByTestId('camera-still')).toBeVisible();
  await page.unroute(`**/api/devices/${id}`);
  await page.getByTestId('history-link').click();
  await expect(page).toHaveURL(new RegExp(`/audit\\?entityId=${id}`));

  await page.goto(`/devices/${id}/edit`);
  await page.getByTestId('test-camera').click();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeVisible();
  await showScreen(page, 'camera-test');
  await page.getByTestId('field-camera-url').fill(`${camera.url}x`);
  await expect(page.getByTestId('camera-verdict')).toBeHidden();
  await page.getByTestId('test-camera').click();
  await expect(page.getByTestId('camera-verdict')).toContainText('path');
});

test('the player says why there is no picture', async ({
  open,
  server,
  plant,
  install,
  passTime,
}) => {
  const camera = await startCamera();
  const { id, view } = await install(camera);
  const page = await open(plant.head, '/hazards');
  const held = [];
  await page.route('**/watch', (route) => held.push(route));
  await page.goto(`/devices/${id}`);

  await test.step('the latest still stands in while it starts', async () => {
    await expect(page.getByTestId('live-connecting')).toBeVisible();
    await expect(page.getByAltText('Latest picture from Pump room')).toBeVisible();
    await showScreen(page, 'live-connecting');
    await page.unroute('**/watch');
    await expectLive(page);
    await showScreen(page, 'live-playing');
  });

  await test.step('full screen', async () => {
    await page.getByRole('button', { name: 'Full screen' }).click();
    await expect(page.getByTestId('live-full').getByTestId('live-badge')).toHaveText('LIVE');
    await expect(page.locator('video')).toHaveCount(1);
    await page.getByRole('button', { name: 'Leave full screen' }).click();
    await expect(page.getByTestId('live-view').getByTestId('live-badge')).toHaveText('LIVE');
  });

  await test.step('a stall, then no network', async () => {
    await page.route('**/*.m4s', (route) => held.push(route));
    await expect(page.getByTestId('live-badge')).toHaveText('Picture stalled');
    await page.context().setOffline(true);
    await expect(page.getByTestId('live-needs-connection')).toBeVisible();
    await page.unroute('**/*.m4s');
    await page.context().setOffline(false);
    await expectLive(page);
  });

  await test.step('a dead camera', async () => {
    await camera.stop();
    await expect(page.getByTestId('live-retry')).toBeVisible();
    await switchLanguage(page, 'zh');
    await expect(page.getByTestId('live-failed')).toContainText('无法连接摄像头');
    await showScreen(page, 'live-failed-zh');
    await passTime(6 * MINUTE);
    await server.sweep();
    await switchLanguage(page, 'en');
    const minute = (await view()).lastSeen.slice(14, 16);
    await expect(page.getByTestId('live-offline')).toContainText(
      `Device offline, last seen 2027-03-10 09:${minute}`,
    );
    await showScreen(page, 'live-offline');
  });
});
