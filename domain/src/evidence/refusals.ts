import { Refusal } from '../common/refusal';
import type { MediaKind } from './api';

export const fileTooLarge = (megabytes: number): Refusal =>
  new Refusal(413, 'file_too_large', {
    zh: `文件超过 ${megabytes} MB。`,
    en: `The file is larger than ${megabytes} MB.`,
  });

export const hashMismatch = (): Refusal =>
  new Refusal(400, 'hash_mismatch', {
    zh: '文件与拍摄时的校验值不一致，可能已损坏或被修改。',
    en: 'The file does not match the hash made at capture. It was damaged or changed.',
  });

export const wrongFileType = (kind: MediaKind): Refusal =>
  new Refusal(
    415,
    'wrong_file_type',
    kind === 'video'
      ? { zh: '视频必须是 MP4、MOV 或 WebM 格式。', en: 'A video must be MP4, MOV or WebM.' }
      : { zh: '图片必须是 JPEG、PNG 或 WebP 格式。', en: 'A picture must be JPEG, PNG or WebP.' },
  );

export const blankSignature = (): Refusal =>
  new Refusal(400, 'blank_signature', { zh: '请先签名。', en: 'Sign before accepting.' });

/** The client's cue to upload its files again. */
export const unknownMedia = (): Refusal =>
  new Refusal(400, 'unknown_media', {
    zh: '找不到已上传的文件，请重新上传。',
    en: 'An uploaded file was not found. Upload it again.',
  });

export const wrongMediaMix = (): Refusal =>
  new Refusal(
    400,
    'wrong_media',
    { zh: '请提供 1–9 张照片或一段视频。', en: 'Give 1–9 photos or one video.' },
    'media',
  );

export const notASignature = (): Refusal =>
  new Refusal(400, 'wrong_media', { zh: '此文件不是签名。', en: 'This file is not a signature.' });

export const evidenceReused = (): Refusal =>
  new Refusal(409, 'evidence_reused', {
    zh: '此文件已用作证据，请重新拍摄或签名。',
    en: 'This file is already in the record. Capture a new one.',
  });

export const unreadablePicture = (): Refusal =>
  new Refusal(422, 'unreadable_picture', {
    zh: '此图片已损坏，无法显示。',
    en: 'This picture is damaged and cannot be shown.',
  });
