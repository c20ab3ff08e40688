import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { readSignature } from '../../src/documents/signatureImage.js';
import { drawPoints, scribble, signaturePng } from '../support/signatures.js';

const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];

const refuses = async (bytes, code) => assert.rejects(readSignature(await bytes), { code });
const signed = (options) => drawPoints(scribble(), options);
const onWhite = () => signed({ paper: WHITE });

const darkShare = async (png) => {
  const pixels = await sharp(png).greyscale().raw().toBuffer();
  return pixels.filter((value) => value < 128).length / pixels.length;
};

describe('a signature image', () => {
  const accepted = {
    'dark ink on clear paper': () => signed().png(),
    'white ink on clear paper': () => signed({ ink: WHITE }).png(),
    'yellow ink on white': () => signed({ ink: [255, 230, 0, 255], paper: WHITE }).png(),
    'white ink on black': () => signed({ ink: WHITE, paper: BLACK }).png(),
    'no alpha channel': () => onWhite().removeAlpha().png(),
    grey: () => onWhite().removeAlpha().toColourspace('b-w').png(),
    'grey with alpha': () => signed().toColourspace('b-w').png(),
    'a palette with transparency': () => signed().png({ palette: true, effort: 1 }),
    'two colours': () => onWhite().png({ colours: 2, effort: 1, dither: 0 }),
    '16 bits a channel': () => signed().toColourspace('rgb16').png(),
    '16-bit grey': () => onWhite().removeAlpha().toColourspace('grey16').png(),
    interlacing: () => signed().png({ progressive: true }),
    'an odd size': () => signed({ width: 333, height: 127, radius: 1 }).png(),
  };
  for (const [kind, draw] of Object.entries(accepted)) {
    it(`with ${kind} is stored as dark strokes on white`, async () => {
      const stored = await readSignature(await draw().toBuffer());
      const { format, hasAlpha } = await sharp(stored).metadata();
      assert.deepEqual({ format, hasAlpha }, { format: 'png', hasAlpha: false });
      const share = await darkShare(stored);
      assert.ok(share > 0.04 && share < 0.15, `${share} of it is dark`);
    });
  }

  it('is cropped to its ink, even where that starts in the corner', async () => {
    const diagonal = Array.from({ length: 500 }, (_, step) => [step / 1000, step / 1000]);
    const stored = await readSignature(
      await drawPoints(diagonal, { radius: 0.6 }).png().toBuffer(),
    );
    const { width, height } = await sharp(stored).metadata();
    assert.deepEqual([width, height], [450, 201]);
  });

  it('counts with a marker’s strokes, and with the least that the app lets through', async () => {
    const dash = (left) => Array.from({ length: 31 }, (_, step) => [(left + step) / 900, 0.5]);
    await readSignature(await signed({ width: 300, height: 100, radius: 9 }).png().toBuffer());
    await readSignature(
      await drawPoints([100, 200, 300].flatMap(dash), { radius: 2.5 }).png().toBuffer(),
    );
  });

  it('is not inverted by a line down its edge, whatever its height', async () => {
    const edge = Array.from({ length: 514 }, (_, step) => [0.003, step / 514]);
    for (const height of [256, 257, 514]) {
      const drawn = drawPoints([...edge, ...scribble()], { paper: WHITE, height });
      assert.ok((await darkShare(await readSignature(await drawn.png().toBuffer()))) < 0.15);
    }
  });

  it('is stored the same way each time', async () => {
    const png = await signaturePng();
    assert.deepEqual(await readSignature(png), await readSignature(png));
  });

  const blank = {
    'clear paper': () => drawPoints([]),
    'white paper': () => drawPoints([], { paper: WHITE }),
    'all black': () => drawPoints([], { paper: BLACK }),
    'one tap': () => drawPoints([[0.5, 0.5]], { radius: 6 }),
    'taps far apart': () => drawPoints([0.1, 0.5, 0.9].map((at) => [at, at])),
    'one fat tap': () => drawPoints([[0.5, 0.5]], { radius: 40 }),
    'a tap on a small pad': () => drawPoints([[0.5, 0.5]], { radius: 12, width: 300, height: 150 }),
    'many taps': () => drawPoints([1, 2, 3, 4, 5, 6, 7, 8, 9].map((at) => [at / 10, at / 10])),
    'invisible ink': () => signed({ ink: [0, 0, 0, 0] }),
    'ink too faint to see': () => signed({ ink: [250, 250, 250, 255], paper: WHITE }),
    'a single pixel': () => drawPoints([], { width: 1, height: 1, paper: BLACK }),
  };
  for (const [kind, draw] of Object.entries(blank)) {
    it(`of ${kind} is refused as blank`, () => refuses(draw().png().toBuffer(), 'signature_blank'));
  }

  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="400"><path d="M0 0L900 400" stroke="#000"/></svg>';
  const unreadable = {
    empty: () => Buffer.alloc(0),
    text: () => Buffer.from('signed'),
    'a JPEG': () => onWhite().jpeg().toBuffer(),
    'an SVG': () => Buffer.from(svg),
    'only a header': async () => (await signaturePng()).subarray(0, 33),
    'cut short': async () => (await signaturePng()).subarray(0, 9000),
    damaged: async () => (await signaturePng()).fill(7, 3000, 3010),
  };
  for (const [kind, make] of Object.entries(unreadable)) {
    it(`that is ${kind} is refused as unreadable`, () => refuses(make(), 'signature_unreadable'));
  }

  it('that declares a huge size is refused with the limit', async () => {
    const png = await signaturePng();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await assert.rejects(readSignature(png), { code: 'too_large', message: /4 megapixels/ });
  });
});
