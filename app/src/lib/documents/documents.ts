import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Documents } from './documents-type';

export const documents: Documents = {
  async save({ name, type, content }) {
    const file = new File(Paths.cache, 'documents', name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
  },
  pick: async (type) => (await File.pickFileAsync({ mimeTypes: [type] })).result,
  async pickUpload(mimeTypes) {
    const { result } = await File.pickFileAsync({ mimeTypes });
    if (!result) return null;
    const { uri, name, type } = result;
    return { name, file: { uri, name, type: type || 'application/octet-stream' } };
  },
};
