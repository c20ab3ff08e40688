import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { launchChromium, skipWithoutChromium } from '../e2e/support/chromium.js';
import { signIn } from '../e2e/support/signIn.js';
import { startCommand } from '../server/test/support/command.js';
import { managerScenes } from './screenshots/managerScenes.js';
import { savePicture, sideBySide } from './screenshots/pictures.js';
import { technicianScenes } from './screenshots/technicianScenes.js';
import { ROOT } from './support/run.js';
import { buildWebApp } from './support/webBuild.js';

// Retakes the guides' pictures from the sample company.

const FOLDER = join(ROOT, 'docs/screenshots');
const PHONE = { viewport: { width: 390, height: 860 }, deviceScaleFactor: 1.5 };
const DESK = { viewport: { width: 1280, height: 800 } };
const ANIMATIONS_MS = 700;

const STRIPS = {
  overview: ['myOrders', 'parts', 'signature'],
  recording: ['partPicker', 'travel', 'summary'],
  afterwards: ['record', 'timeSheet', 'offline'],
};

const missing = skipWithoutChromium();
if (missing) throw new Error(missing);
await buildWebApp();
const demo = await startCommand({ after: (stop) => process.once('exit', stop) }, ['demo']);
const browser = await launchChromium();

/** Plays the scenes as the demo's first person in a role, and gives a picture for each name. */
const play = async (role, screen, scenes) => {
  const page = await browser.newPage({ baseURL: demo.url, locale: 'en-GB', ...screen });
  await signIn(
    page,
    demo.people.find((person) => person.role === role),
  );
  const pictures = {};
  await scenes(page, async (name) => {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATIONS_MS);
    pictures[name] = await page.screenshot();
    console.error(`Took ${name}`);
  });
  return pictures;
};

try {
  const pictures = await play('manager', DESK, managerScenes);
  const phone = await play('internal', PHONE, technicianScenes);
  for (const [name, parts] of Object.entries(STRIPS)) {
    pictures[name] = await sideBySide(parts.map((part) => phone[part]));
  }
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const [name, picture] of Object.entries(pictures)) {
    await savePicture(picture, join(FOLDER, `${name}.png`));
  }
} finally {
  await browser.close();
  await demo.stop();
}
