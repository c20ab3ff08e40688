import { sql } from 'kysely';

export const countWhere = (condition) => sql`count(*) filter (where ${condition})`;

export const COUNT = sql`count(*)`;

export const sumOf = (column, condition = sql`true`) =>
  sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)`;
