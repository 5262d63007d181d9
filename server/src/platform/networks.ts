import { BlockList, isIP } from 'node:net';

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

export function isGranted(ip: string, networks: readonly string[]): boolean {
  const widest = GUARDED.map(parseNetwork).find(({ holds }) => holds(ip))?.prefix ?? 0;
  return networks.map(parseNetwork).some(({ holds, prefix }) => holds(ip) && prefix >= widest);
}

/** An IPv6 address comes without its brackets. */
export function hostOf(url: URL): string {
  return url.hostname.replace(/^\[|\]$/g, '');
}

/**
 * For a request that is made by name. The name itself must be granted, since it could resolve to a
 * granted network for the check and to another for the request.
 */
export function isHostGranted(url: URL, granted: readonly string[]): boolean {
  const host = hostOf(url);
  const networks = granted.filter((each) => isIP(each.split('/')[0] ?? ''));
  return isIP(host) ? isGranted(host, networks) : granted.includes(host);
}
