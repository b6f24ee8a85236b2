import { isIPv6, SocketAddress } from 'node:net';
import type { FastifyRequest } from 'fastify';

/** Who a limit counts: an IPv4 address, or an IPv6 /64, since one customer holds all of that. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ip?.includes(':') || ip.includes('.') || !isIPv6(ip)) return ip;
  const [head = [], tail = []] = new SocketAddress({ address: ip, family: 'ipv6' }).address
    .split('::')
    .map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
