/** Props that keep screen readers, and a browser's Tab key, out of a view. */
export const DRAWING_ONLY = { 'aria-hidden': true, inert: true };
