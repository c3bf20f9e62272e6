import { Platform } from 'react-native';
import { createSqlCipherDriver } from '../../../dev/host/sqlcipher-driver';
import { Directory, Paths } from './expo-file-system';

// expo-sqlite on real SQLCipher, with the module's connection cache and each platform's value binding.

const cachedDatabases = new Map();

const getDirectoryPath = () => new Directory(Paths.document, 'SQLite').filePath;

/** iOS truncates text at U+0000 and binds every number as a double; Android binds whole numbers as integers. */
function bindValue(value) {
  if (Platform.OS === 'ios') return typeof value === 'string' ? value.split('\0')[0] : value;
  return Number.isInteger(value) ? BigInt(value) : value;
}

export async function openDatabaseAsync(fileName, { useNewConnection = false } = {}) {
  const cacheKey = `${getDirectoryPath()}/${fileName}`;
  if (!useNewConnection && cachedDatabases.has(cacheKey)) return cachedDatabases.get(cacheKey);
  const connection = await createSqlCipherDriver(getDirectoryPath()).openConnection(fileName);
  const database = {
    getAllAsync: (sql, parameters) => connection.executeQuery(sql, parameters.map(bindValue)),
    closeAsync() {
      cachedDatabases.delete(cacheKey);
      return connection.close();
    },
  };
  cachedDatabases.set(cacheKey, database);
  return database;
}

export async function deleteDatabaseAsync(fileName) {
  const driver = createSqlCipherDriver(getDirectoryPath());
  if (cachedDatabases.has(`${getDirectoryPath()}/${fileName}`)) throw new Error(`${fileName} is open`);
  if (!(await driver.listDatabases()).includes(fileName)) throw new Error(`${fileName} not found`);
  await driver.deleteDatabase(fileName);
}
