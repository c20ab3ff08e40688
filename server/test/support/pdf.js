import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const readPage = async (page) => {
  const { items } = await page.getTextContent();
  const { fnArray } = await page.getOperatorList();
  return {
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
    images: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
    pieces: items
      .filter(({ str }) => str.trim())
      .map(({ str, transform: [, , , , left, baseline], width, height }) => ({
        text: str,
        left,
        right: left + width,
        top: page.view[3] - baseline - height * 0.75,
        bottom: page.view[3] - baseline + height * 0.2,
      })),
  };
};

/** Each page's `text`, its count of `images`, and its `pieces` of text with their edges. */
export const pdfPages = async (bytes) => {
  const options = { data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS };
  const document = await getDocument(options).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    pages.push(await readPage(await document.getPage(number)));
  }
  await document.destroy();
  return pages;
};

/** A PDF's text, a line for each printed line. */
export const pdfText = async (bytes) => (await pdfPages(bytes)).map(({ text }) => text).join('\n');
