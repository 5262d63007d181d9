import { log } from '@/lib/runtime/logging';

import type { OutboxHost } from './host-type';

// A tab's writes to localStorage reach the others a moment after its lock does.
const HANDOVER_MS = 200;

export const host: OutboxHost = {
  // WeChat, and any Android app's web view.
  insideAnotherApp: /MicroMessenger|; wv\)/.test(navigator.userAgent),

  // Browsers offer locks only on HTTPS and localhost, and iPhones only from iOS 15.2. Elsewhere two
  // tabs may both send, and the server ignores the duplicate.
  async exclusively(work) {
    if (!navigator.locks) return work();
    await navigator.locks.request('safety.outbox', async () => {
      await work();
      await new Promise((resume) => setTimeout(resume, HANDOVER_MS));
    });
  },

  watch(onChange) {
    const listener = ({ key }: StorageEvent): void => {
      if (key === null || key.includes('outbox|')) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },

  keepStorage() {
    navigator.storage?.persist?.().catch(() => log.warn('Lasting storage was not granted'));
  },

  keepApp() {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    navigator.serviceWorker
      .register('/service-worker.js')
      .catch(() => log.warn('The app could not be kept for an offline start'));
  },
};
