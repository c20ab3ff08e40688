import { PNG } from 'pngjs';
import sharp from 'sharp';
import { findSignatureInk } from '../../../domain/ink.js';
import { LIMITS } from '../../../domain/limits.js';
import { Problem } from '../problem.js';

// Left alone, sharp would also read SVG, TIFF and more, and keep recent images in memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadPngBuffer'] });
sharp.cache(false);

const decode = async (bytes) => {
  try {
    return await sharp(bytes, { limitInputPixels: LIMITS.signaturePixels, ignoreIcc: true })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw error.message.includes('pixel limit')
      ? new Problem('too_large', { limit: `${LIMITS.signaturePixels / 1e6} megapixels` })
      : new Problem('signature_unreadable');
  }
};

// pngjs packs so small an image sooner than sharp's threads can be woken.
const PLAIN_GREY = { colorType: 0, inputColorType: 0, inputHasAlpha: false, filterType: 0 };

const extractInk = async (bytes) => {
  const { data, info } = await decode(bytes);
  const ink = findSignatureInk(data, info);
  if (!ink) throw new Problem('signature_blank');
  return PNG.sync.write(ink, PLAIN_GREY);
};

// Images take turns, since a decoded one is up to 16 MB and several at once are no quicker.
let previous = Promise.resolve();

/**
 * Checks an uploaded signature, and gives the PNG to store: its ink in grey on white, cropped. A PDF
 * takes a PNG without transparency as it is, so the image is never decoded again.
 */
export const readSignature = (bytes) => {
  const reading = previous.then(() => extractInk(bytes));
  previous = reading.catch(() => {});
  return reading;
};
