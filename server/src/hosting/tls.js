import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { DAY_MS } from '../../../domain/calendar.js';
import { OperatorError } from '../operatorError.js';

// Apple's systems refuse a certificate that lasts more than 825 days.
const LIFETIME_MS = 800 * DAY_MS;
const RENEWAL_MS = 30 * DAY_MS;

const readOperatorsCertificate = ({ tlsCert, tlsKey }) => {
  if (!tlsCert || !tlsKey) throw new OperatorError('Give both --tls-cert and --tls-key');
  const pair = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
  try {
    createSecureContext(pair);
    if (new X509Certificate(pair.cert).checkPrivateKey(createPrivateKey(pair.key))) return pair;
  } catch (error) {
    throw new OperatorError(
      `${tlsCert} and ${tlsKey} are not a PEM certificate and its key (${error.reason ?? error.message})`,
    );
  }
  throw new OperatorError(`${tlsKey} is not the key of ${tlsCert}`);
};

const stillServes = (pem, names) => {
  const certificate = new X509Certificate(pem);
  const covers = (name) => (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name));
  return names.every(covers) && Date.parse(certificate.validTo) > Date.now() + RENEWAL_MS;
};

const makeCertificate = async (names) => {
  const { generate } = await import('selfsigned');
  const altNames = names.map((name) =>
    isIP(name) ? { type: 7, ip: name } : { type: 2, value: name },
  );
  const made = await generate([{ name: 'commonName', value: 'Boiler Service' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - DAY_MS),
    notAfterDate: new Date(Date.now() + LIFETIME_MS),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames },
    ],
  });
  return `${made.cert.trim()}\n${made.private.trim()}\n`;
};

/** Certificate and key share a file, so that no crash can leave one without the other. */
const keepOwnCertificate = async (folder, names) => {
  const file = join(folder, 'self-signed.pem');
  if (!existsSync(file) || !stillServes(readFileSync(file), names)) {
    mkdirSync(folder, { recursive: true });
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, await makeCertificate(names), { flush: true });
    renameSync(draft, file);
  }
  const pem = readFileSync(file);
  console.error(
    `Using the self-signed certificate in ${file}. Browsers warn about it and the phone app refuses it: see --tls-cert.\n` +
      `Its SHA-256 fingerprint is ${new X509Certificate(pem).fingerprint256}`,
  );
  return { cert: pem, key: pem };
};

export const loadCertificate = async (options, { names }) =>
  options.tlsCert || options.tlsKey
    ? readOperatorsCertificate(options)
    : keepOwnCertificate(options.data, names);
