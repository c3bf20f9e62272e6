import { Database } from '@signalapp/sqlcipher';
import { mkdirSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { SqlDriver, SqlRow } from '../../src/core/ports/sql-driver';

/** Real SQLCipher files in `directory`. */
export function createSqlCipherDriver(directory: string): SqlDriver {
  mkdirSync(directory, { recursive: true });
  const getFilePath = (fileName: string): string => path.join(directory, path.basename(fileName));
  return {
    listDatabases: async () => (await readdir(directory)).filter((fileName) => fileName.endsWith('.db')),
    async openConnection(fileName) {
      const database = new Database(getFilePath(fileName));
      return {
        async executeQuery(sql, parameters) {
          const statement = database.prepare(sql);
          try {
            return statement.all<SqlRow>(parameters);
          } finally {
            statement.close();
          }
        },
        close: async () => database.close(),
      };
    },
    async deleteDatabase(fileName) {
      for (const suffix of ['', '-journal']) await rm(getFilePath(fileName) + suffix, { force: true });
    },
  };
}
