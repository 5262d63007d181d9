import { MINUTE } from '@safety/domain/common/time';

import type { Documents } from './documents-type';

export const documents: Documents = {
  async save({ name, type, content }) {
    const href = URL.createObjectURL(new Blob([content], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // The browser may ask where to save it before reading it.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },
  pick: (accept) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept });
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
