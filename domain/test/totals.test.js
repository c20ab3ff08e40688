import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { payFor } from '../timeEntries.js';
import { orderTotals } from '../totals.js';

const asDecimal = (units, places) => {
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};

const dividedHalfUp = (units, divisor) => (units * 2n + divisor) / (divisor * 2n);

test('totals equal the same sums in whole numbers', () => {
  const line = fc.tuple(fc.bigInt(1n, 999_999_999n), fc.bigInt(0n, 99_999_999n));
  const holds = (lines, vatThousandths, is_warranty) => {
    const parts = lines.map(([qty, cents]) => ({
      qty: asDecimal(qty, 3),
      unit_price: asDecimal(cents, 2),
    }));
    const subtotal = lines.reduce(
      (total, [qty, cents]) => total + dividedHalfUp(qty * cents, 1000n),
      0n,
    );
    const vat = dividedHalfUp(subtotal * vatThousandths, 100_000n);
    const vat_rate = asDecimal(vatThousandths, 3);
    assert.deepEqual(orderTotals({ parts, services: [], travel: [], vat_rate, is_warranty }), {
      subtotal: asDecimal(subtotal, 2),
      vat: asDecimal(is_warranty ? 0 : vat, 2),
      total: asDecimal(is_warranty ? 0 : subtotal + vat, 2),
    });
  };
  fc.assert(fc.property(fc.array(line), fc.bigInt(0n, 100_000n), fc.boolean(), holds), {
    seed: 2027,
    numRuns: 500,
  });
});

test('half a cent rounds up, where binary floating point would round it down', () => {
  const travel = [{ km: '1.005', rate: '1' }];
  assert.equal(orderTotals({ parts: [], services: [], travel, vat_rate: '0' }).total, '1.01');
});

test('pay is rounded once', () => {
  const holds = (minutes, cents) =>
    payFor(minutes, asDecimal(cents, 2)) ===
    asDecimal(dividedHalfUp(BigInt(minutes) * cents, 60n), 2);
  fc.assert(fc.property(fc.nat(30_000), fc.bigInt(0n, 99_999n), holds), {
    seed: 2027,
    numRuns: 500,
  });
});
