import { isLoopback } from '@safety/domain/common/address';
import type { FastifyRequest } from 'fastify';

import type { Platform } from '../services';

/**
 * The server's address for links that other people will open: its public one, or else the one that
 * this request came to. Null when both would lead to the reader's own device.
 */
export function sharedAddress({ publicUrl }: Platform, request?: FastifyRequest): string | null {
  const working = request && URL.parse(`${request.protocol}://${request.host}`)?.origin;
  return [publicUrl(), working].find((url) => url && !isLoopback(url)) ?? null;
}
