import { AliasNode, TableNode, type KyselyPlugin, type OperationNode, type RootOperationNode } from 'kysely';
import { AppError } from '../../domain/errors/app-error';

const LOG_TABLES = new Set(['log_entries', 'log_personal_data']);

function getOverwrittenTable(node: RootOperationNode): OperationNode | undefined {
  switch (node.kind) {
    case 'UpdateQueryNode':
      return node.table;
    case 'DeleteQueryNode':
      return node.from.froms[0];
    case 'InsertQueryNode':
      return node.replace || node.orAction || node.onConflict ? node.into : undefined;
    default:
      return undefined;
  }
}

/** Refuses updates and deletes of log entries. Only `runLogRewrite` removes it. */
export const appendOnlyLogPlugin: KyselyPlugin = {
  transformQuery({ node }) {
    const target = getOverwrittenTable(node);
    const table = target && AliasNode.is(target) ? target.node : target;
    if (table && TableNode.is(table) && LOG_TABLES.has(table.table.identifier.name)) {
      throw new AppError(
        'log_immutable',
        `${node.kind} on ${table.table.identifier.name} is refused: the log is append-only`,
      );
    }
    return node;
  },
  transformResult: ({ result }) => Promise.resolve(result),
};
