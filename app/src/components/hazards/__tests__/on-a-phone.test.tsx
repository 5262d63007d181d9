// The code that only a phone runs, with the camera, GPS, disk and Skia replaced.
import { createHash } from 'node:crypto';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { Stack } from 'expo-router';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { painter } from '@/lib/evidence/painter';
import { selectScope, useSession } from '@/stores/session';

import { HazardScreen } from '../detail/hazard-screen';
import { ReportScreen } from '../report/report-screen';

const mockDisk = new Map<string, Uint8Array>();
const mockResize = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents', cache: 'cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockDisk.has(uri),
      create: () => undefined,
      write: (bytes: Uint8Array) => mockDisk.set(uri, bytes),
      delete: () => mockDisk.delete(uri),
    };
  },
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const takePictureAsync = async () => mockDisk.set('shot', Uint8Array.of(1)) && { uri: 'shot' };
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: function CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync }));
      useEffect(() => void onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});
jest.mock('expo-image-manipulator', () => {
  const release = () => undefined;
  const saveAsync = async () => mockDisk.set('upright', Uint8Array.of(2)) && { uri: 'upright' };
  const renderAsync = async () => ({ width: 3000, height: 4000, saveAsync, release });
  const manipulate = () => ({ renderAsync, release, resize: mockResize });
  return { SaveFormat: {}, ImageManipulator: { manipulate } };
});
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => null,
  // As indoors, where a fix never comes.
  getCurrentPositionAsync: () => new Promise(() => undefined),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    getRandomValues: crypto.randomFillSync,
    digest: async (name, bytes) => crypto.createHash(name).update(bytes).digest(),
  };
});
jest.mock('@/lib/evidence/painter', () => ({
  painter: { prepare: async () => undefined, watermark: jest.fn(async () => Uint8Array.of(3)) },
}));

const HAZARD = {
  id: 'h',
  number: 'H-2027-0001',
  title: 'Blocked exit',
  level: 'major',
  category: 'fire',
  state: 'awaiting_acceptance',
  source: 'report',
  lat: null,
  deadline: '2027-03-13',
  costYuan: 0,
  missedDeadlines: [],
  evidencePending: 0,
  missingFiles: [],
  foundAt: '2027-03-10T01:00:00Z',
  createdAt: '2027-03-10T01:00:00Z',
  media: [],
  rectifications: [],
  plan: {},
  timeline: [],
  moves: ['reject', 'accept'],
};

const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });

afterEach(() => client.clear());

function show(Screen) {
  const membership = {
    orgId: 'o',
    orgName: '华东化工',
    name: '张伟',
    timeZone: 'Asia/Shanghai',
    verbs: [],
  };
  useSession.setState({ orgId: 'o', me: { id: 'u', memberships: [membership] } });
  const scope = selectScope(useSession.getState());
  client.setQueryData([scope, organisationApi.structure.path, {}], { areas: [] });
  client.setQueryData([scope, hazardApi.get.path, { params: { id: 'h' } }], HAZARD);
  const Layout = () => (
    <QueryClientProvider client={client}>
      <BottomSheetModalProvider>
        <Stack />
      </BottomSheetModalProvider>
    </QueryClientProvider>
  );
  renderRouter({ _layout: Layout, index: Screen });
}

test('a denied camera offers the settings, and does not open', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  show(ReportScreen);
  fireEvent.press(screen.getByTestId('take-photo'));
  fireEvent.press(await screen.findByText('Open Settings'));

  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a photo is scaled, stamped without waiting for GPS, hashed, and alone kept', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  show(ReportScreen);
  fireEvent.press(screen.getByTestId('take-photo'));
  await waitFor(() => expect(screen.getByTestId('camera-shutter')).toBeEnabled());
  fireEvent.press(screen.getByTestId('camera-shutter'));
  fireEvent.press(await screen.findByTestId('camera-done'));
  fireEvent.press(screen.getByTestId('photo-0'));

  expect(mockResize).toHaveBeenCalledWith({ width: 1440, height: 1920 });
  expect(painter.watermark).toHaveBeenCalledWith(
    'upright',
    expect.stringMatching(/\nGPS unavailable\n张伟\n华东化工$/),
  );
  expect([...mockDisk]).toEqual([[expect.stringMatching(/^documents\//), Uint8Array.of(3)]]);
  const sha256 = createHash('sha256').update(Uint8Array.of(3)).digest('hex');
  expect(await screen.findByText(`SHA-256 ${sha256}`)).toBeOnTheScreen();
});

test('a hazard offers the moves that the server gave, and no others', () => {
  show(() => <HazardScreen id="h" />);

  expect(screen.getByTestId('hazard-state')).toHaveTextContent('Awaiting acceptance');
  expect(screen.getAllByTestId(/^move-/).map(({ props }) => props.testID)).toEqual([
    'move-comment',
    'move-reject',
    'move-accept',
  ]);
});
