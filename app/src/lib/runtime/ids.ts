import { getRandomValues } from 'expo-crypto';

export function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** 128 random bits. `randomUUID` is missing from pages served over plain HTTP. */
export function newId(): string {
  return toHex(getRandomValues(new Uint8Array(16)));
}
