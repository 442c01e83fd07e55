import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const SLOW_SUITES = ["test/browser/**", "test/native/**", "test/reference/**"];

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client", import.meta.url)) } },
  test: {
    setupFiles: "test/support/setupVitest.ts",
    testTimeout: 60_000,
    hookTimeout: 600_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{client,dev,plugins,scripts,test}/**/*.test.ts"],
          exclude: ["**/node_modules/**", ...SLOW_SUITES],
        },
      },
      { extends: true, test: { name: "reference", include: ["test/reference/**/*.test.ts"] } },
      {
        extends: true,
        test: { name: "native", include: ["test/native/**/*.test.ts"], fileParallelism: false },
      },
      {
        extends: true,
        test: {
          name: "browser",
          include: ["test/browser/**/*.test.ts"],
          globalSetup: "test/browser/serve.ts",
          fileParallelism: false,
          testTimeout: 120_000,
        },
      },
    ],
  },
});
