import sharp from 'sharp';
import { SIGNATURE_SIZE } from '../../../domain/signature.js';

const CLEAR = [0, 0, 0, 0];
const NAVY = [0, 43, 82, 255];

/** A looping stroke across the pad, as points from 0 to 1. Each `seed` gives another. */
export const scribble = (seed = 0) =>
  Array.from({ length: 3000 }, (_, step) => {
    const along = step / 3000;
    const turn = along * 46 + seed;
    const size = 0.2 + 0.13 * Math.sin(along * 11 + seed * 1.7);
    return [0.12 + along * 0.74 + 0.04 * Math.cos(turn), 0.5 + size * Math.sin(turn)];
  });

/** Draws round, soft-edged dots of `ink` on `paper`, both RGBA, and gives the image as a sharp. */
export const drawPoints = (points, { ink = NAVY, paper = CLEAR, radius = 3, ...size } = {}) => {
  const { width, height } = { ...SIGNATURE_SIZE, ...size };
  const coverage = new Float32Array(width * height);
  for (const [across, down] of points) {
    const [centreX, centreY] = [across * width, down * height];
    for (let y = Math.floor(centreY - radius); y <= centreY + radius + 1; y += 1) {
      for (let x = Math.floor(centreX - radius); x <= centreX + radius + 1; x += 1) {
        const covered = Math.min(1, radius + 0.5 - Math.hypot(x - centreX, y - centreY));
        coverage[y * width + x] = Math.max(coverage[y * width + x], covered);
      }
    }
  }
  const rgba = Buffer.alloc(width * height * 4, Buffer.from(paper));
  coverage.forEach((covered, at) => {
    if (covered === 0) return;
    const under = paper[3] === 0 ? [...ink.slice(0, 3), 0] : paper;
    rgba.set(
      ink.map((value, channel) => value * covered + under[channel] * (1 - covered)),
      at * 4,
    );
  });
  return sharp(rgba, { raw: { width, height, channels: 4 } });
};

/** A signature as the app exports it. */
export const signaturePng = (seed) => drawPoints(scribble(seed)).png().toBuffer();
