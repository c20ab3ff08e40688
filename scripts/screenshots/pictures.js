import sharp from 'sharp';

const BEZEL = 12;
const GAP = 48;
const CORNER = 28;
const BEZEL_COLOUR = '#1C1F24';

const roundedBox = (width, height, radius) =>
  Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="${width}" height="${height}" rx="${radius}" fill="${BEZEL_COLOUR}"/></svg>`,
  );

/** Pictures of one size in a row, each in a frame, on a clear ground. */
export const sideBySide = async (pictures) => {
  const { width, height } = await sharp(pictures[0]).metadata();
  const frame = { width: width + 2 * BEZEL, height: height + 2 * BEZEL };
  const layers = [];
  for (const [index, picture] of pictures.entries()) {
    const left = index * (frame.width + GAP);
    const rounded = await sharp(picture)
      .composite([{ input: roundedBox(width, height, CORNER), blend: 'dest-in' }])
      .toBuffer();
    layers.push(
      { input: roundedBox(frame.width, frame.height, CORNER + BEZEL), left, top: 0 },
      { input: rounded, left: left + BEZEL, top: BEZEL },
    );
  }
  const ground = {
    width: pictures.length * (frame.width + GAP) - GAP,
    height: frame.height,
    channels: 4,
    background: 'transparent',
  };
  return sharp({ create: ground }).composite(layers).png().toBuffer();
};

/** Flat colours fit a palette, which makes the file a third of the size. */
export const savePicture = (picture, file) =>
  sharp(picture).png({ palette: true, dither: 0, effort: 10 }).toFile(file);
