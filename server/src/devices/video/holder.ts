import { pathTo } from '@safety/domain/common/endpoint';
import { videoApi } from '@safety/domain/devices/video/api';

import type { Row } from '../../platform/db/tables';
import type { Platform } from '../../platform/services';
import { readRunFile, type Run } from './hls';

const PURPOSE = 'relay-pass';
const LONGEST_FETCH_MS = 3000;

/** Asks the process that runs a relay for one of its files. Throws if it cannot be reached. */
export async function fetchFromHolder(
  { keys }: Platform,
  { id, run, holderUrl }: Row<'relays'>,
  file: string,
): Promise<Buffer | null> {
  const pass = keys.sign(PURPOSE, { id, run } satisfies Run);
  const response = await fetch(`${holderUrl}/api${pathTo(videoApi.relayed, { pass, file })}`, {
    redirect: 'error',
    signal: AbortSignal.timeout(LONGEST_FETCH_MS),
  });
  const content = Buffer.from(await response.arrayBuffer());
  return response.ok ? content : null;
}

/** The holder's side. It reads only its own disk, so a wrong address cannot make a loop. */
export async function fileForPeer(
  platform: Platform,
  pass: string,
  file: string,
): Promise<Buffer | null> {
  const run = platform.keys.verify<Run>(PURPOSE, pass);
  return run && readRunFile(platform, run, file);
}
