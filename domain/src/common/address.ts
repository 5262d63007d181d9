// Node, browsers and React Native all have it, and the rules take the types of none of them.
declare const URL: new (url: string) => { hostname: string };

/** No other device can reach such an address, so it is never texted or printed. */
export function isLoopback(url: string): boolean {
  return /^((.+\.)?localhost\.?|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(new URL(url).hostname);
}
