import type { uprightCopy as onPhone } from './upright';

/** A browser's frame is upright and of the size asked for. Encoding it again would only be slow. */
export const uprightCopy: typeof onPhone = (uri) => Promise.resolve(uri);
