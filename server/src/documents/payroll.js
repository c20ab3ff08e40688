import { sum, toMoney } from '../../../domain/decimal.js';
import { formatsFor } from './formats.js';
import { STYLES } from './look.js';
import { FULL_WIDTH, onStationery } from './stationery.js';
import { figureWidth, tableBoxes, writeTable } from './table.js';
import { WORDS } from './words.js';

const NO_RATE = '–';
const NOTE_GAP = 8;
const LEAST_WIDTHS = { days: 30, hours: 60, rate: 75, pay: 65 };
const FIGURES = Object.keys(LEAST_WIDTHS);

// Hours and minutes are exact, where decimal hours would not multiply out to the pay.
const duration = (minutes) =>
  `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;

const describePerson = (person, formats) => ({
  name: person.name,
  days: String(person.days),
  hours: duration(person.minutes),
  rate: person.hourly_rate == null ? NO_RATE : formats.money(person.hourly_rate),
  pay: person.pay == null ? NO_RATE : formats.money(person.pay),
});

const describeTotals = (people, words, formats) => {
  const totalOf = (field) => sum(people.map((person) => person[field] ?? 0));
  return {
    name: words.total,
    days: totalOf('days').toFixed(),
    hours: duration(totalOf('minutes').toNumber()),
    rate: '',
    pay: formats.money(toMoney(totalOf('pay'))),
  };
};

const cellsOf = (line, style) => ['name', ...FIGURES].map((field) => [[line[field], style]]);

const writeNote = (sheet, text) => {
  sheet.y += NOTE_GAP;
  sheet.flow([sheet.column(FULL_WIDTH, [text, STYLES.muted])]);
};

const writePeople = (sheet, people, { currency, words, formats }) => {
  const lines = people.map((person) => describePerson(person, formats));
  const totals = describeTotals(people, words, formats);
  const widths = FIGURES.map((field) => {
    const figures = [...lines, totals].map((line) => line[field]);
    return figureWidth(sheet, figures, STYLES.strong, LEAST_WIDTHS[field]);
  });
  writeTable(sheet, {
    boxes: tableBoxes(widths),
    headings: [words.name, words.days, words.hours, words.rate, `${words.pay} (${currency})`],
    rows: [...lines.map((line) => cellsOf(line, STYLES.body)), cellsOf(totals, STYLES.strong)],
    closingHeight: NOTE_GAP + STYLES.muted.leading,
  });
  if (people.some((person) => person.hourly_rate == null)) writeNote(sheet, words.noRate);
};

/** A month's hours and pay, one line a person. */
export const renderPayroll = ({ company, report }) => {
  const words = WORDS[company.language].payroll;
  const formats = formatsFor(company);
  const details = {
    company,
    content: report.people,
    title: words.title,
    reference: formats.month(report.month),
    note: words.created(formats.moment(report.created_at)),
    disclaimer: words.disclaimer,
    createdAt: report.created_at,
  };
  return onStationery(details, (sheet) => {
    if (report.people.length === 0) writeNote(sheet, words.nobody);
    else writePeople(sheet, report.people, { currency: company.currency, words, formats });
  });
};
