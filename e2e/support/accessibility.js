import assert from 'node:assert/strict';
import axe from 'axe-core';

/** Fails on any breach of WCAG 2.1 AA that axe finds on the page as it stands. */
export const assertAccessible = async (page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  const breaches = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  assert.deepEqual(breaches, []);
};
