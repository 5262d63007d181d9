import { Refusal } from '../common/refusal';
import { MAX_VIDEO_SECONDS, type MediaKind } from './api';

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

/** Tells the client to upload its files again. */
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

export const notPromised = (): Refusal =>
  new Refusal(400, 'not_promised', {
    zh: '此文件不在上报时登记的文件之中。',
    en: 'This is not one of the files that the report promised.',
  });

export const unreadablePicture = (): Refusal =>
  new Refusal(422, 'unreadable_picture', {
    zh: '此图片已损坏，无法显示。',
    en: 'This picture is damaged and cannot be shown.',
  });

export const videoTooLong = (): Refusal =>
  new Refusal(422, 'video_too_long', {
    zh: `视频不能超过 ${MAX_VIDEO_SECONDS} 秒，请重新拍摄。`,
    en: `A video can last up to ${MAX_VIDEO_SECONDS} seconds. Record a shorter one.`,
  });

export const unreadableVideo = (): Refusal =>
  new Refusal(422, 'unreadable_video', {
    zh: '此视频已损坏或没有画面，请重新拍摄。',
    en: 'This video is damaged or has no picture. Record it again.',
  });

export const wrongVideoSize = (least: number, most: number): Refusal =>
  new Refusal(422, 'wrong_video_size', {
    zh: `视频的宽和高须在 ${least}–${most} 像素之间。`,
    en: `Each side of a video must be ${least}–${most} pixels.`,
  });

/** Not a 5xx, which an Outbox would keep retrying ahead of the reports behind it. */
export const videoUnavailable = (): Refusal =>
  new Refusal(422, 'video_unavailable', {
    zh: '服务器未安装 ffmpeg，暂不能接收视频。请改拍照片，或联系管理员。',
    en: 'This server cannot take video until ffmpeg is installed. Use photos, or ask your admin.',
  });

export const videoProcessing = (): Refusal =>
  new Refusal(409, 'video_processing', {
    zh: '视频水印尚未生成，可先查看原始视频。',
    en: 'The watermarked copy is not ready yet. The original can be viewed meanwhile.',
  });

export const uploadQuotaUsed = (megabytes: number): Refusal =>
  new Refusal(429, 'upload_quota', {
    zh: `超过每人每天 ${megabytes} MB 的上传额度，明天恢复。情况紧急请直接打电话报告。`,
    en: `This would pass your ${megabytes} MB of uploads a day, which start again tomorrow. If it is urgent, phone someone.`,
  });
