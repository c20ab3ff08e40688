import { chromium } from 'playwright-core';
import { findProgram, skipWithout } from '../../server/test/support/programs.js';

const findChromium = () =>
  process.env.CHROMIUM_BIN ??
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome', 'chrome.exe'],
    [
      '/Applications/Google Chrome.app/Contents/MacOS',
      'C:\\Program Files\\Google\\Chrome\\Application',
    ],
  );

/** A test's `skip` option: false, or why it cannot run. */
export const skipWithoutChromium = () =>
  skipWithout(
    findChromium(),
    'Chromium was not found. Install it (apt install chromium), or set CHROMIUM_BIN to it',
  );

export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
