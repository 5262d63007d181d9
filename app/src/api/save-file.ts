import { downloadApi } from '@safety/domain/common/download-api';
import type { BodyInput, Endpoint } from '@safety/domain/common/endpoint';

import { documents } from '@/lib/documents/documents';

import { addressOf, call, type Target } from './client';

/** Every file that a person saves comes this way, since WeChat's browser saves no `blob:`. */
export async function saveFile<E extends Endpoint & { produces: string }>(
  source: E,
  { signal, ...wanted }: Target<E> & { name: string; signal?: AbortSignal },
): Promise<void> {
  const body = { route: source.path, ...wanted } as BodyInput<typeof downloadApi.link>;
  const { url, name } = await call(downloadApi.link, { body, signal });
  await documents.save({ name, url: addressOf(url) });
}
