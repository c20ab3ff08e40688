import { monthPeriod } from '../../../domain/calendar.js';
import { payFor, toHours } from '../../../domain/timeEntries.js';
import { findVisible, visible } from '../access/visibility.js';
import { pageOf } from '../database/lists.js';
import { once } from '../database/retries.js';
import { insert } from '../database/writes.js';
import { renderPayroll } from '../documents/payroll.js';
import { Problem } from '../problem.js';
import { minutesWorked } from './hours.js';

/** Every active internal technician, and anyone else who has hours in the month. */
const peopleToPay = async (tx, month) => {
  const worked = await minutesWorked(tx, monthPeriod(month));
  const workedById = new Map(worked.map((row) => [row.id, row]));
  const users = await visible(tx, 'users').selectAll().orderBy('sort_name').execute();
  return users
    .filter(({ id, active, role }) => workedById.has(id) || (active && role === 'internal'))
    .map(({ id, name, hourly_rate }) => {
      const { days = 0, minutes = 0 } = workedById.get(id) ?? {};
      const pay = hourly_rate && payFor(minutes, hourly_rate);
      return { id, name, days, minutes, hours: toHours(minutes), hourly_rate, pay };
    });
};

export const runPayroll = async (tx, input) => {
  if (!tx.company.set_up) throw new Problem('company_not_set_up');
  const { month } = input;
  const reportId = await once(tx, 'payroll', input, async (id) => {
    const people = await peopleToPay(tx, month);
    const report = { id, kind: 'payroll', month, people, created_at: tx.now };
    const pdf = await renderPayroll({ company: tx.company, report });
    await insert(tx, 'reports', { ...report, pdf_key: await insert(tx, 'documents', { pdf }) });
  });
  return findVisible(tx, 'reports', reportId);
};

export const listPayrollRuns = (context, query) =>
  pageOf(
    visible(context, 'reports').selectAll(),
    query,
    { by: ['reports.created_at', 'reports.id'], direction: 'desc' },
    (report) => report,
  );
