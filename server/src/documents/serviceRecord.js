import { siteAddress, warrantyStatus } from '../../../domain/devices.js';
import { formatsFor } from './formats.js';
import { GUTTER, PAGE, STYLES, TEXT_WIDTH } from './look.js';
import { layOutClosing } from './recordClosing.js';
import { writeLines } from './recordLines.js';
import { tallest } from './Sheet.js';
import { FULL_WIDTH, hairline, heading, labelled, onStationery } from './stationery.js';
import { WORDS } from './words.js';

const SECTION_GAP = 10;
// A heading never stands at the foot of a page with fewer than two lines under it.
const SECTION_START = STYLES.heading.leading + 2 * STYLES.body.leading;

const THIRD = (TEXT_WIDTH - 2 * GUTTER) / 3;
const THIRDS = [0, 1, 2].map((at) => ({ x: PAGE.left + at * (THIRD + GUTTER), width: THIRD }));

const writeSection = (sheet, columns) => {
  sheet.keepTogether(Math.min(tallest(columns), SECTION_START));
  sheet.flow(columns);
  sheet.y += SECTION_GAP;
};

const writeThirds = (sheet, blocks) => {
  writeSection(
    sheet,
    blocks.map((paragraphs, at) => sheet.column(THIRDS[at], ...paragraphs)),
  );
  hairline(sheet);
  sheet.y += SECTION_GAP;
};

const writeParties = (sheet, { order, words, formats }) => {
  const { customer, device } = order;
  writeThirds(sheet, [
    [
      heading(words.customer),
      [customer.name, STYLES.strong],
      [customer.address, STYLES.body],
      [customer.phone, STYLES.body],
    ],
    [heading(words.site), [siteAddress(order), STYLES.body]],
    [
      heading(words.device),
      [`${device.make} ${device.model}`.trim(), STYLES.strong],
      [words.deviceTypes[device.type], STYLES.body],
      [labelled(words.serial, device.serial), STYLES.body],
      [
        labelled(words.installed, device.install_date && formats.date(device.install_date)),
        STYLES.body,
      ],
    ],
  ]);
};

const describeWarranty = ({ order: { device, order_date }, words, formats }) =>
  device.warranty_end
    ? words.warrantyStates[warrantyStatus(device, order_date)](formats.date(device.warranty_end))
    : words.noWarranty;

const writeVisit = (sheet, record) => {
  const { order, words, formats } = record;
  writeThirds(sheet, [
    [heading(words.technician), [order.assignee.name, STYLES.strong]],
    [
      heading(words.visit),
      [labelled(words.started, formats.moment(order.started_at)), STYLES.body],
      [labelled(words.completed, formats.moment(order.completed_at)), STYLES.body],
    ],
    [heading(words.warranty), [describeWarranty(record), STYLES.body]],
  ]);
};

const writeNote = (sheet, title, text) => {
  if (text) writeSection(sheet, [sheet.column(FULL_WIDTH, heading(title), [text, STYLES.body])]);
};

/** The PDF that the customer is handed for a completed order. */
export const renderServiceRecord = ({ company, order, signature }) => {
  const words = WORDS[company.language].record;
  const formats = formatsFor(company);
  const record = { company, order, signature, words, formats };
  const details = {
    company,
    content: [order, signature.signer_name],
    title: words.title,
    reference: order.number,
    note: labelled(words.ordered, formats.date(order.order_date)),
    disclaimer: words.disclaimer,
    createdAt: order.completed_at,
  };
  return onStationery(details, (sheet) => {
    writeParties(sheet, record);
    writeVisit(sheet, record);
    writeNote(sheet, words.problem, order.description);
    writeNote(sheet, words.workDone, order.work_note);
    const closing = layOutClosing(sheet, record);
    writeLines(sheet, record, closing.height);
    closing.write();
  });
};
