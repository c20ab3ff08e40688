import { SIGNATURE_SIZE } from '../../../domain/signature.js';
import { exportedStrokes, isSignature, placeOnPad, toPad, toSheet } from '../../src/helpers/ink';

const sheet = { width: 360, height: 240 };
const inkOf = (...strokes) => ({
  sheet,
  strokes: strokes.map((stroke) => stroke.map(([x, y]) => ({ x, y }))),
});
const fitsIn = (points, { width, height }) =>
  points.every(({ x, y }) => x > -0.01 && y > -0.01 && x < width + 0.01 && y < height + 0.01);

test('neither one tap, a shaky one nor many taps are a signature, and an initial is', () => {
  const taps = Array.from({ length: 30 }, (_, index) => [[index * 12, index * 8]]);
  expect(isSignature(null)).toBe(false);
  expect(isSignature(inkOf([[50, 50]]))).toBe(false);
  expect(
    isSignature(
      inkOf([
        [50, 50],
        [56, 44],
        [51, 53],
      ]),
    ),
  ).toBe(false);
  expect(isSignature(inkOf(...taps))).toBe(false);
  expect(
    isSignature(
      inkOf([
        [50, 50],
        [50, 90],
        [75, 90],
      ]),
    ),
  ).toBe(true);
});

test('a stroke drawn on the turned screen is still in sight after turning back', () => {
  const turned = { width: 700, height: 200 };
  const ink = inkOf([
    [0, 0],
    [360, 240],
  ]);
  const edgeToEdge = [
    { x: 0, y: 100 },
    { x: 700, y: 100 },
  ];
  const place = placeOnPad(ink, turned);
  ink.strokes.push(edgeToEdge.map((point) => toSheet(point, place)));

  for (const pad of [turned, sheet]) {
    const points = ink.strokes.flat().map((point) => toPad(point, placeOnPad(ink, pad)));
    expect(fitsIn(points, pad)).toBe(true);
  }
  expect(fitsIn(exportedStrokes(ink).flat(), SIGNATURE_SIZE)).toBe(true);
});
