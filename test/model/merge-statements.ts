import { getUnitHistories } from '../../src/core/units/unit-history-queries';
import { STATUS_FIELDS } from '../../src/domain/history/arrival-fact';

const FIELDS_BY_TABLE = { units: ['parking_area'], tasks: ['title', 'state', 'created_at'] };

/** By `seq`, the hash of the entry's original, which is equal on both devices. */
export async function readOriginalHashes({ context }) {
  const rows = await context.database.selectFrom('log_entries').select(['seq', 'hash', 'event']).execute();
  return new Map(rows.map(({ seq, hash, event }) => [seq, JSON.parse(event).origin?.hash ?? hash]));
}

/** Without the values that follow from other facts: a task's end, and the status that a split-off unit inherits. */
function listFactTexts({ attribute, timeMs, value: { is_task_end, ...value } }) {
  const values = Object.entries(value).filter(
    ([field]) => attribute !== 'arrival' || !STATUS_FIELDS.includes(field),
  );
  return [`${attribute} ${timeMs}`, `${attribute} ${JSON.stringify(values.sort())}`];
}

/**
 * The device's facts and its fields without a history. Maps a text that is equal on both devices to the entity id and
 * the hashes of the entries that set it.
 */
export async function readStatements(device) {
  const { database } = device.context;
  const hashBySeq = await readOriginalHashes(device);
  const statements = new Map();
  const unitIds = [];
  for (const [table, fields] of Object.entries(FIELDS_BY_TABLE)) {
    for (const row of await database.selectFrom(table).selectAll().execute()) {
      if (row.voided_at) continue;
      if (table === 'units') unitIds.push(row.id);
      for (const field of fields)
        if (row[field]) statements.set(`${row.id} ${field} ${row[field]}`, { entityId: row.id });
    }
  }
  for (const [entityId, { facts }] of await getUnitHistories(database, device.deploymentId, unitIds)) {
    for (const fact of facts) {
      const hashes = [fact.seq, ...fact.correctionSeqs].map((seq) => hashBySeq.get(seq));
      for (const text of listFactTexts(fact))
        statements.set(`${entityId} ${hashes[0]} ${text}`, {
          entityId,
          hashes,
          isDerived: fact.value.is_task_end,
        });
    }
  }
  return statements;
}
