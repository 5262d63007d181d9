import { defineConfig } from '@playwright/test';

import { PHONE } from './e2e/support/viewports';
import { requireProgram } from './scripts/lib/programs.js';

const UNWANTED_FEATURES = [
  // Each window would load the address bar's own pages, which takes a second.
  ...[
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'PreloadTopChromeWebUI',
  ],
  // Chromium reads one such list, so this repeats those of Playwright's that tests rely on.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'HttpsUpgrades'],
  ...[
    'PaintHolding',
    'Translate',
    'MediaRouter',
    'OptimizationHints',
    'NetworkTimeServiceQuerying',
  ],
  ...['AimEnabled', 'LensOverlay', 'GlobalMediaControls', 'ThirdPartyStoragePartitioning'],
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: process.env.CI === 'true',
  workers: Number(process.env.E2E_WORKERS ?? 2),
  reporter: 'list',
  // A busy two-core machine must not turn a slow test into a failing one.
  timeout: 300_000,
  expect: { timeout: 40_000 },
  use: {
    actionTimeout: 40_000,
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    permissions: [
      'camera',
      'microphone',
      'geolocation',
      'notifications',
      'clipboard-read',
      'clipboard-write',
    ],
    geolocation: { latitude: 31.2304, longitude: 121.4737, accuracy: 8 },
    // It would copy the bundle in every test, and hide requests from page.route.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireProgram('chromium'),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        // With no graphics card, emulating one costs more than drawing without.
        '--disable-gpu',
        '--disable-quic',
        `--disable-features=${UNWANTED_FEATURES.join()}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
