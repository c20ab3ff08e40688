import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { startCommand, temporaryFolder } from '../../server/test/support/command.js';
import { launchChromium, skipWithoutChromium } from './chromium.js';

const RESULTS = join(import.meta.dirname, '../../test-results');

const SCREENS = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  desktop: { viewport: { width: 1280, height: 800 } },
};

/** Notes every uncaught error, breach of the content security policy and request to another host. */
const watch = (context, serverUrl, faults) => {
  context.on('weberror', (webError) => faults.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) faults.push(`Request to ${origin}`);
  });
};

const savePictures = (name, pages) =>
  Promise.allSettled(
    pages.map((page, index) =>
      page.screenshot({ path: join(RESULTS, `${name.replace(/\W+/g, '-')}-${index}.png`) }),
    ),
  );

/**
 * A test in Chromium against a real server of its own: an empty one, or the sample company with
 * `{ demo: true }`. Each `openPage('phone' | 'desktop', contextOptions)` is another person's device,
 * whose addresses are relative to the server. A failure leaves pictures in test-results/.
 */
export const browserTest = (name, run, { demo = false, env } = {}) =>
  test(name, { skip: skipWithoutChromium() }, async (t) => {
    const server = await startCommand(
      t,
      demo ? ['demo'] : ['serve', '--data', temporaryFolder(t)],
      { env },
    );
    const browser = await launchChromium();
    const faults = [];
    const pages = [];
    const openPage = async (screen = 'phone', contextOptions = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        locale: 'en-GB',
        ...SCREENS[screen],
        ...contextOptions,
      });
      watch(context, server.url, faults);
      pages.push(await context.newPage());
      return pages.at(-1);
    };

    try {
      await run({ server, openPage, t });
      assert.deepEqual(faults, []);
    } catch (error) {
      faults.forEach((fault) => t.diagnostic(fault));
      await savePictures(name, pages);
      throw error;
    } finally {
      await browser.close();
    }
  });
