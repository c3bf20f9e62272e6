import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** True if the column `search_text` contains every term of one of `alternatives`. */
export function buildSearchCondition(alternatives: readonly (readonly string[])[]): RawBuilder<SqlBool> {
  const conditions = alternatives.map((terms) =>
    sql.join(
      terms.map((term) => sql`instr(search_text, ${term})`),
      sql` AND `,
    ),
  );
  return sql`(${sql.join([sql`FALSE`, ...conditions], sql` OR `)})`;
}
