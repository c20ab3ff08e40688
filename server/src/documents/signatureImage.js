import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits.js';
import { isRealInk } from '../../../domain/signature.js';
import { Problem } from '../problem.js';
import { greyPng } from './greyPng.js';
import { findInk } from './ink.js';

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

// A dot of any size measures 2.5 thicknesses, and two whose rows meet twice that.
const SHORTEST_STROKE_IN_THICKNESSES = 6;
const WIDEST_TAP_SHARE = 1 / 4;

/** The app leaves its pen's width out of the reach. In an image, fat or many taps reach far too. */
const isOnlyTaps = ({ longestRun, thickness }, width) =>
  longestRun < Math.min(thickness * SHORTEST_STROKE_IN_THICKNESSES, width * WIDEST_TAP_SHARE);

const extractInk = async (bytes) => {
  const { data, info } = await decode(bytes);
  const { width } = info;
  const ink = findInk(data, info);
  if (!isRealInk({ ...ink, width }) || isOnlyTaps(ink, width)) throw new Problem('signature_blank');
  return greyPng(ink.grey, width, ink.bounds);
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
