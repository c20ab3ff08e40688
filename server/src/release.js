import { readFileSync } from 'node:fs';

export const RELEASE = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
