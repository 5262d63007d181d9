import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, instant, text } from '../common/fields';
import { withMessage } from '../common/validation';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_PHOTOS = 9;
export const MAX_VIDEO_SECONDS = 30;

export const MEDIA_KINDS = ['photo', 'video', 'signature'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** What `POST /media` answers with. It works only for its author, in that organisation. */
export const mediaKey = z.string().min(1).max(4000);

/** One to nine photos, or one video. */
export const mediaKeys = z.array(mediaKey).min(1).max(MAX_PHOTOS);

export const evidence = z.object({
  id,
  kind: z.enum(MEDIA_KINDS),
  /** Under `/api`. It needs the bearer token, and takes `?size=thumbnail|full|original`. */
  url: z.string(),
  sha256: z.string(),
  bytes: z.number(),
  takenAt: instant,
  receivedAt: instant,
  /** What the phone's own clock read at capture, when it said. */
  deviceTime: instant.nullable(),
  clockFlagged: z.boolean(),
  watermarkText: z.string().nullable(),
  /** False for a video until the server has made its copy. */
  watermarked: z.boolean(),
  /** The hash of a video's watermarked copy. `sha256` is always that of the file as captured. */
  copySha256: z.string().nullable(),
  /** The last try at that copy failed. The server goes on trying. */
  copyFailed: z.boolean(),
});
export type Evidence = z.output<typeof evidence>;

const capture = z
  .object({
    kind: z.enum(MEDIA_KINDS),
    sha256: z.hash('sha256').toLowerCase(),
    /** By the server's clock, as well as the phone knows it. */
    takenAt: instant,
    deviceTime: instant.optional(),
    watermarkText: text(500).optional(),
  })
  .refine(
    ({ kind, watermarkText }) => kind === 'signature' || Boolean(watermarkText),
    withMessage({ zh: '照片和视频必须带水印文字', en: 'A photo or video needs it' }, [
      'watermarkText',
    ]),
  );
export type CaptureFacts = z.output<typeof capture>;

/** Either the keys of uploaded files, or the facts of files that will follow. */
export const filesFields = {
  media: mediaKeys.optional(),
  evidence: z.array(capture).min(1).max(MAX_PHOTOS).optional(),
};
export type Files = z.output<z.ZodObject<typeof filesFields>>;

export const givesFilesOneWay = z.refine<Files>(
  ({ media, evidence }) => !media !== !evidence,
  withMessage(
    { zh: '请提供 media 或 evidence，二者取其一', en: 'Give either media or evidence, not both' },
    ['media'],
  ),
);

/** A file that was promised with a report, and has not arrived. */
export const missingFile = evidence
  .pick({ id: true, kind: true, sha256: true, takenAt: true, watermarkText: true })
  .extend({
    /** Null for one of the report's own. */
    attemptId: id.nullable(),
    /** It is no longer expected, though it would still be taken. */
    overdue: z.boolean(),
  });
export type MissingFile = z.output<typeof missingFile>;

export const evidenceApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary:
      'Upload a photo, a signature or a video of up to 30 s, in at most 50 MB. Safe to repeat',
    access: 'hazard.report',
    upload: capture,
    response: z.object({ key: mediaKey }),
    creates: true,
    unaudited: 'A file enters the record with the report or attempt that uses it',
  }),
};
