/** Stands for a value while a query is built, and fetches the real one each time it runs. */
class Slot {
  constructor(read) {
    this.read = read;
  }
}

const COMPANY_ID = new Slot((context) => context.company.id);
const USER_ID = new Slot((context) => context.user.id);

const compile = (build, { db, user }, names) => {
  const context = {
    db,
    company: { id: COMPANY_ID },
    user: user && { id: USER_ID, role: user.role },
  };
  const slots = names.map((name) => [name, new Slot((_, values) => values[name])]);
  return build(context, Object.fromEntries(slots)).compile();
};

const entryOf = (map, key, make) => map.get(key) ?? map.set(key, make()).get(key);

/**
 * A busy query, built once instead of at every call, since building costs more than running it.
 * Gives `run(context, values)`, which resolves to the rows.
 *
 * `build(context, values)` runs once for each role and set of names in `values`. It gets stand-ins
 * for the values and for the company's and the user's ids, which it can only hand on to Kysely.
 */
export const prepared = (build) => {
  const byDatabase = new WeakMap();
  return async (context, values = {}) => {
    const { db, user } = context;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const queries = entryOf(byDatabase, db.getExecutor().adapter, () => new Map());
    const compiled = entryOf(queries, `${user?.role} ${names}`, () =>
      compile(build, context, names),
    );
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Slot ? parameter.read(context, values) : parameter,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
};

/** The same for a query that suits any table: `build` and `run` take the table second. */
export const preparedByTable = (build) => {
  const byTable = new Map();
  const prepare = (table) => prepared((context, values) => build(context, table, values));
  return (context, table, values) => entryOf(byTable, table, () => prepare(table))(context, values);
};
