import {
  CompressionType,
  FastResizeFilter,
  FilterType,
  JsColorType,
  Transformer,
} from '@napi-rs/image';

// These run on the calling thread, since a signature is done sooner than another could be woken.

const FIRST_CHUNK = 8;
// A chunk's length, type and checksum.
const CHUNK_FRAME = 12;
const PIXEL_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const LARGEST_PALETTE = 256 * 3;

/** The decoder ends the process on a ragged palette, and unpacks a colour profile of any size. */
const withPixelChunksOnly = (png) => {
  const kept = [png.subarray(0, FIRST_CHUNK)];
  for (let at = FIRST_CHUNK, type; type !== 'IEND' && at < png.length;) {
    const length = png.readUInt32BE(at);
    type = png.toString('latin1', at + 4, at + 8);
    if (at === FIRST_CHUNK && type !== 'IHDR') throw new Error('No header');
    if (type === 'PLTE' && (length % 3 > 0 || length > LARGEST_PALETTE))
      throw new Error('Bad palette');
    if (PIXEL_CHUNKS.includes(type)) kept.push(png.subarray(at, at + CHUNK_FRAME + length));
    at += CHUNK_FRAME + length;
  }
  return Buffer.concat(kept);
};

/** The RGBA pixels of a PNG of a known size, at a byte a channel. */
export const decodePng = (bytes, { width, height }) => {
  const image = new Transformer(withPixelChunksOnly(bytes));
  const isRgba = image.metadataSync().colorType === JsColorType.Rgba8;
  // Resizing to the same size is the library's way to change the kind of pixel.
  if (!isRgba) image.fastResize({ width, height, filter: FastResizeFilter.Box });
  return image.rawPixelsSync();
};

/** A PNG of grey pixels, a byte each. The library takes those only as a PGM image. */
export const encodeGreyPng = ({ width, height, data }) =>
  new Transformer(Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data])).pngSync({
    compressionType: CompressionType.Fast,
    filterType: FilterType.Up,
  });
