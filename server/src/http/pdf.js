import { asFile } from './routes.js';

/** Answers with the PDF that was stored for a record which the caller may see. */
export const storedPdf = async ({ db }, reply, pdfKey, name) => {
  const { pdf } = await db
    .selectFrom('documents')
    .select('pdf')
    .where('id', '=', pdfKey)
    .executeTakeFirstOrThrow();
  asFile(reply, 'application/pdf', `${name}.pdf`);
  return pdf;
};
