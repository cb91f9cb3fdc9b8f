import type { SQLiteDatabase } from 'expo-sqlite';
import { preparedDriver } from '../db/prepared-driver';

export const expoSqlDriver = (database: SQLiteDatabase) =>
  preparedDriver({
    exec: (sql) => database.execAsync(sql),
    async prepare(sql) {
      const statement = await database.prepareAsync(sql);
      return {
        all: async (params) => (await statement.executeAsync(params)).getAllAsync(),
        run: (params) => statement.executeAsync(params),
        finalize: () => statement.finalizeAsync(),
      };
    },
    close: () => database.closeAsync(),
  });
