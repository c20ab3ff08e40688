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
export const databaseFailureCode = (error) =>
  LOST_CONNECTION.test(error.message)
    ? 'database_unavailable'
    : FAILURES.find(([, pattern]) => pattern.test(error.code))?.[0];
