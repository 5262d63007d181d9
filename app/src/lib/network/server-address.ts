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
