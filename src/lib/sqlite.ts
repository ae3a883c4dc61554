import type { Databases } from '@core/services/storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const sqliteDatabases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      exec: (sql) => database.execAsync(sql),
      run: async (sql, values = []) => void (await database.runAsync(sql, values)),
      all: (sql, values = []) => database.getAllAsync(sql, values),
      close: () => database.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
