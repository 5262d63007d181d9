import { basename, dirname } from 'node:path';

import { send } from '@fastify/send';
import { found } from '@safety/domain/common/refusal';
import { fileName } from '@safety/domain/evidence/file-name';
import { videoProcessing } from '@safety/domain/evidence/refusals';
import type { FastifyReply } from 'fastify';

import type { Platform } from '../platform/services';
import { type EvidenceFile, evidenceOf } from './attach';
import { thumbnailPath } from './previews';
import { COPY_TYPE } from './video';

type Size = 'thumbnail' | 'full' | 'original';

async function locate(
  platform: Platform,
  file: EvidenceFile,
  size: Size,
): Promise<{ path: string; type: string }> {
  if (size === 'thumbnail')
    return { path: await thumbnailPath(platform, file), type: 'image/jpeg' };
  if (size === 'full' && file.kind === 'video') {
    if (!file.copySha256) throw videoProcessing();
    return { path: await platform.files.localPath(file.copySha256), type: COPY_TYPE };
  }
  // Making the thumbnail throws for a picture that is too large or damaged for a phone to draw.
  if (size === 'full') await thumbnailPath(platform, file);
  return { path: await platform.files.localPath(file.sha256), type: file.mediaType };
}

/** Sends one file of an owner that the caller has been found to see. */
export async function sendEvidence(
  platform: Platform,
  reply: FastifyReply,
  which: { orgId: string; ownerId: string; id: string },
  size: Size,
): Promise<FastifyReply> {
  const files = await evidenceOf(platform.db, which.orgId, which.ownerId);
  const file = found(files.find(({ id }) => id === which.id));
  const { path, type } = await locate(platform, file, size);
  const options = { root: dirname(path), contentType: false, cacheControl: false };
  const { statusCode, headers, stream } = await send(reply.request.raw, basename(path), options);
  if (statusCode === 404) throw new Error(`The evidence file ${path} is missing`);
  return (
    reply
      .code(statusCode)
      .headers(headers)
      .type(type)
      .header('content-disposition', `inline; filename="${fileName(file.id, type)}"`)
      // A browser may keep it, but must ask again whether this person may still see it.
      .header('cache-control', 'private, no-cache')
      .send(stream)
  );
}
