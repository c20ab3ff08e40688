import { loginSchema } from '../../../domain/schemas/accounts.js';
import { validate } from '../../../domain/schemas/validate.js';
import { inviteByEmail, inviteUrl } from '../accounts/invites.js';
import { resolveAddress } from '../hosting/address.js';
import { OperatorError } from '../operatorError.js';
import { findUserByEmail } from '../users/users.js';
import { chosenCompany } from './companies.js';
import { openStore } from './store.js';

export const invite = async (typedEmail, options) => {
  const { value } = validate(loginSchema.pick(['email']), { email: typedEmail });
  if (!value) throw new OperatorError(`“${typedEmail}” is not an e-mail address`);
  const address = await resolveAddress(options);
  const db = await openStore(options);
  const company = options.company === undefined ? null : await chosenCompany(db, options.company);
  const known = await findUserByEmail(db, value.email);
  const made = await inviteByEmail(db, { email: value.email, companyId: company?.id });
  await db.destroy();
  // A mistyped e-mail or folder founds a company too, so the operator is told which it was.
  const joins = company ? `joins ${company.name} as a manager` : 'founds a new company';
  console.error(`With this link, ${value.email} ${known ? 'sets a new password' : joins}:`);
  console.log(inviteUrl(options.publicUrl ?? address.urlAt(options.port), made));
};
