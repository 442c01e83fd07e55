import { File, Paths } from "expo-file-system";
import type { DatabaseFile } from "@/types/storage";
import { DATABASE_NAME, openSqlite } from "./sqlite";

export const databaseFile: DatabaseFile = {
  open: openSqlite,

  async setAside() {
    const name = `damaged-${Date.now()}.db`;
    // The journal goes first: left behind, SQLite would pair it with the new database.
    for (const suffix of ["-journal", ""]) {
      const file = new File(Paths.document, "SQLite", DATABASE_NAME + suffix);
      if (file.exists) file.rename(name + suffix);
    }
  },
};
