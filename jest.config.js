const preset = require("jest-expo/jest-preset");

const ESM_PACKAGES = "@solar-icons|rettime|until-async|@open-draft";

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  // With a cold cache, the first render of a route transforms its modules inside the test.
  testTimeout: 120000,
  maxWorkers: 2,
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace(".pnpm", ESM_PACKAGES),
  ),
  moduleNameMapper: {
    "^@/(.+)$": "<rootDir>/src/$1",
    "^axios$": require.resolve("axios"),
    "^msw/node$": "<rootDir>/node_modules/msw/lib/node/index.js",
    "^@solar-icons/react-native/(.+)$":
      "<rootDir>/node_modules/@solar-icons/react-native/dist/icons/$1.mjs",
  },
};
