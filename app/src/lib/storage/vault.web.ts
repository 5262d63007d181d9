import type { Vault } from './vault-type';

const KEY = 'safety.sign-in';

export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => {
    if (secret === null) localStorage.removeItem(KEY);
    else localStorage.setItem(KEY, secret);
  },
  // Browsers offer locks only on HTTPS and localhost, and iPhones only from iOS 15.2.
  exclusively: async (work) =>
    'locks' in navigator ? await navigator.locks.request(KEY, work) : work(),
  watch: (onChange) => {
    const listener = ({ key }: StorageEvent): void => {
      if (key === KEY || key === null) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
