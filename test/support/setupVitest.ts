import fc from "fast-check";
import { afterAll, afterEach, vi } from "vitest";
import { removeSqliteFiles } from "../fakes/sqliteFile";

fc.configureGlobal({ seed: 1448 });
afterEach(() => void vi.useRealTimers());
afterAll(removeSqliteFiles);
