export const signaturePad = (page) => page.getByRole('img', { name: 'Signature pad' });

const POINTS = 40;

/** Draws two strokes that reach nearly from one edge of the pad to the other. */
export const drawSignature = async (page) => {
  await signaturePad(page).locator('canvas').waitFor();
  await signaturePad(page).hover();
  const box = await signaturePad(page).boundingBox();
  const strokes = [
    (along) => [0.1 + 0.7 * along + 0.06 * Math.sin(along * 25), 0.4 + 0.2 * Math.cos(along * 25)],
    (along) => [0.08 + 0.84 * along, 0.72 - 0.06 * along],
  ];
  for (const pointAt of strokes) {
    for (let index = 0; index <= POINTS; index += 1) {
      const [x, y] = pointAt(index / POINTS);
      await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
};

/** The open PDF, whose text can be searched like a page's. */
export const shownPdf = (page) => page.frameLocator('iframe').locator('body');
