import { SIGNATURE_SIZE } from '../../../domain/signature.js';

// Ink is `{ sheet, strokes }`: the pad's size at the first stroke, and lists of `{ x, y }` on that
// sheet. Points never change, so turning the screen only changes how the sheet is placed.

const EXPORT_MARGIN = 20;

const extent = (points, axis) =>
  points.reduce(
    ([low, high], point) => [Math.min(low, point[axis]), Math.max(high, point[axis])],
    [Infinity, -Infinity],
  );

/** The `scale` and the shift that centre some points in a frame. */
const centred = (points, frame, { margin = 0, maxScale = Infinity } = {}) => {
  const [left, right] = extent(points, 'x');
  const [top, bottom] = extent(points, 'y');
  const scale = Math.min(
    maxScale,
    (frame.width - 2 * margin) / (right - left),
    (frame.height - 2 * margin) / (bottom - top),
  );
  return {
    scale,
    x: (frame.width - (left + right) * scale) / 2,
    y: (frame.height - (top + bottom) * scale) / 2,
  };
};

/** Where the sheet lies on a pad of this size, with every stroke in sight. */
export const placeOnPad = ({ sheet, strokes }, pad) =>
  centred([{ x: 0, y: 0 }, { x: sheet.width, y: sheet.height }, ...strokes.flat()], pad);

export const toPad = ({ x, y }, place) => ({
  x: x * place.scale + place.x,
  y: y * place.scale + place.y,
});

export const toSheet = ({ x, y }, place) => ({
  x: (x - place.x) / place.scale,
  y: (y - place.y) / place.scale,
});

/** The strokes as they lie on the exported image. A small mark is not blown up into a signature. */
export const exportedStrokes = ({ sheet, strokes }) => {
  const place = centred(strokes.flat(), SIGNATURE_SIZE, {
    margin: EXPORT_MARGIN,
    maxScale: SIGNATURE_SIZE.width / sheet.width,
  });
  return strokes.map((stroke) => stroke.map((point) => toPad(point, place)));
};

const pair = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** An SVG path that curves through the middles between points, which rounds a finger's corners. */
export const strokePath = (points) => {
  const curves = points.slice(1).map((next, index) => {
    const point = points[index];
    return `Q${pair(point)} ${pair({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${pair(points[0])}${curves.join('')}L${pair(points.at(-1))}`;
};
