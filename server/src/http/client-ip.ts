import {isIP, isIPv6} from 'node:net';
import {getConnInfo} from '@hono/node-server/conninfo';
import type {Context} from 'hono';
import {expandIPv6} from 'hono/utils/ipaddr';
import type {PublicEnv} from './router.ts';

/** Each trusted proxy appends one entry; earlier entries are the client's own claim. */
function getForwardedIp(context: Context<PublicEnv>): string | undefined {
  const {trustedProxyCount} = context.var.dependencies;
  if (trustedProxyCount === 0) {
    return undefined;
  }
  const entry = context.req
    .header('X-Forwarded-For')
    ?.split(',')
    .at(-trustedProxyCount)
    ?.trim();
  return entry && isIP(entry) ? entry : undefined;
}

/** Returns the IPv4 address, or the /64 prefix that one IPv6 subscriber holds. */
export function getClientIp(context: Context<PublicEnv>): string {
  const address =
    getForwardedIp(context) ?? getConnInfo(context).remote.address ?? 'unknown';
  const unmappedAddress = address.replace(/^::ffff:(?=\d+\.)/, '');
  return isIPv6(unmappedAddress)
    ? expandIPv6(unmappedAddress).split(':').slice(0, 4).join(':')
    : unmappedAddress;
}
