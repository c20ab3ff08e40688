import { LINE_FIELDS, LINE_KINDS } from '../../../domain/lines.js';
import { STYLES } from './look.js';
import { FULL_WIDTH } from './stationery.js';
import { figureWidth, tableBoxes, writeTable } from './table.js';

const TABLE_GAP = 8;
const LEAST_FIGURE_WIDTH = 72;

const describeLine = (line, kind, { words, formats }) => {
  const { quantity, price, amount } = LINE_FIELDS[kind];
  const isTravel = kind === 'travel';
  return {
    name: isTravel ? words.trip : line.name,
    sku: line.sku,
    quantity: formats.quantity(line[quantity]),
    unit: isTravel ? 'km' : line.unit,
    price: formats.rate(line[price]),
    amount: formats.money(line[amount]),
  };
};

const cellsOf = ({ name, sku, quantity, unit, price, amount }) => [
  [
    [name, STYLES.body],
    [sku, STYLES.footnote],
  ],
  [[unit ? `${quantity} ${unit}` : quantity, STYLES.body]],
  [[price, STYLES.body]],
  [[amount, STYLES.body]],
];

/** A table for each kind of line that the order has. The last line stays with what follows it. */
export const writeLines = (sheet, record, closingHeight) => {
  const { order, words } = record;
  const tables = LINE_KINDS.filter((kind) => order[kind].length > 0).map((kind) => ({
    title: words.kinds[kind],
    lines: order[kind].map((line) => describeLine(line, kind, record)),
  }));
  if (tables.length === 0) {
    sheet.keepTogether(STYLES.muted.leading + closingHeight);
    sheet.flow([sheet.column(FULL_WIDTH, [words.noLines, STYLES.muted])]);
    return;
  }

  const allLines = tables.flatMap(({ lines }) => lines);
  const widthOf = (field) => {
    const figures = allLines.map((line) => line[field]);
    return figureWidth(sheet, figures, STYLES.body, LEAST_FIGURE_WIDTH);
  };
  const boxes = tableBoxes(['quantity', 'price', 'amount'].map(widthOf));
  tables.forEach(({ title, lines }, index) => {
    sheet.y += index === 0 ? 0 : TABLE_GAP;
    writeTable(sheet, {
      boxes,
      headings: [title, words.quantity, words.unitPrice, words.amount],
      rows: lines.map(cellsOf),
      closingHeight: index === tables.length - 1 ? closingHeight : 0,
    });
  });
};
