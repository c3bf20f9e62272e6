import { sql, type RawBuilder, type SqlBool } from 'kysely';

// Conditions on the column `search_text`. Each list of terms has at least one item.

type Condition = RawBuilder<SqlBool>;

function joinConditions(conditions: readonly Condition[], operator: 'AND' | 'OR'): Condition {
  return sql`(${sql.join(conditions, sql.raw(` ${operator} `))})`;
}

function buildTermCondition(term: string): Condition {
  return sql`instr(search_text, ${term})`;
}

function buildAllTermsCondition(terms: readonly string[]): Condition {
  return joinConditions(terms.map(buildTermCondition), 'AND');
}

/** True if the text contains every term of one of `alternatives`. */
export function buildAlternativesCondition(alternatives: readonly (readonly string[])[]): Condition {
  return joinConditions([sql`FALSE`, ...alternatives.map(buildAllTermsCondition)], 'OR');
}

/** True if the text contains one spelling of each term. */
export function buildSpellingsCondition(spellingsByTerm: readonly (readonly string[])[]): Condition {
  return joinConditions(
    spellingsByTerm.map((spellings) => joinConditions(spellings.map(buildTermCondition), 'OR')),
    'AND',
  );
}
