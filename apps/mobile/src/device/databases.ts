import type { SqlDriver } from '../db/sql-driver';

/** The SQLite files on this phone, one for each user. */
export interface Databases {
  open(userId: string): Promise<SqlDriver>;
  /** Removes the user's file and its key. Close the store first. */
  erase(userId: string): Promise<void>;
  /**
   * Calls `listener` when a newer browser tab has taken the store over, at once if one already
   * has. `open` then never answers, and reloading takes the store back. Returns how to stop.
   */
  onTakenOver(listener: () => void): () => void;
}
