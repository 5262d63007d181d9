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
  async save({ name, url }) {
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
  },
  pick,
  async pickUpload(types) {
    const file = await pick(types.join(','));
    return file && { name: file.name, file };
  },
};
