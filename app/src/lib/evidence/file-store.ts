import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FileStore, LocalFile } from './file-store-type';

// The documents folder moves when iOS updates the app, so a capture holds only its id.
const fileOf = (id: string): File => new File(Paths.document, 'captures', id);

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
  write: async ({ id }, bytes) => store(fileOf(id), bytes),
  open: async ({ id, type }) => (fileOf(id).exists ? described(fileOf(id), type) : null),
  remove: async ({ id }) => removeIfThere(fileOf(id)),
  removeScratch: (uri) => removeIfThere(new File(uri)),

  async cached(name, fetchFile) {
    const safeName = await digestStringAsync(CryptoDigestAlgorithm.SHA256, name);
    const file = new File(Paths.cache, 'evidence', safeName);
    if (!file.exists) store(file, new Uint8Array((await fetchFile()).bytes));
    return described(file, 'application/octet-stream');
  },
};
