import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';

import { launch, servePlant } from '@/__tests__/support/phone';
import { call } from '@/api/client';
import { beginSession, useSession } from '@/stores/session';

import { present } from '../present';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => undefined),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

const plant = servePlant();
const displayed = () =>
  notifee.displayNotification.mock.calls.map(([notification]) => notification);
beforeEach(() => notifee.displayNotification.mockClear());

function noticeFor(id, more = {}) {
  const { me, orgId } = useSession.getState();
  return {
    id,
    userId: me.id,
    orgId,
    path: '/settings',
    title: id,
    body: id,
    urgent: false,
    ...more,
  };
}

test('the tap that launches the app opens its hazard, even if registering fails', async () => {
  await beginSession(plant.officer.tokens);
  const { userId, orgId } = noticeFor('');
  const data = { userId, orgId, path: `/hazards/${plant.hazard.id}` };
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'cold', data } });
  notifee.createChannel.mockRejectedValueOnce(new Error('No notification service'));
  require('../launch');
  await launch(plant.officer, '/');
  expect(await screen.findByTestId('alerted-card')).toBeOnTheScreen();
  expect((await screen.findAllByText(/^Opened \d/)).length).toBeGreaterThan(0);
});

test('the background task shows what was missed once, and marks it delivered', async () => {
  await beginSession(plant.head.tokens);
  // As after a launch with no screen, where only what is stored says who is signed in.
  useSession.setState({ status: 'loading', signInId: null, me: null, orgId: null });
  const [[, task]] = defineTask.mock.calls;
  expect([await task(), await task()]).toEqual(Array(2).fill(BackgroundTaskResult.Success));
  expect(displayed()).toMatchObject([
    {
      title: `[General] ${plant.hazard.number} Workshop`,
      body: 'New hazard: Blocked fire exit',
      data: { path: `/hazards/${plant.hazard.id}` },
    },
  ]);
  const { told } = await call(inboxApi.ofHazard, { params: { id: plant.hazard.id } });
  const { channels, openedAt } = told.find(({ name }) => name === 'Hugh Head');
  expect([channels[0].state, openedAt]).toEqual(['delivered', null]);
});

test('a streamed alert is shown as plain text, and only its own person can follow it', async () => {
  const chunks = [];
  const read = () => new Promise((resolve) => chunks.push(resolve));
  fetch.mockResolvedValueOnce({ ok: true, body: { getReader: () => ({ read }) } });
  await launch(plant.leader, '/tasks');
  const notice = noticeFor('live', { title: '配电室', body: 'Gap <b> 5 mm', urgent: true });
  const bytes = new TextEncoder().encode(`event: notices\ndata: ${JSON.stringify([notice])}\n\n`);
  const withinACharacter = bytes.findIndex((byte) => byte > 127) + 1;
  for (const value of [bytes.slice(0, withinACharacter), bytes.slice(withinACharacter)]) {
    await waitFor(() => expect(chunks).toHaveLength(1));
    chunks.pop()({ done: false, value });
  }
  const body = Platform.OS === 'android' ? 'Gap &lt;b> 5 mm' : 'Gap <b> 5 mm';
  await waitFor(() =>
    expect(displayed()).toMatchObject([
      { title: '配电室', body, android: { channelId: 'urgent' } },
    ]),
  );
  chunks.pop()({ done: true });

  const [[onEvent]] = notifee.onForegroundEvent.mock.calls;
  const tap = (notification) =>
    act(() => onEvent({ type: EventType.PRESS, detail: { notification } }));
  const [own] = displayed();
  await tap({ id: 'theirs', data: { ...own.data, userId: 'someone-else' } });
  expect(screen.queryByTestId('settings-screen')).toBeNull();
  await tap(own);
  expect(await screen.findByTestId('settings-screen')).toBeOnTheScreen();
});

test('a long backlog shows its major hazards, then one line for the rest', async () => {
  await beginSession(plant.leader.tokens);
  await present([...'abcdef'].map((id) => noticeFor(id, { urgent: id === 'f' })));
  expect(displayed().map(({ title }) => title)).toEqual(['3 more alerts', 'b', 'a', 'f']);
});

test('coming back to the app catches up, and another sign-in takes notifications down', async () => {
  await launch(plant.worker, '/tasks');
  await screen.findByTestId('bell');
  notifee.cancelDisplayedNotifications.mockClear();
  AppState.addEventListener.mockClear();
  await act(() => beginSession(plant.head.tokens));
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  const unread = { body: 'New hazard: Blocked fire exit' };
  await waitFor(() => expect(displayed()).toMatchObject([unread]));

  fetch.mockClear();
  const [[, onState]] = AppState.addEventListener.mock.calls;
  act(() => onState('active'));
  await waitFor(() => expect(fetch).toHaveBeenCalled());
  expect(displayed()).toHaveLength(1);
});

test('Home offers to ask, and after a refusal warns and leads to the settings', async () => {
  const { DENIED, NOT_DETERMINED } = AuthorizationStatus;
  const answer = (authorizationStatus) =>
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  answer(Platform.OS === 'android' ? DENIED : NOT_DETERMINED);
  notifee.requestPermission.mockImplementation(async () => answer(DENIED));
  await launch(plant.worker, '/tasks');
  fireEvent.press(await screen.findByText('Turn on'));
  await screen.findByText('Notifications are off');
  fireEvent.press(screen.getByText('Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});
