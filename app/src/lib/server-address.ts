/** Turns what someone typed, or a link that they pasted, into the server's origin. */
export function serverAddress(typed: string): string | null {
  const text = typed.normalize('NFKC').trim();
  try {
    const { protocol, origin, hostname } = new URL(text.includes('://') ? text : `https://${text}`);
    return /^https?:$/.test(protocol) && !/[\s%]/.test(hostname) ? origin : null;
  } catch {
    return null;
  }
}

/** No other device can reach such an address. */
export function isLoopback(server: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(server).hostname);
}
