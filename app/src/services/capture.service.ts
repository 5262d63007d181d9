import { Refusal } from '@safety/domain/common/refusal';
import { SECOND, toIso } from '@safety/domain/common/time';
import { type CaptureFacts, evidenceApi, MAX_FILE_BYTES } from '@safety/domain/evidence/api';
import { fileTooLarge } from '@safety/domain/evidence/refusals';
import { type WatermarkFacts, watermarkText } from '@safety/domain/evidence/watermark';
import { hazardApi } from '@safety/domain/hazards/api';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { upload } from '@/api/client';
import type { Capture } from '@/lib/evidence/capture';
import { fileStore } from '@/lib/evidence/file-store';
import type { LocalFile } from '@/lib/evidence/file-store-type';
import { painter } from '@/lib/evidence/painter';
import type { Bytes } from '@/lib/evidence/painter-type';
import { currentPosition } from '@/lib/evidence/position';
import type { Clip } from '@/lib/evidence/recorder-type';
import { pathOf, type Stroke } from '@/lib/evidence/signature';
import { uprightCopy } from '@/lib/evidence/upright';
import { newId, toHex } from '@/lib/runtime/ids';
import { log } from '@/lib/runtime/logging';
import { serverNow } from '@/lib/time/clock';
import { isQueuedFile } from '@/stores/outbox';

/** Who is holding the camera. */
export type Photographer = Omit<WatermarkFacts, 'takenAt' | 'position'>;

// The open camera has been looking for a fix already, so the shutter hardly waits for one.
const SHUTTER_PATIENCE = 0.4 * SECOND;

const notStored = (): Refusal =>
  new Refusal(507, 'capture_not_stored', {
    zh: '无法保存到本机。请清理存储空间后重试。',
    en: 'This could not be saved on the device. Free some space and try again.',
  });

const captureLost = (): Refusal =>
  new Refusal(410, 'capture_lost', {
    zh: '有文件已不在本机，无法发送。',
    en: 'A file is no longer on this device, so it cannot be sent.',
  });

function moment(): Pick<Capture, 'takenAt' | 'deviceTime'> {
  return { takenAt: serverNow(), deviceTime: Date.now() };
}

/** Hashes the finished bytes and stores them. From here on they never change. */
async function keep(
  bytes: Bytes,
  facts: Omit<Capture, 'id' | 'sha256' | 'bytes'>,
): Promise<Capture> {
  if (bytes.length > MAX_FILE_BYTES) throw fileTooLarge(MAX_FILE_BYTES / 1024 / 1024);
  const sha256 = toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
  const capture = { ...facts, id: newId(), sha256, bytes: bytes.length };
  await fileStore.write(capture, bytes).catch(() => Promise.reject(notStored()));
  return capture;
}

/** `shoot` fires the camera and gives the picture's address. No unmarked copy is left behind. */
export async function capturePhoto(
  shoot: () => Promise<string>,
  photographer: Photographer,
): Promise<Capture> {
  const times = moment();
  const [shot, position] = await Promise.all([shoot(), currentPosition(SHUTTER_PATIENCE)]);
  const text = watermarkText({ ...photographer, takenAt: times.takenAt, position });
  const upright = await uprightCopy(shot).finally(() => fileStore.removeScratch(shot));
  const bytes = await painter
    .watermark(upright, text)
    .finally(() => fileStore.removeScratch(upright));
  return keep(bytes, {
    ...times,
    kind: 'photo',
    type: 'image/jpeg',
    watermarkText: text,
    position,
  });
}

/** Kept exactly as recorded. Its text is fixed as it starts, and the server burns it into a copy. */
export async function captureVideo(
  record: () => Promise<Clip>,
  photographer: Photographer,
): Promise<Capture> {
  const times = moment();
  const [clip, position] = await Promise.all([record(), currentPosition(SHUTTER_PATIENCE)]);
  const text = watermarkText({ ...photographer, takenAt: times.takenAt, position });
  return keep(clip.bytes, {
    ...times,
    kind: 'video',
    type: clip.type,
    watermarkText: text,
    position,
  });
}

export async function captureSignature(strokes: Stroke[]): Promise<Capture> {
  return keep(await painter.signature(pathOf(strokes)), {
    ...moment(),
    kind: 'signature',
    type: 'image/png',
    watermarkText: null,
    position: null,
  });
}

/** What the server is told of a file, in a promise and in an upload alike. */
export function factsOf(capture: Capture): CaptureFacts {
  return {
    kind: capture.kind,
    sha256: capture.sha256,
    takenAt: toIso(capture.takenAt),
    deviceTime: toIso(capture.deviceTime),
    watermarkText: capture.watermarkText ?? undefined,
  };
}

async function formOf(capture: Capture): Promise<{ fields: CaptureFacts; file: LocalFile }> {
  const file = await fileStore.open(capture);
  if (!file) throw captureLost();
  return { fields: factsOf(capture), file };
}

/** Answers with the key by which an attempt, a run or an acceptance names the file. */
export async function uploadCapture(
  capture: Capture,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<string> {
  return (await upload(evidenceApi.upload, { ...(await formOf(capture)), onProgress, signal })).key;
}

/** Sends a file that a hazard's report promised. Answers with its id as evidence. */
export async function uploadPromised(
  id: string,
  capture: Capture,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<string> {
  const request = { ...(await formOf(capture)), params: { id }, onProgress, signal };
  return (await upload(hazardApi.sendEvidence, request)).id;
}

/** For files that the server has acknowledged, or that their author has thrown away. */
export function discardCaptures(captures: readonly Capture[]): void {
  for (const capture of captures) {
    // A form that corrects a refused item shares its files, and may yet be given up.
    if (isQueuedFile(capture.id)) continue;
    fileStore.remove(capture).catch(() => log.warn('A capture could not be removed'));
  }
}
