import { OperatorError } from '../operatorError.js';

/** The company that `--company` names, or else the only one. */
export const chosenCompany = async (db, id) => {
  const all = await db.selectFrom('companies').selectAll().orderBy('created_at').execute();
  if (all.length === 0) throw new OperatorError('There is no company yet. Run: serve, or invite');
  const matches = id ? all.filter((company) => company.id === id.trim().toLowerCase()) : all;
  if (matches.length === 1) return matches[0];
  const choices = all.map((company) => `\n  ${company.id}  ${company.name || '(not set up)'}`);
  throw new OperatorError(`Give --company one of these ids:${choices.join('')}`);
};
