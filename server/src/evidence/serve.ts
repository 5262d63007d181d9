import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { send } from '@fastify/send';
import { found } from '@safety/domain/common/refusal';
import { unreadablePicture } from '@safety/domain/evidence/refusals';
import type { FastifyReply } from 'fastify';

import type { Platform } from '../platform/services';
import { thumbnailOf } from './images';

/** Thumbnails are made on first view, in a folder that is safe to empty. */
async function thumbnailPath({ settings, files }: Platform, sha256: string): Promise<string> {
  const path = join(settings.DATA_DIR, 'cache', 'thumbnails', sha256.slice(0, 2), sha256);
  if (existsSync(path)) return path;
  const picture = await thumbnailOf(files.pathOf(sha256)).catch(() =>
    Promise.reject(unreadablePicture()),
  );
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, picture);
  await rename(draft, path);
  return path;
}

/** Sends one file of an owner that the caller has been found to see. */
export async function sendEvidence(
  platform: Platform,
  reply: FastifyReply,
  which: { orgId: string; ownerId: string; id: string },
  size: 'thumbnail' | 'full' | 'original',
): Promise<FastifyReply> {
  const { sha256, mediaType } = found(
    await platform.db
      .selectFrom('evidence')
      .select(['sha256', 'mediaType'])
      .where((eb) => eb.and(which))
      .executeTakeFirst(),
  );
  const isThumbnail = size === 'thumbnail';
  const path = isThumbnail ? await thumbnailPath(platform, sha256) : platform.files.pathOf(sha256);
  const options = { root: dirname(path), contentType: false, cacheControl: false };
  const { statusCode, headers, stream } = await send(reply.request.raw, basename(path), options);
  if (statusCode === 404) throw new Error(`The evidence file ${sha256} is missing`);
  return (
    reply
      .code(statusCode)
      .headers(headers)
      .type(isThumbnail ? 'image/jpeg' : mediaType)
      // A browser may keep it, but must ask again whether this person may still see it.
      .header('cache-control', 'private, no-cache')
      .send(stream)
  );
}
