import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serve, SQLITE } from '../support/stores.js';

test('the web app is served at /app/', async (t) => {
  const { url } = await serve(t, await SQLITE.make(t));
  const get = (path, headers) => fetch(new URL(path, url), { headers });
  const page = await get('/');
  const html = await page.text();

  await t.test('its page is never stale, and runs only our own scripts', () => {
    assert.equal(page.url, `${url}/app/`);
    assert.equal(page.headers.get('cache-control'), 'no-cache');
    assert.match(
      page.headers.get('content-security-policy'),
      /script-src 'self' 'wasm-unsafe-eval';/,
    );
    assert.equal(page.headers.get('referrer-policy'), 'no-referrer');
  });

  await t.test('its own addresses get that page, and a missing file gets 404', async () => {
    assert.equal(await (await get('/app/invite?token=a.b&email=a@example.com')).text(), html);
    assert.equal(await (await get('/app/orders/1')).text(), html);
    assert.equal((await get('/app/_expo/gone.js')).status, 404);
  });

  await t.test('its scripts come compressed, and are cached for good', async () => {
    const [, script] = /<script src="([^"]+)"/.exec(html);
    for (const encoding of ['br', 'gzip']) {
      const reply = await get(script, { 'accept-encoding': encoding });
      assert.equal(reply.headers.get('content-encoding'), encoding);
      assert.match(reply.headers.get('cache-control'), /immutable/);
      assert.ok((await reply.text()).length > 0);
    }
  });
});
