import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderDigest } from '../signature.js';

const ORDER = {
  customer: { id: 'c', name: 'Sample Bakery', address: '3 Mill Lane' },
  device: { id: 'd', type: 'boiler', make: 'Sampletherm', model: 'Combi 28', serial: 'SMP-1' },
  work_note: 'Serviced',
  parts: [{ item_id: 'i', name: 'Burner gasket', qty: '2', unit_price: '15.00' }],
  services: [],
  travel: [
    { km: '40', rate: '0.50' },
    { km: '5', rate: '0.50' },
  ],
  vat_rate: '20',
  is_warranty: false,
};

test('the digest is the one that stored signatures hold', () => {
  assert.equal(
    orderDigest(ORDER),
    'a184cc4324cb90f63472caf29b176971c82860e8b20cdbad7329767e7bb5cfcb',
  );
});

test('the digest does not depend on the order of lines or the spelling of numbers', () => {
  const travel = ORDER.travel.toReversed().map(({ km }) => ({ km: `${km}.0`, rate: '0.5' }));
  assert.equal(orderDigest({ ...ORDER, travel }), orderDigest(ORDER));
});

test('the digest tells apart lines that add up to the same total', () => {
  assert.notEqual(
    orderDigest({ ...ORDER, travel: [{ km: '45', rate: '0.50' }] }),
    orderDigest(ORDER),
  );
});
