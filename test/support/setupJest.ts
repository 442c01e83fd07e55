import { afterAll, afterEach, beforeEach, jest } from "@jest/globals";
import "@shopify/flash-list/jestSetup";
import { removeSqliteFiles } from "../fakes/sqliteFile";
import { NOW } from "./startOn";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

beforeEach(() => void jest.useFakeTimers({ now: NOW, doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => void jest.clearAllTimers());
afterAll(removeSqliteFiles);
