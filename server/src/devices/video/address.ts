import { lookup } from 'node:dns/promises';
import { BlockList, isIP } from 'node:net';

import { CameraRefusal } from '@safety/domain/devices/video/refusals';

const DEFAULT_PORTS: Record<string, number> = { 'rtsp:': 554, 'http:': 80 };

/**
 * The server itself and the cloud metadata service. Granting a wider network does not include
 * these.
 */
const GUARDED = [
  '0.0.0.0/8',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '100.100.100.200/32',
  '::/127',
  'fe80::/10',
  'fd00:ec2::254/128',
];

export type Resolver = (hostname: string) => Promise<string[]>;

/** A checked address. Connect to `ip`: the name could answer differently next time. */
export interface CameraTarget {
  url: URL;
  ip: string;
  port: number;
}

const familyOf = (ip: string): 'ipv4' | 'ipv6' => (isIP(ip) === 6 ? 'ipv6' : 'ipv4');

/** Its prefix is counted as in IPv6, so that the two families compare. */
function parseNetwork(network: string): { holds(ip: string): boolean; prefix: number } {
  const [base = '', given] = network.split('/');
  const bits = isIP(base) === 6 ? 128 : 32;
  const prefix = Number(given ?? bits);
  const list = new BlockList();
  list.addSubnet(base, prefix, familyOf(base));
  return { holds: (ip) => list.check(ip, familyOf(ip)), prefix: prefix + 128 - bits };
}

function isGranted(ip: string, networks: readonly string[]): boolean {
  const widest = GUARDED.map(parseNetwork).find(({ holds }) => holds(ip))?.prefix ?? 0;
  return networks.map(parseNetwork).some(({ holds, prefix }) => holds(ip) && prefix >= widest);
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

  const host = url.hostname.replace(/^\[|\]$/g, '');
  const found = isIP(host) ? [host] : await resolve(host).catch(() => []);
  if (found.length === 0) throw new CameraRefusal('camera_name_unknown');
  const ip = found.find((each) => isGranted(each, networks));
  if (!ip) throw new CameraRefusal('camera_not_allowed');
  return { url, ip, port: Number(url.port || defaultPort) };
}
