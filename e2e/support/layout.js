import assert from 'node:assert/strict';

const TOUCH_TARGET = 48;

/** Scales the app's type as a phone's text size setting would, until the page is next loaded. */
export const enlargeText = (page, scale) =>
  page.evaluate((factor) => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * factor}px`;
        }
      }
    }
  }, scale);

/** Fails on a control that is too small for a gloved thumb, or that runs off the screen's side. */
export const assertFitsAndTappable = async (page) => {
  const faults = await page.evaluate((size) => {
    const controls = document.querySelectorAll('button, input, textarea, [role=tab], [role=radio]');
    return [...controls]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const { left, right, width, height } = control.getBoundingClientRect();
        const isFine = Math.min(width, height) > size - 1 && left >= 0 && right <= innerWidth + 1;
        const name = control.ariaLabel ?? control.textContent;
        return isFine ? [] : `${name}: ${width} × ${height}, from ${left} to ${right}`;
      });
  }, TOUCH_TARGET);
  assert.deepEqual(faults, []);
};
