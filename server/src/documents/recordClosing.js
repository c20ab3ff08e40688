import { COLOURS, PAGE, STYLES } from './look.js';
import { tallest } from './Sheet.js';
import { heading } from './stationery.js';
import { CELL_PADDING } from './table.js';

const GAP_ABOVE = 14;
const SIGNER = { x: PAGE.left, width: 215 };
const SIGNATURE_HEIGHT = 66;
// A signature that fills the app's pad is as wide as its line, and a small one is not blown up.
const SIGNATURE_SCALE = 0.24;
const SIGNER_GAP = 8;

const BAND = { x: PAGE.right - 245, width: 245 };
const LABELS = { x: BAND.x + CELL_PADDING, width: BAND.width - 2 * CELL_PADDING };
const AMOUNTS = { ...LABELS, align: 'right' };
const SUM_HEIGHT = 18;
const BAND_PADDING = 6;

const writeTotals = (sheet, { company, order, words, formats }, top) => {
  const sums = [
    [words.subtotal, formats.money(order.subtotal)],
    ...(order.is_warranty ? [[words.covered, `–${formats.money(order.subtotal)}`]] : []),
    [`${words.vat} ${formats.percent(order.vat_rate)}`, formats.money(order.vat)],
  ];
  sums.forEach(([label, amount], index) => {
    sheet.write(label, STYLES.body, LABELS, top + index * SUM_HEIGHT);
    sheet.write(amount, STYLES.body, AMOUNTS, top + index * SUM_HEIGHT);
  });

  const bandTop = top + sums.length * SUM_HEIGHT + 2;
  const bandHeight = STYLES.total.leading + 2 * BAND_PADDING;
  const total = `${formats.money(order.total)} ${company.currency}`;
  sheet.fill(BAND, bandTop, bandHeight, COLOURS.navy);
  sheet.write(words.total, STYLES.total, LABELS, bandTop + BAND_PADDING);
  sheet.write(total, STYLES.total, AMOUNTS, bandTop + BAND_PADDING);
  sheet.write(words.netPrices, STYLES.footnote, AMOUNTS, bandTop + bandHeight + 4);
};

/** The totals beside the signature, as one block: its `height`, and `write` to put it down. */
export const layOutClosing = (sheet, record) => {
  const { signature, words, formats } = record;
  const signer = sheet.column(
    SIGNER,
    [signature.signer_name, STYLES.strong],
    [words.signed(formats.moment(signature.signed_at)), STYLES.muted],
  );
  const aboveSigner = STYLES.heading.leading + SIGNATURE_HEIGHT + 1.5 * SIGNER_GAP;

  const write = () => {
    const top = sheet.y + GAP_ABOVE;
    const imageTop = top + STYLES.heading.leading + SIGNER_GAP / 2;
    writeTotals(sheet, record, top);
    sheet.write(...heading(words.signature), SIGNER, top);
    sheet.image(signature.png, SIGNER, imageTop, SIGNATURE_HEIGHT, SIGNATURE_SCALE);
    sheet.y = top + aboveSigner;
    sheet.fill(SIGNER, sheet.y - SIGNER_GAP / 2, 0.5, COLOURS.muted);
    sheet.flow([signer]);
  };
  return { height: GAP_ABOVE + aboveSigner + tallest([signer]), write };
};
