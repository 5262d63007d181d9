import { MINUTE } from '@safety/domain/common/time';

import type { Documents } from './documents-type';

function pick(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const documents: Documents = {
  async save({ name, type, content }) {
    const href = URL.createObjectURL(new Blob([content], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // The browser may ask where to save it before reading it.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },
  pick,
  async pickUpload(types) {
    const file = await pick(types.join(','));
    return file && { name: file.name, file };
  },
};
