import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Headers for every reply that does not bring its own policy, as the web app's do. */
export const securityHeaders = ({ isHttps }) => {
  const transport = isHttps ? { 'strict-transport-security': 'max-age=31536000' } : {};
  return (request, reply, payload, done) => {
    if (!reply.hasHeader('content-security-policy')) reply.headers(API_HEADERS);
    reply.headers(transport);
    done();
  };
};

// Below this a reply fits a few round trips, and compressing it would cost more than it saves.
const LARGE_REPLY = 64 * 1024;

const compress = promisify(gzip);

/** A first sync can be megabytes of JSON, sent to a phone in a cellar. */
export const compressLargeText = (request, reply, payload, done) => {
  if (typeof payload !== 'string' || payload.length < LARGE_REPLY) return done();
  reply.header('vary', 'accept-encoding');
  if (!/\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(request.headers['accept-encoding'])) return done();
  compress(payload, { level: constants.Z_BEST_SPEED }).then((compressed) => {
    reply.header('content-encoding', 'gzip');
    done(null, compressed);
  }, done);
};
