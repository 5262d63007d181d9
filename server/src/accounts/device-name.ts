import type { FastifyRequest } from 'fastify';

// The first match counts, since a user agent also names the browsers that it derives from.
const BROWSERS = {
  WeChat: /MicroMessenger/,
  Edge: /Edg\w*\//,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
// The phone app is recognised by its system's network library.
const SYSTEMS = {
  HarmonyOS: /Harmony/,
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

/** Enough for someone to know their own device in a list. None of the header's own text is kept. */
export function deviceName({ headers }: FastifyRequest): string | null {
  const named = [BROWSERS, SYSTEMS].flatMap(
    (names) =>
      Object.entries(names).find(([, mark]) => mark.test(headers['user-agent'] ?? ''))?.[0] ?? [],
  );
  return named.join(' · ') || null;
}
