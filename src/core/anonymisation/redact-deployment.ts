import {
  collectWordIndexes,
  createTermMatcher,
  replaceWords,
  toTermKey,
  type TermMatcher,
} from '../../domain/anonymisation/term-matcher';
import { ANONYMISED_PLACEHOLDER } from '../../domain/log/log-entry';
import { FREE_TEXT_FIELDS, PERSONAL_FIELDS } from '../../domain/log/logged-fields';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import { ENTITY_TABLES } from '../database/entity-rows';
import { toSqlValue } from '../database/row-mappers';
import type { DatabaseTransaction } from '../database/schema';
import { updateRows } from '../database/update-rows';
import { readRowPages } from '../hash-chain/compare-rows';
import { parseJsonColumn } from '../hash-chain/json-columns';
import { redactContent, redactFieldValue } from '../hash-chain/redaction';
import { scanEntries } from '../hash-chain/scan-entries';
import type { PartialEntry } from '../hash-chain/stored-entries';
import { INDEXED_COLUMNS, indexEntryTexts } from '../hash-chain/write-entries';
import type { SqlRow, SqlValue } from '../ports/sql-driver';
import { hasGeneratedText } from './entry-values';
import { createLogTemplateMatcher } from './log-templates';

export interface RedactionScope extends TermMatcher {
  transaction: DatabaseTransaction;
  deploymentId: string;
  computeSha256: (text: string) => string;
}

type TextRedactor = TermMatcher['redactWords'];
type RedactedEntry = PartialEntry<
  'kind' | 'flagged_names' | 'sender' | 'recipient' | 'medium' | 'writer_role'
>;

const LIST_COLUMNS = new Set(['vehicles', 'items']);

/** The returned function must receive the entries in log order, because a text can quote an earlier event's value. */
function createEntryRedactor({
  findMatches,
  redactWords,
}: TermMatcher): (entry: RedactedEntry, text: string, isInEvent: boolean) => string {
  const templateMatcher = createLogTemplateMatcher();
  const redactedValueKeys = new Set<string>();
  return (entry, text, isInEvent) => {
    const redactedText = redactWords(text);
    // An event's values must stay equal to the rows, which are redacted by the terms alone.
    if (isInEvent && redactedText !== text) redactedValueKeys.add(toTermKey(text));
    if (isInEvent || (redactedText === text && entry.flagged_names === null)) return redactedText;
    // A flagged name is redacted in the entry that flags it even where the term is deselected because it also names a unit.
    const flaggedMatches = entry.flagged_names
      ? createTermMatcher([parseJsonColumn(entry.flagged_names)].flat().map(String)).findMatches(text)
      : [];
    const redactedIndexes = collectWordIndexes([...findMatches(text), ...flaggedMatches]);
    const isTypedValue = (key: string): boolean =>
      redactedValueKeys.has(key) ||
      [entry.sender, entry.recipient, entry.medium, entry.writer_role].some(
        (value) => value && toTermKey(value) === key,
      );
    if (hasGeneratedText(entry.kind))
      for (const index of templateMatcher.findWordIndexes(text, isTypedValue)) redactedIndexes.delete(index);
    return replaceWords(text, redactedIndexes);
  };
}

/**
 * Redacts the entries and their search text, and returns the number of changed entries. It reads the personal data, so
 * it runs before that is deleted.
 */
export async function redactEntries(
  { transaction, deploymentId, computeSha256, ...matcher }: RedactionScope,
  options: ProgressOptions,
): Promise<number> {
  const redactText = createEntryRedactor(matcher);
  const changedRows: SqlRow[] = [];
  let redactedEntryCount = 0;
  await transaction.deleteFrom('log_search').where('deployment_id', '=', deploymentId).execute();
  await scanEntries(transaction, deploymentId, options, {
    columns: [...INDEXED_COLUMNS, 'kind', 'salt', 'writer_role', 'redaction_proofs', 'flagged_names'],
    visitEntry(entry) {
      const content = redactContent(
        entry,
        (text, isInEvent) => redactText(entry, text, isInEvent),
        computeSha256,
      );
      Object.assign(entry, content, { sender: null, recipient: null, writer_name: null });
      if (content) changedRows.push({ ...content, deployment_id: deploymentId, seq: entry.seq });
    },
    async finishPage(redactedPage) {
      redactedEntryCount += changedRows.length;
      await updateRows(transaction, 'log_entries', ['deployment_id', 'seq'], changedRows.splice(0));
      await indexEntryTexts(transaction, redactedPage);
    },
  });
  return redactedEntryCount;
}

function redactColumn(column: string, value: SqlValue, redactWords: TextRedactor): SqlValue {
  if (typeof value !== 'string') return value;
  if (PERSONAL_FIELDS.has(column)) return ANONYMISED_PLACEHOLDER;
  return toSqlValue(
    redactFieldValue(column, LIST_COLUMNS.has(column) ? JSON.parse(value) : value, redactWords),
  );
}

/** The `id` and the redacted text columns of each row of `page` that changes. */
function redactPage(page: readonly SqlRow[], redactWords: TextRedactor): SqlRow[] {
  const columns = Object.keys(page[0] ?? {}).filter(
    (column) => FREE_TEXT_FIELDS.has(column) || LIST_COLUMNS.has(column),
  );
  return page.flatMap((row) => {
    const redactedRow: SqlRow = { id: String(row.id) };
    for (const column of columns)
      redactedRow[column] = redactColumn(column, row[column] ?? null, redactWords);
    return columns.some((column) => redactedRow[column] !== row[column]) ? [redactedRow] : [];
  });
}

/**
 * Redacts the rows in place, which for an intact log equals its replay. Rebuilding them instead would delete the units
 * whose entries a broken log has lost.
 */
export async function redactRows(
  { transaction, deploymentId, redactWords }: RedactionScope,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  for (const table of ENTITY_TABLES) {
    for await (const page of readRowPages(transaction, table, deploymentId)) {
      await updateRows(transaction, table, ['id'], redactPage(page, redactWords));
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
  }
}

/** A check-in can create an organization named after a person. It stays only while another deployment uses it. */
export async function deletePersonalOrganizations({
  transaction,
  deploymentId,
  redactWords,
}: RedactionScope): Promise<void> {
  const organizationIds = transaction.selectFrom('units').select('org_id');
  const organizations = await transaction
    .selectFrom('organizations')
    .select(['id', 'name'])
    .where('id', 'in', organizationIds.where('deployment_id', '=', deploymentId))
    .where(
      'name',
      'not in',
      transaction.selectFrom('units').select('org_name').where('deployment_id', '!=', deploymentId),
    )
    .execute();
  const personalIds = organizations.filter(({ name }) => redactWords(name) !== name).map(({ id }) => id);
  await transaction.deleteFrom('organizations').where('id', 'in', personalIds).execute();
}
