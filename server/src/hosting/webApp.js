import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { Problem } from '../problem.js';

const ROOT = join(import.meta.dirname, '../../web');
const HASHED_NAME = /[.-][\da-f]{32}\b[^/\\]*$/;
const FILE_NAME = /\.\w+$/;

// Skia is WebAssembly, React Native for Web writes its styles at run time, and signatures and PDFs
// are shown from memory.
const POLICY = {
  'default-src': ["'self'"],
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'font-src': ["'self'", 'data:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'self'"],
};

// The PDF viewer is one page with its script inside. Its sandbox keeps it from the app's storage
// and from the network.
const VIEWER_PAGE = /^assets[/\\].*\.html(\.br|\.gz)?$/;
const VIEWER_POLICY = [
  'sandbox allow-scripts',
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data: blob:',
  "frame-ancestors 'self'",
].join('; ');

const setHeaders = (reply, path) => {
  const name = relative(ROOT, path);
  const isHashed = HASHED_NAME.test(name);
  reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  if (VIEWER_PAGE.test(name)) reply.header('content-security-policy', VIEWER_POLICY);
};

const pages = async (app) => {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    strictTransportSecurity: false,
  });
  await app.register(staticFiles, {
    root: ROOT,
    preCompressed: true,
    cacheControl: false,
    setHeaders,
  });

  // The app has addresses of its own, such as /app/orders. A missing file must stay an error, or a
  // page of HTML would be run as a script.
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method);
    if (!isPage || FILE_NAME.test(request.url.split('?')[0])) throw new Problem('not_found');
    if (existsSync(join(ROOT, 'index.html'))) return reply.sendFile('index.html');
    return reply.code(503).send('The web app has not been built. Run: npm run build');
  });
};

/** The exported app at /app/. */
export const webApp = async (app) => {
  for (const path of ['/', '/app']) {
    app.get(path, { config: { access: 'public' } }, (request, reply) => reply.redirect('/app/'));
  }
  await app.register(pages, { prefix: '/app' });
};
