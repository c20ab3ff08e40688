import { lookup } from 'node:dns/promises';
import { BlockList, isIP, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { OperatorError } from '../operatorError.js';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const isLoopback = (host) =>
  host === 'localhost' || (isIP(host) > 0 && LOOPBACK.check(host, `ipv${isIP(host)}`));

const hostOf = (url) => new URL(url).hostname.replace(/^\[|\]$/g, '');

// Nobody can open 0.0.0.0, so a link names this machine's address on its network.
const reachableHost = (host) => {
  if (host !== '0.0.0.0' && host !== '::') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  const outward = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return outward?.address ?? '127.0.0.1';
};

/**
 * Where the server listens, and whether with TLS. That is decided on the very address that gets
 * bound, so no name can pass for loopback.
 */
export const resolveAddress = async (options, { allowPlainHttp = false } = {}) => {
  const { host, publicUrl, tlsCert, tlsKey } = options;
  if (!allowPlainHttp && publicUrl?.startsWith('http:') && !isLoopback(hostOf(publicUrl))) {
    throw new OperatorError('--public-url must start with https://, unless it names this machine');
  }
  const { address: ip } = await lookup(host);
  const usesTls = Boolean(tlsCert || tlsKey) || !(allowPlainHttp || isLoopback(ip));
  const name = reachableHost(host);
  return {
    ip,
    usesTls,
    names: [...new Set([publicUrl ? hostOf(publicUrl) : name, name, 'localhost', '127.0.0.1'])],
    urlAt: (port) => `${usesTls ? 'https' : 'http'}://${isIPv6(name) ? `[${name}]` : name}:${port}`,
  };
};
