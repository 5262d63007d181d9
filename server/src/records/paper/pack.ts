import type { Readable } from 'node:stream';

import { recordInDoubt } from '@safety/domain/audit/paper-api';
import { toIso } from '@safety/domain/common/time';
import { fileName } from '@safety/domain/evidence/file-name';
import { ZipFile } from 'yazl';

import { proofHolds } from '../../audit/chain';
import { proveEvents, signingKey } from '../../audit/seals';
import { sha256 } from '../../audit/signing';
import { storedHash } from '../../platform/files/store';
import { hashesIn } from '../verify/references';
import type { Case } from './case';
import { dossier } from './forms';
import type { Making } from './making';
import { type Manifest, PACK, PACK_PURPOSE } from './manifest';

/** Each file's hash, by its path in the pack. */
function evidencePaths({ files }: Case): Record<string, string> {
  const paths: Record<string, string> = {};
  for (const { label, mediaType, sha256: hash, copySha256 } of files) {
    paths[`evidence/${fileName(label, mediaType)}`] = hash;
    if (copySha256) paths[`evidence/${label}-watermarked.mp4`] = copySha256;
  }
  return paths;
}

/** Refuses to sign unless the events match their seals, and the files match the events. */
export async function evidencePack(making: Making, subject: Case): Promise<Readable> {
  const { platform, caller } = making;
  const { hazard } = subject;
  const key = await signingKey(platform);
  const proofs = await proveEvents(
    platform,
    caller.orgId,
    hazard.timeline.map(({ id }) => id),
  );
  const holding = await Promise.all(proofs.map((proof) => proofHolds(proof, key.publicKey)));
  if (holding.filter(Boolean).length !== hazard.timeline.length) throw recordInDoubt();

  const sealed = proofs.flatMap(({ event }) => hashesIn(event));
  const evidence = evidencePaths(subject);
  const hashes = Object.values(evidence);
  if (!sealed.every((hash) => hashes.includes(hash))) throw recordInDoubt();
  if (!subject.files.every((file) => sealed.includes(file.sha256))) throw recordInDoubt();
  for (const hash of hashes) {
    if ((await storedHash(platform.files, hash)) !== hash) throw recordInDoubt();
    await making.pause(null);
  }

  const printed = await dossier(making, subject);
  const events = Buffer.from(JSON.stringify(proofs, null, 2));
  const manifest: Manifest = {
    format: 1,
    organisation: { id: caller.orgId, name: caller.directory.organisation.name },
    hazard: { id: hazard.id, number: hazard.number },
    madeBy: caller.name,
    madeAt: toIso(caller.now),
    publicKey: key.publicKey,
    files: { [PACK.dossier]: sha256(printed), [PACK.events]: sha256(events), ...evidence },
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
