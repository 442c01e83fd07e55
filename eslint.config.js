const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

// A layer imports only from the layers after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "contexts",
  "stores",
  "services",
  "domain",
].map((layer) => `./client/${layer}`);
const FOUNDATIONS = ["types", "constants", "data", "i18n"].map((folder) => `./client/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: [...FOUNDATIONS, "./client/device"], from: LAYERS.slice(0, -1) },
  {
    target: [...LAYERS, ...FOUNDATIONS, "./client/App.tsx"],
    from: "./client/device",
    message: "Only entry points import device adapters.",
  },
  { target: "./client", from: ["./bench", "./dev", "./scripts", "./test"] },
];

const TESTS = ["**/__tests__/**", "test/**"];

module.exports = defineConfig([
  globalIgnores(["dist", "android", "ios", "assets/generated", "**/.expo"]),
  expo,
  prettier,
  {
    files: ["**/*.{ts,tsx}"],
    // TypeScript checks these, and far faster.
    rules: { "import/namespace": "off", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["client/**"],
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones }], "no-console": "error" },
  },
  {
    // React Navigation loads a screen lazily through `require`.
    files: ["client/navigation/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["client/{domain,services,stores}/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
  {
    files: ["client/**"],
    ignores: [...TESTS, "client/device/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Take the time from the device's clock, or as an argument.",
        },
      ],
    },
  },
]);
