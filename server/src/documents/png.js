import {
  CompressionType,
  FastResizeFilter,
  FilterType,
  JsColorType,
  Transformer,
} from '@napi-rs/image';

// These run on the calling thread, since a signature is done sooner than another could be woken.

/** The RGBA pixels of a PNG of a known size, at a byte a channel. */
export const decodePng = (bytes, { width, height }) => {
  const image = new Transformer(bytes);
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
