import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { readSignature } from '../../src/documents/signatureImage.js';
import { signaturePng } from '../support/signatures.js';

const RUNS = Number(process.env.IMAGE_RUNS ?? 1500);
const SIGNATURE = await signaturePng();
const HEADER_END = 33;
const CHANNELS = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };

const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

const chunk = (type, data = Buffer.alloc(0)) => {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), content, uint32(crc32(content))]);
};

const bytes = (maxLength) => fc.uint8Array({ maxLength, size: 'max' });
const side = fc.oneof(fc.nat(9), fc.nat(120));
const extras = fc.array(
  fc
    .tuple(
      fc.constantFrom('PLTE', 'tRNS', 'IHDR', 'IDAT', 'acTL', 'sBIT'),
      fc.oneof(bytes(9), bytes(800)),
    )
    .map((parts) => chunk(...parts)),
  { maxLength: 2 },
);

/** PNGs with sound checksums, so that their oddities reach the decoder. */
const oddPng = fc
  .record({
    width: side,
    height: side,
    depth: fc.constantFrom(1, 2, 4, 8, 8, 16),
    colour: fc.constantFrom(0, 2, 3, 3, 4, 6),
    interlace: fc.constantFrom(0, 0, 1),
    colours: fc.nat(260),
    pattern: fc.uint8Array({ minLength: 1, maxLength: 7, max: 4 }),
    before: extras,
    after: extras,
  })
  .map(({ width, height, depth, colour, interlace, colours, pattern, before, after }) => {
    const rowBytes = 1 + Math.ceil((width * depth * CHANNELS[colour]) / 8);
    const header = [uint32(width), uint32(height), Buffer.of(depth, colour, 0, 0, interlace)];
    return Buffer.concat([
      SIGNATURE.subarray(0, 8),
      chunk('IHDR', Buffer.concat(header)),
      ...(colours % 2 ? [chunk('PLTE', Buffer.alloc(colours * 3, 'ink'))] : []),
      ...before,
      chunk('IDAT', deflateSync(Buffer.alloc(rowBytes * height * (1 + interlace), pattern))),
      ...after,
      chunk('IEND'),
    ]);
  });

test('an odd or damaged PNG is read or refused, and never ends the process', () =>
  fc.assert(
    fc.asyncProperty(oddPng, async (png) => {
      const outcome = await readSignature(png).then(
        () => 'read',
        ({ code }) => code,
      );
      assert.match(outcome, /^(read|signature_blank|signature_unreadable)$/);
    }),
    { seed: 7, numRuns: RUNS },
  ));

test('a colour profile is passed over, not unpacked', async () => {
  const profile = chunk('iCCP', Buffer.from('name\0\0no deflate stream'));
  const png = [
    SIGNATURE.subarray(0, HEADER_END),
    profile.fill(0, profile.length - 4),
    SIGNATURE.subarray(HEADER_END),
  ];
  assert.deepEqual(await readSignature(Buffer.concat(png)), await readSignature(SIGNATURE));
});
