import { createMMKV } from 'react-native-mmkv';

/** Small, non-secret values that outlive the app. In a browser this is localStorage. */
export const storage = createMMKV({ id: 'safety' });

export function readJson<T>(key: string): T | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as T);
}

export function writeJson(key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}

/** Looks at the text, so it also finds an id in a value that this release cannot read. */
export function isMentionedUnder(prefix: string, id: string): boolean {
  return storage
    .getAllKeys()
    .some((key) => key.startsWith(prefix) && storage.getString(key)?.includes(id));
}
