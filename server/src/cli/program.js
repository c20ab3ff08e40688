import { Argument, Command } from 'commander';
import { IMPORT_KINDS } from '../../../domain/schemas/imports.js';
import { keepHeapSmall } from '../hosting/heap.js';
import { RELEASE } from '../release.js';
import {
  addressOptions,
  companyOption,
  importOptions,
  serveOptions,
  storeOptions,
} from './options.js';

export const program = new Command(RELEASE.name)
  .description(RELEASE.description)
  .version(RELEASE.version)
  .showHelpAfterError('Add --help to see how it is used.');

/** A command's module loads only when it runs, so that a server holds no more than it needs. */
const command = (usage, description, options, load) => {
  const added = program.command(usage).description(description);
  options.forEach((option) => added.addOption(option));
  return added.action(async (...args) => (await load())(...args));
};

command(
  'serve',
  'serve the API at / and the web app at /app/',
  [...storeOptions(), ...addressOptions(), ...serveOptions()],
  async () => {
    keepHeapSmall();
    return (await import('./serve.js')).serve;
  },
);

command(
  'invite <email>',
  'print a link that founds a company, adds a manager or resets a password',
  [...storeOptions(), companyOption('join this company as a manager'), ...addressOptions()],
  async () => (await import('./invite.js')).invite,
);

command(
  'demo',
  'serve a sample company from a temporary folder',
  addressOptions(),
  async () => (await import('./demo.js')).demo,
);

command(
  'backup <file>',
  'write everything to one file; works beside a running server',
  storeOptions(),
  async () => (await import('./backup.js')).backup,
);

command(
  'restore <file>',
  'load a backup into an empty folder or database',
  storeOptions(),
  async () => (await import('./backup.js')).restore,
);

command(
  'import',
  'add customers with their devices, stock or services from a CSV file',
  [...storeOptions(), companyOption('needed if there are several'), ...importOptions()],
  async () => (await import('./import.js')).importCsv,
)
  .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
  .argument('<file>', 'the CSV file');
