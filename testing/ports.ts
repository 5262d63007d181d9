import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below those that the system hands to outgoing connections and to servers that ask for port 0.
const [FIRST, LAST] = [20_000, 32_000];

/**
 * A loopback port for a program that cannot choose its own, or that restarts. This process keeps
 * the UDP port of the same number, which tells tests in other processes that it is taken.
 */
export async function freePort(): Promise<number> {
  const port = randomInt(FIRST, LAST);
  const claim = createSocket('udp4').unref();
  try {
    await once(claim.bind(port, '127.0.0.1'), 'listening');
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch (error) {
    claim.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return freePort();
  }
}
