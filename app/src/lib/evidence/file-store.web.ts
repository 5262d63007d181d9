import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from './file-store-type';
import type { Bytes } from './painter-type';

const captures = createStore('safety-captures', 'files');
const copies = createStore('safety-copies', 'files');

export const fileStore: FileStore = {
  // Bytes rather than a Blob, which Safari's private windows refuse to store.
  write: ({ id }, bytes) => set(id, bytes, captures),

  async open({ id, type }) {
    const bytes = await get<Bytes>(id, captures);
    return bytes ? new Blob([bytes], { type }) : null;
  },

  remove: ({ id }) => del(id, captures),
  list: async () => (await keys<string>(captures)).map((id) => ({ id, type: '' })),
  // The camera gives a data URL, which holds nothing once it is dropped.
  removeScratch: () => undefined,

  // The browser's own cache keeps any other copy, but shows it only after asking the server.
  async cached(name, fetchFile) {
    const stocked = await get<Awaited<ReturnType<typeof fetchFile>>>(name, copies);
    const { bytes, type } = stocked ?? (await fetchFile());
    return new Blob([bytes], { type });
  },
  async stock(name, fetchFile) {
    if (!(await get(name, copies))) await set(name, await fetchFile(), copies);
  },
  dropCopies: () => clear(copies),
};
