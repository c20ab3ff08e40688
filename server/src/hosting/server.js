import { buildApp } from '../app.js';
import { keepHouse } from './housekeeping.js';
import { loggerOptions } from './log.js';
import { compressLargeText, securityHeaders } from './replyHooks.js';
import { webApp } from './webApp.js';

const UPLOAD_TIMEOUT_MS = 300_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The API and the web app, listening. */
export const startServer = async (db, address, options) => {
  const listeningUrl = () => address.urlAt(app.server.address().port);
  let { publicUrl } = options;
  const app = buildApp({
    db,
    publicUrl: () => publicUrl,
    fastifyOptions: {
      https: options.certificate,
      logger: loggerOptions(options.logLevel),
      requestTimeout: UPLOAD_TIMEOUT_MS,
      // Only the nearest hop: what stands before it in the header is the caller's own claim.
      trustProxy: options.behindProxy ? (peer, hop) => hop === 0 : false,
    },
  });
  const isHttps = address.usesTls || Boolean(publicUrl?.startsWith('https:'));
  app.addHook('onSend', securityHeaders({ isHttps }));
  app.addHook('onSend', compressLargeText);
  app.register(webApp);
  app.addHook('onClose', await keepHouse(db, app.log));

  await app.listen({ host: address.ip, port: options.port });
  publicUrl ??= listeningUrl();
  return { app, listeningUrl: listeningUrl(), publicUrl };
};

/** On SIGTERM or Ctrl-C, finishes the requests under way, cleans up and exits. */
export const closeOnSignal = (app, cleanUp) => {
  let closing;
  const close = async () => {
    // A kept-alive connection falls idle after its reply, and would hold the server open.
    setInterval(() => app.server.closeIdleConnections(), 50);
    const timeUp = new Promise((resolve) => setTimeout(resolve, SHUTDOWN_TIMEOUT_MS));
    await Promise.race([app.close().then(cleanUp), timeUp]);
    process.exit(0);
  };
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (closing ??= close()));
};
