import { Readable } from 'node:stream';
import { pageQuery } from '../../../domain/schemas/lists.js';
import { payrollSchema, reportQuery } from '../../../domain/schemas/reports.js';
import { findVisible } from '../access/visibility.js';
import { storedPdf } from '../http/pdf.js';
import { asFile } from '../http/routes.js';
import { dashboard } from './dashboard.js';
import { ordersCsv } from './ordersCsv.js';
import { listPayrollRuns, runPayroll } from './payroll.js';
import { periodReport } from './periodReport.js';

export default [
  {
    route: 'GET /dashboard',
    summary: 'Open orders, this month’s figures, low stock and what waits for a manager',
    handle: dashboard,
  },
  {
    route: 'GET /reports',
    summary: 'The figures of the orders completed in a period',
    query: reportQuery,
    handle: (context, { query }) => periodReport(context, query),
  },
  {
    route: 'GET /reports/orders.csv',
    summary: 'The orders completed in a period, for the accountant',
    query: reportQuery,
    produces: 'text/csv',
    handle: (context, { query }, { reply }) => {
      asFile(
        reply,
        'text/csv; charset=utf-8',
        `orders-${query.from}-${query.to}.csv`,
        'attachment',
      );
      return Readable.from(ordersCsv(context, query), { objectMode: false });
    },
  },
  {
    route: 'GET /reports/payroll',
    summary: 'Earlier payroll runs, newest first',
    query: pageQuery,
    read: (context, { query }) => listPayrollRuns(context, query),
  },
  {
    route: 'POST /reports/payroll',
    summary: 'Runs a month’s payroll, and keeps it with the rates that it used',
    body: payrollSchema,
    status: 201,
    write: (tx, { body }) => runPayroll(tx, body),
  },
  {
    route: 'GET /reports/:id/pdf',
    summary: 'A payroll run’s PDF',
    produces: 'application/pdf',
    handle: async (context, { id }, { reply }) => {
      const report = await findVisible(context, 'reports', id);
      return storedPdf(context, reply, report.pdf_key, `payroll-${report.month}`);
    },
  },
].map((route) => ({ ...route, access: 'manager' }));
