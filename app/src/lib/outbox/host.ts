import type { OutboxHost } from './host-type';

/** A phone runs one copy of the app, and never evicts its documents. */
export const host: OutboxHost = {
  insideAnotherApp: false,
  exclusively: (work) => work(),
  watch: () => () => undefined,
  keepStorage: () => undefined,
  keepApp: () => undefined,
};
