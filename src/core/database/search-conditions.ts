import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { listQueryDesignatorKeys } from '../../domain/check-in/callsign-designators';
import { listTermVariants } from '../../domain/input/text';

// Conditions on the column `search_text`. Each list of terms has at least one item.

type Condition = RawBuilder<SqlBool>;

function joinConditions(conditions: readonly Condition[], operator: 'AND' | 'OR'): Condition {
  return sql`(${sql.join(conditions, sql.raw(` ${operator} `))})`;
}

function buildTermCondition(term: string): Condition {
  return joinConditions(
    listTermVariants(term).map((variant) => sql`instr(search_text, ${variant})`),
    'OR',
  );
}

function buildAllTermsCondition(terms: readonly string[]): Condition {
  return joinConditions(terms.map(buildTermCondition), 'AND');
}

/** True if the text contains every term of one of `alternatives`. */
export function buildAlternativesCondition(alternatives: readonly (readonly string[])[]): Condition {
  return joinConditions([sql`FALSE`, ...alternatives.map(buildAllTermsCondition)], 'OR');
}

/**
 * Each substring costs a pass over the text, and "T1" has 45 spellings. They are therefore grouped by their last letter
 * and number, and a group is compared only if one GLOB pattern finds that ending.
 */
function buildAnySpellingCondition([term = '', ...spellings]: readonly string[]): Condition {
  const conditionsByPattern = new Map<string, Condition[]>();
  for (const spelling of spellings.filter((candidate) => !candidate.includes(term))) {
    const ending = /[a-z][ -]?\d+$/.exec(spelling)?.[0] ?? '';
    const pattern = `*${ending.replace(/[ -]/, '[ -]')}*`;
    conditionsByPattern.set(pattern, [
      ...(conditionsByPattern.get(pattern) ?? []),
      buildTermCondition(spelling),
    ]);
  }
  const groupConditions = [...conditionsByPattern].map(
    ([pattern, conditions]) =>
      sql<SqlBool>`search_text GLOB ${pattern} AND ${joinConditions(conditions, 'OR')}`,
  );
  return joinConditions([buildTermCondition(term), ...groupConditions], 'OR');
}

/** True if the text contains one spelling of each term. The first spelling is the term as typed. */
export function buildSpellingsCondition(spellingsByTerm: readonly (readonly string[])[]): Condition {
  return joinConditions(spellingsByTerm.map(buildAnySpellingCondition), 'AND');
}

/** `buildSpellingsCondition` for `log_search`, whose short `designator_keys` replace the passes for other spellings. */
export function buildEntrySearchCondition(terms: readonly string[]): Condition {
  const conditions = terms.map((term, index) => {
    const keyConditions = listQueryDesignatorKeys(`${term} ${terms[index + 1] ?? ''}`).map(
      (key) => sql<SqlBool>`instr(designator_keys, ${key})`,
    );
    if (keyConditions.length === 0) return buildTermCondition(term);
    const keyCondition = sql<SqlBool>`designator_keys NOTNULL AND ${joinConditions(keyConditions, 'OR')}`;
    return joinConditions([buildTermCondition(term), keyCondition], 'OR');
  });
  return joinConditions(conditions, 'AND');
}
