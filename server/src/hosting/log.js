// Only what is named here reaches the log: no header, body or query, and none of the values that a
// database puts in an error's detail.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url, ip: request.ip }),
  res: (reply) => ({ status: reply.statusCode }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

/** Fastify's `logger` option: JSON lines on stderr. */
export const loggerOptions = (level = 'warn') => {
  // A log that cannot be written, on a full disk say, must not stop the server.
  process.stderr.on('error', () => {});
  return {
    level,
    serializers,
    stream: process.stderr,
    // Some of Fastify's own messages quote the address that was asked for.
    hooks: { streamWrite: (line) => line.replace(/\?\w+=[^\s"\\]*/g, '') },
  };
};
