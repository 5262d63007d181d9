import type { EvidenceFile } from '../../evidence/attach';
import { shrunkTo } from '../../evidence/images';
import { stillPath } from '../../evidence/previews';
import { StoreUnavailable } from '../../platform/files/store';
import type { ExportContext } from './context';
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
