import { prepared } from '../database/prepared.js';
import { asFile } from './routes.js';

const selectPdf = prepared(({ db }, { id }) =>
  db.selectFrom('documents').select('pdf').where('id', '=', id),
);

/** Answers with the PDF that was stored for a record which the caller may see. */
export const storedPdf = async (context, reply, pdfKey, name) => {
  const [{ pdf }] = await selectPdf(context, { id: pdfKey });
  asFile(reply, 'application/pdf', `${name}.pdf`);
  return pdf;
};
