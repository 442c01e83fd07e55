const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Vitest runs the *.test.ts files, which need no React Native.
  testMatch: ["<rootDir>/{client,test}/**/*.test.tsx"],
  resolver: "react-native-reanimated/jest/resolver",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/support/setupJest.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@formatjs)",
    "/node_modules/react-native-worklets/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 180_000 };
