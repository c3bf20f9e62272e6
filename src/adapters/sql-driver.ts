import { Directory, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver, SqlRow } from '../core/ports/sql-driver';

async function listDatabases(): Promise<string[]> {
  // expo-sqlite's default directory; it is created when the first database opens.
  const directory = new Directory(Paths.document, 'SQLite');
  const fileNames = directory.exists ? directory.list().map(({ name }) => name) : [];
  return fileNames.filter((fileName) => fileName.endsWith('.db'));
}

export const sqlDriver: SqlDriver = {
  listDatabases,
  async openConnection(fileName) {
    // Without `useNewConnection`, a cached connection that is already keyed can be returned.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeQuery: (sql, parameters) => database.getAllAsync<SqlRow>(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },
  async deleteDatabase(fileName) {
    if ((await listDatabases()).includes(fileName)) await deleteDatabaseAsync(fileName);
  },
};
