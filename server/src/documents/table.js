import { COLOURS, GUTTER, PAGE, STYLES } from './look.js';
import { tallest } from './Sheet.js';
import { FULL_WIDTH, hairline, heading } from './stationery.js';

export const CELL_PADDING = 6;
const ROW_PADDING = 3.5;
const HEADINGS_HEIGHT = STYLES.heading.leading + 2 * ROW_PADDING;

/** A first column that takes what is left, then one for figures of each width. */
export const tableBoxes = (figureWidths) => {
  let right = PAGE.right - CELL_PADDING;
  const figures = figureWidths.toReversed().map((width) => {
    const x = right - width;
    right = x - GUTTER;
    return { x, width, align: 'right' };
  });
  const x = PAGE.left + CELL_PADDING;
  return [{ x, width: right - x }, ...figures.toReversed()];
};

/** A width for each column of figures that its largest fits in, so that no number is broken. */
export const figureWidth = (sheet, figures, style, least) =>
  Math.max(least, ...figures.map((figure) => Math.ceil(sheet.measure(figure, style))));

const writeHeadings = (sheet, boxes, headings) => {
  sheet.fill(FULL_WIDTH, sheet.y, HEADINGS_HEIGHT, COLOURS.tint);
  headings.forEach((text, at) => sheet.write(...heading(text), boxes[at], sheet.y + ROW_PADDING));
  sheet.y += HEADINGS_HEIGHT;
};

/**
 * Writes `rows`, whose cells are lists of paragraphs, under `headings` that each page repeats. No
 * row is split, and the last stays on one page with the `closingHeight` that follows the table.
 */
export const writeTable = (sheet, { boxes, headings, rows, closingHeight = 0 }) => {
  rows.forEach((cells, index) => {
    const columns = cells.map((paragraphs, at) => sheet.column(boxes[at], ...paragraphs));
    const height = tallest(columns) + 2 * ROW_PADDING;
    const following = index === rows.length - 1 ? closingHeight : 0;
    if (index === 0) {
      sheet.keepTogether(HEADINGS_HEIGHT + height + following);
      sheet.onNewPage = () => writeHeadings(sheet, boxes, headings);
      sheet.onNewPage();
    }
    sheet.keepTogether(height + following);
    sheet.y += ROW_PADDING;
    sheet.flow(columns);
    sheet.y += ROW_PADDING;
    hairline(sheet);
  });
  sheet.onNewPage = null;
};
