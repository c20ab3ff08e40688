import { setImmediate as letOthersRun } from 'node:timers/promises';
import { imageDimensionsFromData } from 'image-dimensions';
import { findSignatureInk } from '../../../domain/ink.js';
import { LIMITS } from '../../../domain/limits.js';
import { Problem } from '../problem.js';
import { decodePng, encodeGreyPng } from './png.js';

/** Goes by the header alone, so that no other format and no huge image reaches the decoder. */
const checkedSize = (bytes) => {
  const size = imageDimensionsFromData(bytes);
  if (size?.type !== 'png') throw new Problem('signature_unreadable');
  if (size.width * size.height <= LIMITS.signaturePixels) return size;
  throw new Problem('too_large', { limit: `${LIMITS.signaturePixels / 1e6} megapixels` });
};

const decode = (bytes, size) => {
  try {
    return decodePng(bytes, size);
  } catch {
    throw new Problem('signature_unreadable');
  }
};

const extractInk = (bytes) => {
  const size = checkedSize(bytes);
  const ink = findSignatureInk(decode(bytes, size), size);
  if (!ink) throw new Problem('signature_blank');
  return encodeGreyPng(ink);
};

// Images take turns: between two, other requests run and the decoder's memory can be given back.
let previous = Promise.resolve();

/**
 * Checks an uploaded signature, and gives the PNG to store: its ink in grey on white, cropped. A PDF
 * takes a PNG without transparency as it is, so the image is never decoded again.
 */
export const readSignature = (bytes) => {
  const reading = previous.then(() => extractInk(bytes));
  previous = reading.catch(() => {}).then(() => letOthersRun());
  return reading;
};
