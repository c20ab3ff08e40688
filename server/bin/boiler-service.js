#!/usr/bin/env node
import { explainFailure } from '../src/cli/failures.js';
import { program } from '../src/cli/program.js';

// Data, keys and backups are for their owner only.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${explainFailure(error)}`);
  process.exit(1);
}
