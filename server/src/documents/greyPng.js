import { constants, crc32, deflateSync } from 'node:zlib';

const PNG_MAGIC = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
// Bit depth, colour type, compression, filtering and interlacing.
const PLAIN_8_BIT_GREY = Buffer.from([8, 0, 0, 0, 0]);

const uint32 = (value) => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

const chunk = (type, ...parts) => {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return [uint32(body.length - type.length), body, uint32(crc32(body))];
};

/**
 * The `bounds` of a grey image that is `stride` pixels wide, as a PNG. Strokes on white are long runs
 * of one value, which zlib packs several times faster than an image library's general encoder.
 */
export const greyPng = (grey, stride, { left, top, width, height }) => {
  // Each row starts with a zero, for "not filtered".
  const rows = Buffer.alloc((width + 1) * height);
  for (let row = 0; row < height; row += 1) {
    const start = (top + row) * stride + left;
    grey.copy(rows, row * (width + 1) + 1, start, start + width);
  }
  return Buffer.concat([
    PNG_MAGIC,
    ...chunk('IHDR', uint32(width), uint32(height), PLAIN_8_BIT_GREY),
    ...chunk('IDAT', deflateSync(rows, { strategy: constants.Z_RLE })),
    ...chunk('IEND'),
  ]);
};
