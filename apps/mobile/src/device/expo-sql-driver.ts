import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver } from '../db/sql-driver';

export const expoSqlDriver = (database: SQLiteDatabase): SqlDriver => ({
  all: (sql, params = []) => database.getAllAsync(sql, params),
  run: async (sql, params = []) => void (await database.runAsync(sql, params)),
  close: () => database.closeAsync(),
});
