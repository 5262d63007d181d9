import type { EvidenceFile } from '../../evidence/attach';
import { shrunkTo } from '../../evidence/images';
import { stillPath } from '../../evidence/previews';
import { StoreUnavailable } from '../../platform/files/store';
import type { HazardCase } from './case';
import { type ExportContext, localTime } from './context';
import type { Picture } from './page';
import { labelsIn } from './words';

const PRINTED_SIDE = 1000;

/** A lost file is marked in its caption, and does not stop the paper. */
export async function printable(
  context: ExportContext,
  file: EvidenceFile,
  captions: string[],
): Promise<Picture> {
  const { platform, language } = context;
  const jpeg = await stillPath(platform, file)
    .then((path) => shrunkTo(PRINTED_SIDE, path))
    .catch((error: unknown) => {
      if (error instanceof StoreUnavailable) throw error;
      platform.log.warn({ err: error, sha256: file.sha256 }, 'a picture cannot be printed');
      return null;
    });
  await context.pause(null);
  const caption = [...captions, jpeg ? '' : labelsIn(language).unreadable];
  return { jpeg, caption: caption.filter(Boolean).join(' · ') };
}

type Printed = Picture & { position: number };

async function printed(context: ExportContext, files: HazardCase['files']): Promise<Printed[]> {
  const label = labelsIn(context.language);
  const pictures = [];
  for (const file of files) {
    const kind = { video: label.video, signature: label.signature }[file.kind as string];
    const captions = [file.label, kind ?? localTime(context, file.takenAt)];
    pictures.push({ ...(await printable(context, file, captions)), position: file.position });
  }
  return pictures;
}

/** An attempt's photos or video, or with null the report's. One that never came is an empty frame. */
export async function picturesOf(
  context: ExportContext,
  { files, missing }: HazardCase,
  attemptId: string | null,
): Promise<Picture[]> {
  const { notReceived } = labelsIn(context.language);
  const here = files.filter((file) => file.attemptId === attemptId && file.kind !== 'signature');
  const frames = missing
    .filter((file) => file.attemptId === attemptId)
    .map(({ label, takenAt, position }) => ({
      jpeg: null,
      caption: [label, localTime(context, takenAt), notReceived].join(' · '),
      position,
    }));
  return [...(await printed(context, here)), ...frames].sort((a, b) => a.position - b.position);
}

export function signatureOf(
  context: ExportContext,
  { files }: HazardCase,
  attemptId: string,
): Promise<Picture[]> {
  const signatures = files.filter(({ kind }) => kind === 'signature');
  return printed(
    context,
    signatures.filter((file) => file.attemptId === attemptId),
  );
}

export async function beforeAndAfter(
  context: ExportContext,
  subject: HazardCase,
  attempt: { id: string } | undefined,
): Promise<Picture[]> {
  const label = labelsIn(context.language);
  const captioned = async (stage: string, attemptId: string | null): Promise<Picture[]> =>
    (await picturesOf(context, subject, attemptId)).map(({ jpeg, caption }) => ({
      jpeg,
      caption: `${stage} · ${caption}`,
    }));
  return [
    ...(await captioned(label.before, null)),
    ...(attempt ? await captioned(label.after, attempt.id) : []),
  ];
}
