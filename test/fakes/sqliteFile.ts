import { mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Database as Sqlite } from "node-sqlite3-wasm";
import type { DatabaseFile } from "@/types/storage";

export interface SqliteFile extends DatabaseFile {
  path: string;
  /** Called before each statement. Throw from it to inject a failure. */
  beforeStatement(sql: string): void;
}

const folders: string[] = [];

export function removeSqliteFiles(): void {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

/** A real SQLite database in a scratch folder. */
export function createSqliteFile(): SqliteFile {
  const folder = mkdtempSync(join(tmpdir(), "almadena-"));
  folders.push(folder);
  const file: SqliteFile = {
    path: join(folder, "almadena.db"),
    beforeStatement() {},
    setAside: async () => renameSync(file.path, join(folder, "damaged.db")),
    async open() {
      const sqlite = new Sqlite(file.path);
      const checked = (sql: string): string => (file.beforeStatement(sql), sql);
      return {
        exec: async (sql) => sqlite.exec(checked(sql)),
        run: async (sql, parameters) => void sqlite.run(checked(sql), parameters),
        all: async (sql, parameters) => sqlite.all(checked(sql), parameters),
        close: async () => sqlite.close(),
      };
    },
  };
  return file;
}
