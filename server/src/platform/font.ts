import { createRequire } from 'node:module';

/** Noto Sans SC, so that Chinese draws the same on a server with no fonts installed. */
export function fontPath(): string {
  return createRequire(import.meta.url).resolve(
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  );
}
