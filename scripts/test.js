import { CHECKS } from './support/checks.js';
import { installServer } from './support/install.js';
import { SUITES } from './support/suites.js';

const STEPS = { ...CHECKS, ...SUITES };
const USUAL = ['server', 'postgres', 'app', 'browser'];

const asked = process.argv.slice(2).flatMap((name) => (name === 'all' ? Object.keys(STEPS) : name));
if (!asked.every((name) => Object.hasOwn(STEPS, name))) {
  console.error(`Usage: npm test -- [all | ${Object.keys(STEPS).join(' | ')}]...`);
  process.exit(2);
}

await installServer();
const results = [];
for (const name of asked.length > 0 ? asked : USUAL) {
  console.log(`\n=== ${name} ===`);
  const began = Date.now();
  const counts = { passed: 0, failed: 0, skipped: 0, ...(await STEPS[name]()) };
  results.push({ name, ...counts, seconds: Math.round((Date.now() - began) / 1000) });
}

console.log();
for (const { name, passed, failed, skipped, seconds, note } of results) {
  const outcome = `pass ${passed}, fail ${failed}, skip ${skipped} (${seconds} s)`;
  console.log(`${name.padEnd(10)}${note ? `SKIPPED: ${note}` : outcome}`);
}
const total = (key) => results.reduce((sum, result) => sum + result[key], 0);
const failed = total('failed') + (process.env.FAIL_ON_SKIP ? total('skipped') : 0);
console.log(`${total('passed')} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
