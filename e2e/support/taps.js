/** Gives a function that tells how often the screen has been touched since. */
export const countTaps = async (page) => {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('touchstart', () => (window.taps += 1), { capture: true });
  });
  return () => page.evaluate(() => window.taps);
};
