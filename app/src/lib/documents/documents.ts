import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Documents } from './documents-type';

export const documents: Documents = {
  async save({ name, url }) {
    const file = new File(Paths.cache, 'documents', name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, { idempotent: true });
    await shareAsync(file.uri, { mimeType: file.type, dialogTitle: name });
  },
  pick: async (type) => (await File.pickFileAsync({ mimeTypes: [type] })).result,
  async pickUpload(mimeTypes) {
    const { result } = await File.pickFileAsync({ mimeTypes });
    if (!result) return null;
    const { uri, name, type } = result;
    return { name, file: { uri, name, type: type || 'application/octet-stream' } };
  },
};
