const FAILURES = [
  ['id_in_use', /^(SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)|23505)$/],
  ['storage_full', /^(SQLITE_FULL|53100)$/],
  [
    'database_unavailable',
    /^(SQLITE_(BUSY|IOERR)|08|53|57P|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH))/,
  ],
];

// pg gives these failures no code.
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** The problem code for a database's error, where there is a better one than a server error. */
export const databaseFailureCode = (error) => {
  if (LOST_CONNECTION.test(error.message)) return 'database_unavailable';
  // On PostgreSQL, two companies can invite one address at the same moment.
  if (error.constraint === 'users_email_key') return 'email_in_use';
  return FAILURES.find(([, pattern]) => pattern.test(error.code))?.[0];
};
