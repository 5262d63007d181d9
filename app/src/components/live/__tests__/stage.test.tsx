import '@/lib/i18n';

import { videoApi } from '@safety/domain/devices/video/api';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { call } from '@/api/client';
import { ApiError } from '@/api/errors';

import { Stage } from '../stage';

const mockPlayers = [];
jest.mock('expo-video', () => {
  const { useState } = require('react');
  return {
    VideoView: require('react-native').View,
    useVideoPlayer: (source, setUp) =>
      useState(() => {
        const player = { source, currentTime: 0, play: jest.fn() };
        player.addListener = (_, listener) => ((player.report = listener), { remove() {} });
        setUp(player);
        mockPlayers.push(player);
        return player;
      })[0],
  };
});
// Jest cannot run import().
jest.mock('../load-stream-view', () => ({
  loadStreamView: async () => require('../stream-view').StreamView,
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
// Minutes pass on fake timers here, which no real server could follow.
jest.mock('@/api/client', () => ({ ...jest.requireActual('@/api/client'), call: jest.fn() }));
jest.mock('@/hooks/use-membership', () => ({ useMembership: () => ({ timeZone: 'UTC' }) }));

const streamUrl = '/api/streams/link/live.m3u8';
const camera = { status: 'online', lastSeen: '2027-03-10T01:00:00Z' };
const device = { id: 'cam', name: 'Pump room', stillUrl: null, camera };

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
async function play(seconds) {
  for (let second = 0; second < seconds; second++) {
    await wait(500);
    mockPlayers.at(-1).currentTime += 1;
    await wait(500);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayers.length = 0;
  call.mockReset().mockResolvedValue({ streamUrl });
});
afterEach(() => jest.useRealTimers());

test('it plays muted HLS, renews its link without a reload, and stops in the background', async () => {
  render(<Stage device={device} />);
  await wait(0);
  expect(screen.getByText('Connecting…')).toBeTruthy();
  await play(62);
  expect(screen.getByText('LIVE')).toBeTruthy();
  expect(call).toHaveBeenCalledWith(
    videoApi.renew,
    expect.objectContaining({ body: { streamUrl } }),
  );
  expect(mockPlayers).toMatchObject([
    { muted: true, source: { uri: expect.stringContaining(streamUrl), contentType: 'hls' } },
  ]);
  expect(mockPlayers[0].play).toHaveBeenCalled();

  act(() => focusManager.setFocused(false));
  expect(screen.queryByLabelText('Live video from Pump room')).toBeNull();
  act(() => focusManager.setFocused(undefined));
  await wait(0);
});

test('a frozen picture loses its badge, and is reopened, as is one that fails', async () => {
  render(<Stage device={device} />);
  await wait(0);
  await play(2);
  await wait(3000);
  expect(screen.getByText('Picture stalled')).toBeTruthy();
  await wait(6000);
  await play(2);
  expect(screen.getByText('LIVE')).toBeTruthy();

  act(() => mockPlayers[1].report({ status: 'error' }));
  expect(screen.getByText('Retry')).toBeTruthy();
  await wait(1000);
  expect(mockPlayers).toHaveLength(3);
});

test('a refused password is tried again only when someone asks', async () => {
  call.mockRejectedValueOnce(new ApiError(422, 'camera_password_wrong', 'Wrong password'));
  render(<Stage device={device} />);
  await wait(60_000);
  expect(screen.getByText('Wrong password')).toBeTruthy();
  expect(call).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByText('Retry'));
  await wait(0);
  await play(2);
  expect(screen.getByText('LIVE')).toBeTruthy();
});
