import { SIGNATURE_SIZE } from '../../../domain/signature.js';
import { exportedStrokes, placeOnPad, toPad, toSheet } from '../../src/helpers/ink';

const sheet = { width: 360, height: 240 };
const inkOf = (...strokes) => ({
  sheet,
  strokes: strokes.map((stroke) => stroke.map(([x, y]) => ({ x, y }))),
});
const fitsIn = (points, { width, height }) =>
  points.every(({ x, y }) => x > -0.01 && y > -0.01 && x < width + 0.01 && y < height + 0.01);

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
