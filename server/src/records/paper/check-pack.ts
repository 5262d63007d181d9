import { createHash } from 'node:crypto';
import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import yauzl from 'yauzl';

import { type EventProof, proofHolds } from '../../audit/chain';
import { fingerprintOf, isSignedBy } from '../../audit/signing';
import { hashesIn, promisesIn } from '../verify/references';
import { type Manifest, manifestSchema, PACK, PACK_PURPOSE } from './manifest';

const LARGEST_TEXT = 64 * 1024 * 1024;

/** The pack was read, and is not what was signed. */
export class PackFault extends Error {}

type Contents = Map<string, { hash: string; text: string }>;

/** Nothing is unpacked to disk, and only the three small texts are kept in memory. */
async function readPack(path: string): Promise<Contents> {
  const zip = await promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open)(path, {
    lazyEntries: true,
  });
  const open = promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip));
  const contents: Contents = new Map();
  const entries = on(zip, 'entry', { close: ['end'] });
  zip.readEntry();
  for await (const [entry] of entries as AsyncIterable<[yauzl.Entry]>) {
    const name = entry.fileName;
    if (contents.has(name)) throw new PackFault(`${JSON.stringify(name)} is in the pack twice.`);
    const keep =
      [PACK.manifest, PACK.signature, PACK.events].includes(name) &&
      entry.uncompressedSize <= LARGEST_TEXT;
    const hash = createHash('sha256');
    const chunks: Buffer[] = [];
    for await (const chunk of await open(entry)) {
      hash.update(chunk);
      if (keep) chunks.push(chunk);
    }
    if (!name.endsWith('/'))
      contents.set(name, { hash: hash.digest('hex'), text: Buffer.concat(chunks).toString() });
    zip.readEntry();
  }
  return contents;
}

function manifestOf(text: string): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new PackFault(`${PACK.manifest} is missing or is not a manifest.`);
  }
}

/** Needs only the file. Throws a PackFault for the first thing that is wrong. */
export async function checkPack(
  path: string,
  fingerprint: string,
): Promise<{ manifest: Manifest; events: number }> {
  const contents = await readPack(path);
  const textOf = (name: string): string => contents.get(name)?.text ?? '';
  const manifest = manifestOf(textOf(PACK.manifest));
  const { publicKey, files, missing } = manifest;
  if (fingerprintOf(publicKey) !== fingerprint)
    throw new PackFault('It was signed with another key.');
  if (!(await isSignedBy(publicKey, PACK_PURPOSE, textOf(PACK.manifest), textOf(PACK.signature)))) {
    throw new PackFault(`${PACK.manifest} does not match its signature.`);
  }
  for (const [name, hash] of Object.entries(files)) {
    const actual = contents.get(name)?.hash;
    if (actual !== hash) throw new PackFault(`${name} ${actual ? 'was changed' : 'is missing'}.`);
  }
  const listed = [PACK.manifest, PACK.signature, ...Object.keys(files)];
  const added = [...contents.keys()].find((name) => !listed.includes(name));
  if (added !== undefined) throw new PackFault(`${JSON.stringify(added)} was added.`);

  const proofs: EventProof[] = JSON.parse(textOf(PACK.events));
  for (const proof of proofs) {
    const { event } = proof;
    if (event.entityId !== manifest.hazard.id || !(await proofHolds(proof, publicKey))) {
      throw new PackFault(`Event ${event.id} is not as it was sealed.`);
    }
    const kept = promisesIn(event).filter((hash) => !Object.values(missing).includes(hash));
    const absent = [...hashesIn(event), ...kept].find(
      (hash) => !Object.values(files).includes(hash),
    );
    if (absent) throw new PackFault(`Event ${event.id} names a file that is not here: ${absent}.`);
  }
  return { manifest, events: proofs.length };
}
