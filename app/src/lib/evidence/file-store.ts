import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, LocalFile, Stored } from './file-store-type';

// iOS will not play a file whose name does not say that it is a video.
const named = (name: string, isVideo: boolean): string => (isVideo ? `${name}.mp4` : name);

// The documents folder moves when iOS updates the app, so a capture holds only its id.
const fileOf = ({ id, type }: Stored): File =>
  new File(Paths.document, 'captures', named(id, type.startsWith('video/')));

const described = ({ uri, name }: File, type: string): LocalFile => ({ uri, name, type });

function store(file: File, bytes: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
}

function removeIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const fileStore: FileStore = {
  write: async (file, bytes) => store(fileOf(file), bytes),
  open: async (file) => (fileOf(file).exists ? described(fileOf(file), file.type) : null),
  remove: async (file) => removeIfThere(fileOf(file)),
  async list() {
    const folder = new Directory(Paths.document, 'captures');
    return (folder.exists ? folder.list() : []).map(({ name }) => ({
      id: name.replace(/\.mp4$/, ''),
      type: name.endsWith('.mp4') ? 'video/mp4' : '',
    }));
  },
  removeScratch: (uri) => removeIfThere(new File(uri)),

  async cached(name, fetchFile, isVideo = false) {
    const safeName = await digestStringAsync(CryptoDigestAlgorithm.SHA256, name);
    const file = new File(Paths.cache, 'evidence', named(safeName, isVideo));
    if (!file.exists) store(file, new Uint8Array((await fetchFile()).bytes));
    return described(file, 'application/octet-stream');
  },
  stock: (name, fetchFile) => fileStore.cached(name, fetchFile),
  async dropCopies() {
    const folder = new Directory(Paths.cache, 'evidence');
    if (folder.exists) folder.delete();
  },
};
