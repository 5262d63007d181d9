// A phone's file store, with the disk replaced.
import { Paths } from 'expo-file-system';

import { fileStore } from '../file-store';

let mockDisk: string[] = [];

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_algorithm, text) => text,
}));
jest.mock('expo-file-system', () => {
  function Entry(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockDisk.some((path) => path.startsWith(uri)),
      create: () => undefined,
      write: () => mockDisk.push(uri),
      delete: () => (mockDisk = mockDisk.filter((path) => !path.startsWith(uri))),
    };
  }
  return { Paths: { cache: 'cache' }, File: Entry, Directory: Entry };
});

const CLIP = { id: 'clip', type: 'video/quicktime' };

beforeEach(async () => {
  mockDisk = [];
  Paths.document = 'documents';
  await fileStore.write(CLIP, Uint8Array.of(1));
});

test('a capture is found after an update has moved the documents folder', async () => {
  mockDisk = mockDisk.map((path) => path.replace('documents', 'moved'));
  Paths.document = 'moved';
  expect(await fileStore.open(CLIP)).toMatchObject({ uri: 'moved/captures/clip.mp4' });
});

test('a stocked picture shows offline until copies are dropped, which spares captures', async () => {
  const offline = () => Promise.reject(new Error('Offline'));
  await fileStore.stock('cover', async () => ({ bytes: new ArrayBuffer(1), type: 'image/jpeg' }));
  expect(await fileStore.cached('cover', offline)).toMatchObject({ uri: 'cache/evidence/cover' });

  await fileStore.dropCopies();
  await expect(fileStore.cached('cover', offline)).rejects.toThrow('Offline');
  expect(mockDisk).toEqual(['documents/captures/clip.mp4']);
});
