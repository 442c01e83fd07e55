import { z } from "zod";
import type { Database, DatabaseFile } from "@/types/storage";
import { createQueue } from "../queue";
import { MIGRATIONS } from "./migrations";

/** SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB. A full disk is not damage. */
const DAMAGE = /malformed|not a database/i;

const versionRows = z.tuple([z.object({ user_version: z.number() })]);
const healthyRows = z.tuple([z.object({ quick_check: z.literal("ok") })]);

export interface OpenedDatabase {
  database: Database;
  wasSetAside: boolean;
}

async function migrate(database: Database): Promise<void> {
  const [{ user_version: current }] = versionRows.parse(await database.all("PRAGMA user_version"));
  for (let version = current + 1; version <= MIGRATIONS.length; version++) {
    await database.exec("BEGIN");
    await database.exec(`${MIGRATIONS[version - 1]} PRAGMA user_version = ${version};`);
    await database.exec("COMMIT");
  }
}

/** expo-sqlite runs calls on a thread pool, where a later write could overtake an earlier one. */
function inOrder(database: Database): Database {
  const enqueue = createQueue();
  return {
    exec: (sql) => enqueue(() => database.exec(sql)),
    run: (sql, parameters) => enqueue(() => database.run(sql, parameters)),
    all: (sql, parameters) => enqueue(() => database.all(sql, parameters)),
    close: () => enqueue(() => database.close()),
  };
}

async function openAndMigrate(file: DatabaseFile): Promise<Database> {
  const database = await file.open();
  try {
    await database.exec("PRAGMA busy_timeout = 5000");
    const health = healthyRows.safeParse(await database.all("PRAGMA quick_check(1)"));
    if (!health.success) throw new Error("The database is malformed");
    await migrate(database);
    return inOrder(database);
  } catch (error) {
    // Closing also rolls back an unfinished migration.
    await database.close();
    throw error;
  }
}

export async function openDatabase(file: DatabaseFile): Promise<OpenedDatabase> {
  try {
    return { database: await openAndMigrate(file), wasSetAside: false };
  } catch (error) {
    if (!DAMAGE.test(String(error))) throw error;
    await file.setAside();
    return { database: await openAndMigrate(file), wasSetAside: true };
  }
}
