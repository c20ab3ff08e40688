import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { assertAccessible } from './support/accessibility.js';
import { browserTest } from './support/browserTest.js';
import { chooseFile } from './support/files.js';
import { assertFitsAndTappable } from './support/layout.js';
import { button } from './support/orderScreen.js';
import { signIn } from './support/signIn.js';

const SIZES = { phone: { viewport: { width: 320, height: 640 } }, desktop: {} };
const LANGUAGES = { en: 'English', es: 'Español' };
const FAULTY_FILE = 'Name;Address;Type;Make;Warranty end\nSample;1 Road;boiler;Sample;03/04/2027\n';

// A text that has no translation shows as its key.
const BARE_KEY = /\b(common|auth|customers|warehouse|timeSheet|reports|users|settings|work)\.\w+/;

const wordsIn = (language) => (key) => {
  const [area, ...path] = key.split('.');
  const file = new URL(`../app/locales/${language}/${area}.json`, import.meta.url);
  return path.reduce((texts, name) => texts[name], JSON.parse(readFileSync(file)));
};

/** Each step is what to do, and a text that shows once its screen is whole. */
const tour = (page, t) => {
  const open = (path) => () => page.goto(`/app/${path}`);
  const press = (key) => () => button(page, t(key)).click();
  const row = (name) => () => page.getByRole('button', { name }).click();
  const leaveThen = (key, next) => async () => {
    await press(key)();
    await next();
  };
  return [
    [open('customers'), 'Sample Bakery'],
    [row('Sample Bakery'), t('customers.orders')],
    [row('SMP-48210'), t('customers.history.title')],
    [press('customers.device.edit'), t('common.device.siteHint')],
    [open('customer-editor'), t('common.customer.address')],
    [open('warehouse'), 'Circulation pump'],
    [row('Circulation pump'), t('warehouse.reason.receipt')],
    [press('warehouse.movement.adjustment.action'), t('warehouse.movement.after')],
    [leaveThen('common.cancel', press('warehouse.edit')), t('warehouse.changesByMovement')],
    [open('users'), 'Sample Fitter'],
    [row('Sample Fitter'), t('common.status.assigned')],
    [press('users.newPasswordLink'), t('users.link.text')],
    [leaveThen('common.done', press('common.screens.TimeSheet')), t('common.today')],
    [press('timeSheet.previousWeek'), '08:00–16:30'],
    [press('timeSheet.add'), t('timeSheet.worked')],
    [press('common.save'), t('common.checkFields')],
    [open('user-editor'), t('users.hourlyRateHint')],
    [open('reports'), /^\d,?000$/],
    [press('reports.payroll.title'), /\d{3} h/],
    [open('settings'), t('settings.account')],
    [row(t('settings.password.title')), t('settings.password.current')],
    [open('company'), t('settings.company.vatNumber')],
    [open('price-list'), 'Annual service'],
    [row('Annual service'), t('settings.priceList.priceHint')],
    [open('import'), t('settings.import.yourFile')],
    [() => chooseFile(page, t('settings.import.choose'), FAULTY_FILE), '03/04/2027'],
  ];
};

browserTest(
  'the office’s screens are accessible, and fit, in both languages at both sizes',
  async ({ server, openPage, t: test }) => {
    for (const [screen, size] of Object.entries(SIZES)) {
      const page = await openPage(screen, size);
      await signIn(page, server.people[0]);
      for (const [language, name] of Object.entries(LANGUAGES)) {
        await page.goto('/app/settings');
        await page.getByRole('radio', { name }).click();
        await test.test(`${screen}, ${name}`, async () => {
          for (const [act, text] of tour(page, wordsIn(language))) {
            await act();
            await page.getByText(text).filter({ visible: true }).first().waitFor();
            await assertAccessible(page);
            await assertFitsAndTappable(page);
            assert.doesNotMatch(await page.locator('body').innerText(), BARE_KEY);
          }
        });
      }
    }
  },
  { demo: true },
);
