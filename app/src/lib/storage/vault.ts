import * as SecureStore from 'expo-secure-store';

import type { Vault } from './vault-type';

const KEY = 'sign-in';
// Queued reports are also sent while the phone is locked in a pocket.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Every request reads the token, and the keystore is slow.
let remembered: string | null | undefined;

export const vault: Vault = {
  read: async () => {
    if (remembered === undefined) remembered = await SecureStore.getItemAsync(KEY, OPTIONS);
    return remembered;
  },
  write: (secret) => {
    remembered = secret;
    return secret === null
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, secret, OPTIONS);
  },
  exclusively: (work) => work(),
  watch: () => () => undefined,
};
