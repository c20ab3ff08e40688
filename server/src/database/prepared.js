import { hash } from 'node:crypto';

/** Stands for a value while a query is built, and fetches the real one each time it runs. */
class Slot {
  constructor(read) {
    this.read = read;
  }
}

const COMPANY_ID = new Slot((context) => context.company.id);
const USER_ID = new Slot((context) => context.user.id);

/** A name for the SQL of each prepared query, under which a database server can keep its plan. */
export const statementNames = new Map();

const compile = (build, { db, user }, values) => {
  const context = {
    db,
    company: { id: COMPANY_ID },
    user: user && { id: USER_ID, role: user.role },
  };
  const slots = Object.keys(values)
    .filter((name) => values[name] !== undefined)
    .map((name) => [name, new Slot((_, given) => given[name])]);
  const compiled = build(context, Object.fromEntries(slots)).compile();
  statementNames.set(compiled.sql, hash('sha1', compiled.sql));
  return compiled;
};

const branchOf = (tree, key) => tree.get(key) ?? tree.set(key, new Map()).get(key);

const COMPILED = Symbol('compiled');

/**
 * A busy query, built once instead of at every call, since building costs more than running it.
 * Gives `run(context, values)`, which resolves to the rows.
 *
 * `build(context, values)` runs once for each role and set of names in `values`. It gets stand-ins
 * for the values and for the company's and the user's ids, which it can only hand on to Kysely.
 */
export const prepared = (build) => {
  const variants = new Map();
  return (context, values = {}) => {
    const { db, user } = context;
    let variant = branchOf(branchOf(variants, db.dialect.isSqlite), user?.role);
    for (const name in values) if (values[name] !== undefined) variant = branchOf(variant, name);
    if (!variant.has(COMPILED)) variant.set(COMPILED, compile(build, context, values));
    const { query, queryId, sql, parameters: slots } = variant.get(COMPILED);
    const parameters = slots.map((slot) =>
      slot instanceof Slot ? slot.read(context, values) : slot,
    );
    return db.run({ query, queryId, sql, parameters });
  };
};

/** The same for a query whose SQL depends on a `key`, such as a table. Both take it second. */
export const preparedByKey = (build) => {
  const byKey = {};
  const prepare = (key) => prepared((context, values) => build(context, key, values));
  return (context, key, values) => (byKey[key] ??= prepare(key))(context, values);
};
