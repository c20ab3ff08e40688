import { foundingInvite, inviteUrl } from '../accounts/invites.js';
import { resolveAddress } from '../hosting/address.js';
import { closeOnSignal, startServer } from '../hosting/server.js';
import { loadCertificate } from '../hosting/tls.js';
import { openStore } from './store.js';

export const serve = async (options) => {
  const address = await resolveAddress(options);
  const certificate = address.usesTls ? await loadCertificate(options, address) : undefined;
  const db = await openStore(options);
  const { app, listeningUrl, publicUrl } = await startServer(db, address, {
    ...options,
    certificate,
  });
  closeOnSignal(app, () => db.destroy());
  if (certificate) {
    process.on('SIGHUP', () =>
      loadCertificate(options, address).then(
        (renewed) => app.server.setSecureContext(renewed),
        (error) => app.log.error({ err: error }, 'the old certificate stays in use'),
      ),
    );
  }

  const founding = await foundingInvite(db);
  const nextStep = founding
    ? `Set up your company with this one-time link:\n${inviteUrl(publicUrl, founding)}`
    : `Open ${publicUrl}/app/`;
  console.log(`Listening on ${listeningUrl}\n${nextStep}`);
};
