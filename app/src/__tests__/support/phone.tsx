import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { queryClient } from '@/stores/query-cache';
import { beginSession, setServer, signOut } from '@/stores/session';

// Jest has no XMLHttpRequest, so requests leave through Axios's build for Node.
jest.mock('axios', () => require('../../../../node_modules/axios/dist/node/axios.cjs'));

// Drawing is tested on CanvasKit, beside the watermark. Here Skia only has to load.
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `workplace-safety://${path}`,
}));

// On a cold cache, a wait also covers compiling the screens that it is the first to reach.
configure({ asyncUtilTimeout: 120_000 });

// The timers that sweep the cache would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

/** Starts the real server for this file's tests. The result is filled in before the first one. */
export function servePlant() {
  const plant = {};
  let server;
  beforeAll(async () => {
    server = fork(join(__dirname, 'serve-plant.mts'), { execArgv: ['--import', 'tsx'] });
    Object.assign(plant, (await once(server, 'message'))[0]);
    setServer(plant.url);
  });
  afterEach(() => {
    cleanup();
    queryClient.clear();
  });
  afterAll(async () => {
    server.disconnect();
    await once(server, 'exit');
  });
  return plant;
}

/** Launches the whole app at a link, as that person or (with null) signed out. */
export async function launch(person, initialUrl) {
  await (person ? beginSession(person.tokens) : signOut());
  // Not renderRouter: it fakes the timers, which stalls real requests, and replaces Reanimated.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext(join(__dirname, '../../app'))} location={initialUrl} />);
}
