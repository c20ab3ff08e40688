import { buildWebApp } from './support/webBuild.js';

await buildWebApp();
console.error('The web app in server/web is up to date.');
