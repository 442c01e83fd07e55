import { openDatabaseAsync } from "expo-sqlite";
import type { Database } from "@/types/storage";

export const DATABASE_NAME = "almadena.db";

export async function openSqlite(): Promise<Database> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
    all: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
