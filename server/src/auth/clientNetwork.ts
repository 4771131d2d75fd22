import ipaddr from 'ipaddr.js';

/** One subscriber has at least a /64, and can use any address in it. */
const IPV6_PREFIX_LENGTH = 64;

/** Returns the IPv4 address or the IPv6 prefix by which attempts from `address` are counted. */
export function getClientNetwork(address = ''): string {
  if (!ipaddr.isValid(address)) return address;
  // `process` converts an IPv4-mapped address, which a dual-stack socket reports, to IPv4.
  const parsed = ipaddr.process(address);
  if (parsed.kind() === 'ipv4') return parsed.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
