import { Platform } from 'react-native';
import { Problem } from './Problem';

/** The web app talks only to the server that served it. A phone is told which server to use. */
export const ownServer = Platform.OS === 'web' ? window.location.origin : null;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1])$/;

const refusal = (code) => new Problem('invalid_input', { fields: { server: { code } } });

/**
 * The origin of a typed address or a pasted link. Only a development build may send a password
 * over a network in plain HTTP.
 */
export const serverOrigin = (typed) => {
  if (ownServer) return ownServer;
  const text = typed?.trim() ?? '';
  const address = text.includes('://') ? text : `https://${text}`;
  if (!/^https?:\/\/\S+$/i.test(address) || !URL.canParse(address)) {
    throw refusal('not_a_server_address');
  }
  const { protocol, hostname, origin } = new URL(address);
  if (protocol === 'http:' && !__DEV__ && !LOOPBACK.test(hostname)) {
    throw refusal('insecure_server');
  }
  return origin;
};
