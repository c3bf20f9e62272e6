import type { SqlDriver } from '../../src/core/ports/sql-driver';
import type { SqlMethods } from '../rpc/rpc-protocol';

export function createRelayedSqlDriver(host: SqlMethods): SqlDriver {
  let nextConnectionId = 0;
  return {
    listDatabases: host.listDatabases,
    deleteDatabase: host.deleteDatabase,
    async openConnection(fileName) {
      const connectionId = nextConnectionId++;
      await host.openConnection(connectionId, fileName);
      return {
        executeQuery: (sql, parameters) => host.executeQuery(connectionId, sql, parameters),
        close: () => host.closeConnection(connectionId),
      };
    },
  };
}
