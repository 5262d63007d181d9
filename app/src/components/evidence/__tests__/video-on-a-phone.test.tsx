// Recording and playing as a phone does them, with the camera, disk and player replaced.
import { createHash } from 'node:crypto';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { useSession } from '@/stores/session';

import { CameraModal } from '../camera-modal';
import { EvidenceGrid } from '../evidence-grid';

const mockDisk = new Map<string, Uint8Array>();
const mockCamera = { recordAsync: jest.fn(), stopRecording: jest.fn(), props: null };
const mockPlay = jest.fn();
const mockDownload = jest.fn(async () => ({ bytes: new ArrayBuffer(4), type: 'video/mp4' }));

jest.mock('@/api/client', () => ({
  ...jest.requireActual('@/api/client'),
  download: (...args) => mockDownload(...args),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents', cache: 'cache' },
  File: class {
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
      this.exists = mockDisk.has(this.uri);
    }
    create = jest.fn();
    bytes = async () => mockDisk.get(this.uri);
    write = (bytes) => mockDisk.set(this.uri, bytes);
    delete = () => mockDisk.delete(this.uri);
  },
}));
jest.mock('expo-camera', () => {
  const react = jest.requireActual('react');
  function CameraView({ ref, ...props }) {
    react.useImperativeHandle(ref, () => Object.assign(mockCamera, { props }));
    // Once for each view, as on iOS.
    react.useEffect(() => void props.onCameraReady(), []);
    return null;
  }
  return { Camera: { requestMicrophonePermissionsAsync: jest.fn() }, CameraView };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../lazy-player', () => ({
  LazyPlayer: jest.requireActual('../video-player').VideoPlayer,
}));
jest.mock('expo-video', () => ({
  useVideoPlayer: (uri) => ({ play: () => mockPlay(uri), addListener: () => ({ remove() {} }) }),
  VideoView: () => null,
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: async () => ({ coords: { latitude: 31.2, longitude: 121.4 } }),
  getLastKnownPositionAsync: async () => null,
}));
jest.mock('expo-crypto', () => {
  const { createHash: hash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    getRandomValues: randomFillSync,
    digest: async (name, bytes) => hash(name).update(bytes).digest(),
    digestStringAsync: async (name, text) => hash(name).update(text).digest('hex'),
  };
});
jest.mock('@/lib/evidence/painter', () => ({ painter: { prepare: async () => undefined } }));

const RECORDED = Uint8Array.of(7, 8, 9);
const client = new QueryClient();
const wrapper = ({ children }) => (
  <QueryClientProvider client={client}>{children}</QueryClientProvider>
);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T01:00:00Z') });
  jest.clearAllMocks();
  mockDisk.clear();
  const membership = { orgId: 'o', orgName: '华东化工', name: '张伟', timeZone: 'Asia/Shanghai' };
  useSession.setState({ orgId: 'o', me: { id: 'u', memberships: [membership] } });
});
afterEach(() => client.clear());

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function startRecording(granted) {
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted });
  mockCamera.recordAsync.mockImplementation(async () => {
    await new Promise((done) => mockCamera.stopRecording.mockImplementation(done));
    mockDisk.set('cache/clip.mov', RECORDED);
    return { uri: 'cache/clip.mov' };
  });
  const handlers = { onCapture: jest.fn(), onClose: jest.fn() };
  render(<CameraModal taken={[]} {...handlers} />, { wrapper });
  for (const control of ['camera-mode-video', 'camera-shutter']) {
    await pass(0);
    fireEvent.press(screen.getByTestId(control));
  }
  return handlers;
}

test('a clip is capped, hashed as recorded, and stamped with the time of its start', async () => {
  const { onCapture, onClose } = await startRecording(true);
  await pass(0.3);
  fireEvent.press(screen.getByTestId('camera-shutter'));
  expect(mockCamera.stopRecording).not.toHaveBeenCalled();
  await pass(12);
  expect(screen.getByText('18 s left')).toBeTruthy();
  fireEvent.press(screen.getByTestId('camera-shutter'));
  await pass(1);

  expect(mockCamera.props).toMatchObject({ mode: 'video', mute: false, videoBitrate: 2_500_000 });
  const limits = { maxDuration: 30, maxFileSize: 25 * 1024 * 1024, codec: 'avc1' };
  expect(mockCamera.recordAsync.mock.calls).toEqual([[limits]]);
  const [capture] = onCapture.mock.lastCall;
  expect(capture).toMatchObject({
    kind: 'video',
    type: 'video/quicktime',
    sha256: createHash('sha256').update(RECORDED).digest('hex'),
    watermarkText: '2027-03-10 09:00:00 UTC+08:00\nGPS 31.200000, 121.400000\n张伟\n华东化工',
  });
  expect([...mockDisk]).toEqual([[`documents/captures/${capture.id}.mp4`, RECORDED]]);
  expect(onClose).toHaveBeenCalled();
});

test('a denied microphone gives a silent clip, and closing the camera keeps it', async () => {
  const { onCapture } = await startRecording(false);
  await pass(2);
  expect(mockCamera.props.mute).toBe(true);
  expect(screen.getByTestId('camera-silent')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Close the camera'));
  await pass(1);

  expect(onCapture).toHaveBeenCalledTimes(1);
});

test('a recording whose form has gone is stopped, and leaves no file', async () => {
  const { onCapture } = await startRecording(true);
  await pass(2);
  screen.unmount();
  await pass(1);

  expect(mockCamera.stopRecording).toHaveBeenCalled();
  expect(onCapture).not.toHaveBeenCalled();
  expect(mockDisk.size).toBe(0);
});

test.each([
  ['original', { watermarked: false, copyFailed: true }, true],
  ['full', { watermarked: true, copySha256: 'c' }, false],
])('the %s video is played from a file that iOS can open', async (size, state, delayed) => {
  const video = { id: 'v', kind: 'video', url: '/v', takenAt: '2027-03-10T01:00:00Z', ...state };
  render(<EvidenceGrid testID="evidence" items={[video]} columns={1} />, { wrapper });
  expect(screen.queryByText('Watermark delayed') !== null).toBe(delayed);
  fireEvent.press(screen.getByLabelText('Play the video'));

  await waitFor(() => expect(mockPlay).toHaveBeenCalledWith(expect.stringMatching(/\.mp4$/)));
  expect(mockDownload).toHaveBeenCalledWith('/v', expect.objectContaining({ query: { size } }));
});
