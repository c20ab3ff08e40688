import { InvalidArgumentError, Option } from 'commander';
import { READING_CHOICES } from '../../../domain/schemas/imports.js';

/** Each flag has a variable: `--public-url` is `BOILER_SERVICE_PUBLIC_URL`. */
const option = (flags, description) => {
  const made = new Option(flags, description);
  return made.env(`BOILER_SERVICE_${made.name().toUpperCase().replaceAll('-', '_')}`);
};

const checked = (isValid, advice) => (value) => {
  if (!isValid(value)) throw new InvalidArgumentError(advice);
  return value;
};

const notBlank = checked((value) => value.trim(), 'It must not be empty.');

const portNumber = checked(
  (value) => /^\d+$/.test(value) && value <= 65535,
  'It must be a number from 0 to 65535.',
);

const bareAddress = checked(
  (value) => URL.canParse(value) && /^https?:\/\/[^/?#@]+\/?$/i.test(value),
  'It must be an address without a path, such as https://service.example.com.',
);

export const storeOptions = () => [
  option('--data <dir>', 'folder of the embedded database').default('data').argParser(notBlank),
  option('--database-url <url>', 'use PostgreSQL: postgres://user:password@host/name').conflicts(
    'data',
  ),
];

export const addressOptions = () => [
  option('--port <number>', 'port to listen on; 0 takes a free one')
    .default(3000)
    .argParser((value) => Number(portNumber(value))),
  option('--host <address>', 'address to listen on').default('127.0.0.1').argParser(notBlank),
  option('--public-url <url>', 'the address that users open, for links').argParser(
    (value) => new URL(bareAddress(value)).origin,
  ),
];

export const serveOptions = () => [
  option('--tls-cert <file>', 'certificate chain, as PEM'),
  option('--tls-key <file>', 'its private key, as PEM'),
  option('--behind-proxy', 'trust the forwarded headers of one reverse proxy'),
  option('--log-level <level>', 'info adds a line for each request')
    .choices(['error', 'warn', 'info'])
    .default('warn'),
];

export const importOptions = () => [
  option('--preview', 'show what would be added, and add nothing'),
  ...Object.entries({
    decimal_mark: 'what stands before the decimals, where the file does not show it',
    date_order: 'how to read 01/02/2024, where the file does not show it',
    encoding: 'the code page of a file that is not Unicode',
  }).map(([name, description]) =>
    option(`--${name.replace('_', '-')} <choice>`, description).choices(READING_CHOICES[name]),
  ),
];

export const companyOption = (description) =>
  option('--company <id>', description).argParser(notBlank);
