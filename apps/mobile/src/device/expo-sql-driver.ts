import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver } from '../db/sql-driver';

export const expoSqlDriver = (database: SQLiteDatabase): SqlDriver => ({
  all: (sql, params = []) => database.getAllAsync(sql, params),
  // `execAsync` crosses to SQLite's thread once, and `runAsync` three times.
  run: async (sql, params) =>
    void (await (params ? database.runAsync(sql, params) : database.execAsync(sql))),
  close: () => database.closeAsync(),
});
