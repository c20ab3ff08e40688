// Forked by the app's tests, which cannot load the server's modules themselves.
import { startTestServer } from './testServer.js';

const { url } = await startTestServer();
process.on('disconnect', () => process.exit());
process.send({ url });
