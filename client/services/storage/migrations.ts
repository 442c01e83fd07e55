/**
 * Migration N takes the database to `user_version` N. Once released, an entry never changes:
 * append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE preferences (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );`,

  `CREATE TABLE bookmarks (
     id TEXT PRIMARY KEY,
     riwaya TEXT NOT NULL,
     surah INTEGER NOT NULL,
     ayah INTEGER NOT NULL,
     created_at TEXT NOT NULL
   );
   CREATE TABLE reading_progress (
     sequence INTEGER PRIMARY KEY, -- orders the places even if the clock is set back
     surah INTEGER NOT NULL UNIQUE,
     riwaya TEXT NOT NULL,
     ayah INTEGER NOT NULL,
     updated_at TEXT NOT NULL
   );`,

  `CREATE TABLE dhikr_counts (
     dhikr_id TEXT PRIMARY KEY,
     count INTEGER NOT NULL,
     date TEXT NOT NULL
   );`,
];
