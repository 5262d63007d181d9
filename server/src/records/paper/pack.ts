import type { Readable } from 'node:stream';

import { toIso } from '@safety/domain/common/time';
import { fileName } from '@safety/domain/evidence/file-name';
import { ZipFile } from 'yazl';

import type { EventProof } from '../../audit/chain';
import { signingKey } from '../../audit/seals';
import { sha256 } from '../../audit/signing';
import type { HazardCase } from './case';
import type { ExportContext } from './context';
import { dossier } from './forms';
import { type Manifest, PACK, PACK_PURPOSE } from './manifest';
import { refuseIfForged } from './proven';

/** Each file's hash, by its path in the pack. */
function evidencePaths({ files }: HazardCase): Record<string, string> {
  const paths: Record<string, string> = {};
  for (const { label, mediaType, sha256: hash, copySha256 } of files) {
    paths[`evidence/${fileName(label, mediaType)}`] = hash;
    if (copySha256) paths[`evidence/${label}-watermarked.mp4`] = copySha256;
  }
  return paths;
}

/** Refuses, and puts that on record, unless the hazard is as it was sealed. */
export async function provenEvents(
  context: ExportContext,
  { hazard }: HazardCase,
  { withFiles }: { withFiles: boolean },
): Promise<EventProof[]> {
  const proofs = await refuseIfForged(context, hazard.number, [hazard.id], { withFiles });
  return proofs.filter(({ event }) => hazard.timeline.some(({ id }) => id === event.id));
}

export async function evidencePack(context: ExportContext, subject: HazardCase): Promise<Readable> {
  const { platform, caller } = context;
  const { hazard } = subject;
  const key = await signingKey(platform);
  const proofs = await provenEvents(context, subject, { withFiles: true });
  const evidence = evidencePaths(subject);
  const printed = await dossier(context, subject);
  const events = Buffer.from(JSON.stringify(proofs, null, 2));
  const manifest: Manifest = {
    format: 1,
    organisation: { id: caller.orgId, name: caller.directory.organisation.name },
    hazard: { id: hazard.id, number: hazard.number },
    madeBy: caller.name,
    madeAt: toIso(caller.now),
    publicKey: key.publicKey,
    files: { [PACK.dossier]: sha256(printed), [PACK.events]: sha256(events), ...evidence },
    missing: Object.fromEntries(subject.missing.map((file) => [file.label, file.sha256])),
  };
  const text = JSON.stringify(manifest, null, 2);

  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error) => output.destroy(error));
  zip.addBuffer(Buffer.from(text), PACK.manifest);
  zip.addBuffer(Buffer.from(key.sign(PACK_PURPOSE, text)), PACK.signature);
  zip.addBuffer(printed, PACK.dossier);
  zip.addBuffer(events, PACK.events);
  for (const [path, hash] of Object.entries(evidence)) {
    zip.addFile(await platform.files.localPath(hash), path, { compress: false });
  }
  zip.end();
  return output;
}
