import { Refusal } from '@safety/domain/common/refusal';
import { parseInput } from '@safety/domain/common/validation';
import {
  type CaptureFacts,
  evidenceApi,
  MAX_FILE_BYTES,
  type MediaKind,
} from '@safety/domain/evidence/api';
import { blankSignature, hashMismatch, wrongFileType } from '@safety/domain/evidence/refusals';
import { fileTypeFromBuffer } from 'file-type';

import type { Feature } from '../platform/feature';
import type { IncomingFile } from '../platform/files/store';
import type { Caller } from '../platform/http/caller';
import { respond } from '../platform/http/routes';
import { openUpload } from '../platform/http/upload';
import type { Platform } from '../platform/services';
import { videoBurner } from './burn';
import { uploadCleaner } from './clean-up';
import { hasInk } from './images';
import { signMediaKey, type UploadedFile } from './media-keys';
import { uploadQuota } from './quota';
import { checkVideo } from './video';

const PICTURES = ['image/jpeg', 'image/png', 'image/webp'];
const MEDIA_TYPES: Record<MediaKind, string[]> = {
  photo: PICTURES,
  signature: PICTURES,
  video: ['video/mp4', 'video/quicktime', 'video/webm', 'video/matroska'],
};

function lacksRoom(error: unknown): boolean {
  return error instanceof Refusal && ['storage_full', 'upload_quota'].includes(error.code);
}

async function vet(
  platform: Platform,
  capture: CaptureFacts,
  file: IncomingFile,
): Promise<UploadedFile> {
  const { kind, sha256 } = capture;
  if (file.sha256 !== sha256) throw hashMismatch();
  const mediaType = (await fileTypeFromBuffer(file.head).catch(() => undefined))?.mime ?? '';
  if (!MEDIA_TYPES[kind].includes(mediaType)) throw wrongFileType(kind);
  if (kind === 'video') await checkVideo(platform, file.path);
  if (kind === 'signature') {
    const inked = await hasInk(file.path).catch(() => Promise.reject(wrongFileType(kind)));
    if (!inked) throw blankSignature();
  }
  return {
    kind,
    mediaType,
    sha256,
    bytes: file.bytes,
    takenAt: Date.parse(capture.takenAt),
    deviceTime: capture.deviceTime ? Date.parse(capture.deviceTime) : null,
    // Multipart forms turn each line break into CR LF.
    watermarkText: capture.watermarkText?.replaceAll('\r\n', '\n') ?? null,
  };
}

export function evidenceFeature(
  platform: Platform,
  onNoRoom: (caller: Caller, sha256: string) => Promise<void>,
): Feature {
  const { files, keys, disk, settings } = platform;
  const withinQuota = uploadQuota(settings.UPLOAD_MB_A_DAY);
  const stopping = new AbortController();
  return {
    workers: [videoBurner(platform, stopping.signal), uploadCleaner(platform, stopping.signal)],
    stop: () => stopping.abort(),
    routes: [
      respond(evidenceApi.upload, async ({ caller, request }) => {
        const { fields, content, mostBytes } = await openUpload(request, MAX_FILE_BYTES);
        const capture = parseInput(evidenceApi.upload.upload, fields);
        const size = capture.kind === 'video' ? 'large' : 'photo';
        const store = (): Promise<UploadedFile> =>
          files.putUpload(content, (file) => vet(platform, capture, file));
        const uploaded = await withinQuota(caller, mostBytes, () =>
          disk.withRoom(size, mostBytes, store),
        ).catch(async (error: unknown) => {
          if (lacksRoom(error) && capture.kind !== 'signature')
            await onNoRoom(caller, capture.sha256);
          throw error;
        });
        return { key: signMediaKey(keys, caller, uploaded) };
      }),
    ],
  };
}
