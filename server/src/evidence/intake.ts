import { parseInput } from '@safety/domain/common/validation';
import {
  type CaptureFacts,
  evidenceApi,
  MAX_FILE_BYTES,
  type MediaKind,
} from '@safety/domain/evidence/api';
import { blankSignature, hashMismatch, wrongFileType } from '@safety/domain/evidence/refusals';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';

import type { IncomingFile } from '../platform/files/store';
import type { Caller } from '../platform/http/caller';
import { openUpload } from '../platform/http/upload';
import type { Platform } from '../platform/services';
import { hasInk } from './images';
import type { UploadedFile } from './media-keys';
import { uploadQuota } from './quota';
import { checkVideo } from './video';

const PICTURES = ['image/jpeg', 'image/png', 'image/webp'];
const MEDIA_TYPES: Record<MediaKind, string[]> = {
  photo: PICTURES,
  signature: PICTURES,
  video: ['video/mp4', 'video/quicktime', 'video/webm', 'video/matroska'],
};

/** What a file's author says of it, in the form that is stored. */
export type Claims = Omit<UploadedFile, 'mediaType' | 'bytes'>;

export function claimsOf(capture: CaptureFacts): Claims {
  return {
    kind: capture.kind,
    sha256: capture.sha256,
    takenAt: Date.parse(capture.takenAt),
    deviceTime: capture.deviceTime ? Date.parse(capture.deviceTime) : null,
    // Multipart forms turn each line break into CR LF.
    watermarkText: capture.watermarkText?.replaceAll('\r\n', '\n') ?? null,
  };
}

async function vet(platform: Platform, claims: Claims, file: IncomingFile): Promise<UploadedFile> {
  const { kind, sha256, takenAt, deviceTime, watermarkText } = claims;
  if (file.sha256 !== sha256) throw hashMismatch();
  const mediaType = (await fileTypeFromBuffer(file.head).catch(() => undefined))?.mime ?? '';
  if (!MEDIA_TYPES[kind].includes(mediaType)) throw wrongFileType(kind);
  if (kind === 'video') await checkVideo(platform, file.path);
  if (kind === 'signature') {
    const inked = await hasInk(file.path).catch(() => Promise.reject(wrongFileType(kind)));
    if (!inked) throw blankSignature();
  }
  // The order of these is part of a media key, which must stay the same for the same upload.
  return { kind, mediaType, sha256, bytes: file.bytes, takenAt, deviceTime, watermarkText };
}

interface OpenedUpload {
  claims: Claims;
  /** Reads the file, checks it against `expected`, and stores it among the uploads. */
  store(expected: Claims): Promise<UploadedFile>;
}

/** Reads an upload's fields. Its file waits until `store` is called. */
export type Intake = (caller: Caller, request: FastifyRequest) => Promise<OpenedUpload>;

/** Routes that share one intake share each person's daily quota. */
export function createIntake(platform: Platform): Intake {
  const { files, disk, settings } = platform;
  const withinQuota = uploadQuota(settings.UPLOAD_MB_A_DAY);
  return async (caller, request) => {
    const { fields, content, mostBytes } = await openUpload(request, MAX_FILE_BYTES);
    return {
      claims: claimsOf(parseInput(evidenceApi.upload.upload, fields)),
      store: (expected) =>
        withinQuota(caller, mostBytes, () =>
          disk.withRoom(expected.kind === 'video' ? 'large' : 'photo', mostBytes, () =>
            files.putUpload(content, (file) => vet(platform, expected, file)),
          ),
        ),
    };
  };
}
