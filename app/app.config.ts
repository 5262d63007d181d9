import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';
import palette from './src/lib/theme/palette.json';

const parsed = z
  .object({
    APP_ENV: z.enum(['development', 'staging', 'production']).default('production'),
    APP_ID: z
      .string()
      .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'Use a reverse domain, like com.example.safety')
      .default('app.workplacesafety'),
    APP_SERVER_URL: z.url({ protocol: /^https?$/ }).optional(),
    APP_CA_FILE: z.string().optional(),
    APP_MAPBOX_TOKEN: z.string().startsWith('pk.', 'Use a public token (pk.…)').optional(),
  })
  .refine((env) => env.APP_ENV === 'development' || !env.APP_SERVER_URL?.startsWith('http:'), {
    path: ['APP_SERVER_URL'],
    message: 'Only a development build may use plain HTTP',
  })
  .safeParse(process.env);
if (!parsed.success) throw new Error(`Check the app's settings:\n${z.prettifyError(parsed.error)}`);

const { APP_ENV, APP_ID, APP_SERVER_URL, APP_CA_FILE, APP_MAPBOX_TOKEN } = parsed.data;
const released = APP_ENV === 'production';
const inDevelopment = APP_ENV === 'development';
const id = released ? APP_ID : `${APP_ID}.${APP_ENV}`;
const suffix = released ? '' : ` (${APP_ENV})`;

const REASONS = {
  camera: {
    zh: '用于拍摄隐患和整改的照片、视频，以及扫描二维码。',
    en: 'The camera photographs hazards and their rectification, and scans QR codes.',
  },
  microphone: {
    zh: '用于在拍摄隐患视频时录制现场声音。',
    en: 'The microphone records sound in a video of a hazard.',
  },
  location: {
    zh: '用于在照片和视频的水印中记录拍摄位置。',
    en: 'Your position is written into the watermark of each photo and video.',
  },
  network: {
    zh: '用于连接部署在本单位内网的服务器。',
    en: "The app connects to your organisation's server on its own network.",
  },
};

function locale(language: 'zh' | 'en', name: string): object {
  return {
    android: { app_name: name + suffix },
    ios: {
      CFBundleDisplayName: name + suffix,
      NSCameraUsageDescription: REASONS.camera[language],
      NSMicrophoneUsageDescription: REASONS.microphone[language],
      NSLocationWhenInUseUsageDescription: REASONS.location[language],
      NSLocalNetworkUsageDescription: REASONS.network[language],
    },
  };
}

const config: ExpoConfig = {
  name: `Workplace Safety${suffix}`,
  slug: 'workplace-safety',
  scheme: 'workplace-safety',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { 'zh-Hans': locale('zh', '安全巡检'), en: locale('en', 'Workplace Safety') },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: REASONS.network.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: inDevelopment },
    },
  },
  android: {
    package: id,
    // Queued evidence and cached records must not be copied to a cloud backup.
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: palette['primary-pressed'].light,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['zh-Hans', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      { cameraPermission: REASONS.camera.en, microphonePermission: REASONS.microphone.en },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 200,
        backgroundColor: palette['primary-pressed'].light,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: inDevelopment,
          // Notifee ships its core library inside the package. The path starts at android/app.
          extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    ['./plugins/with-own-authority.js', { file: APP_CA_FILE, plainHttp: inDevelopment }],
    ['expo-dev-client', { addGeneratedScheme: inDevelopment }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
  extra: {
    serverUrl: APP_SERVER_URL?.replace(/\/+$/, ''),
    mapboxToken: APP_MAPBOX_TOKEN,
    httpsOnly: !inDevelopment,
  },
};

export default config;
