import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';

import { CameraRefusal } from '@safety/domain/devices/video/refusals';

import { hostOf, isGranted } from '../../platform/networks';

const DEFAULT_PORTS: Record<string, number> = { 'rtsp:': 554, 'http:': 80 };

export type Resolver = (hostname: string) => Promise<string[]>;

/** A checked address. Connect to `ip`: the name could answer differently next time. */
export interface CameraTarget {
  url: URL;
  ip: string;
  port: number;
}

async function systemResolver(hostname: string): Promise<string[]> {
  return (await lookup(hostname, { all: true, order: 'ipv4first' })).map(({ address }) => address);
}

/** Refuses an address unless it is RTSP or HTTP and lies in one of `networks`. Connects nowhere. */
export async function checkCameraAddress(
  address: string,
  networks: readonly string[],
  resolve: Resolver = systemResolver,
): Promise<CameraTarget> {
  const url = URL.parse(address);
  const defaultPort = url && DEFAULT_PORTS[url.protocol];
  // A `#` is nearly always part of a password, and cuts the real host off.
  if (!url?.hostname || !defaultPort || url.hash) throw new CameraRefusal('camera_address_invalid');
  if (networks.length === 0) throw new CameraRefusal('camera_not_allowed');

  const host = hostOf(url);
  const found = isIP(host) ? [host] : await resolve(host).catch(() => []);
  if (found.length === 0) throw new CameraRefusal('camera_name_unknown');
  const ip = found.find((each) => isGranted(each, networks));
  if (!ip) throw new CameraRefusal('camera_not_allowed');
  return { url, ip, port: Number(url.port || defaultPort) };
}
