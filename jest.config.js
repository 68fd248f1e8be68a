const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "d3-",
  "internmap",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    roots: ["<rootDir>/tests/app"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/app/support/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The default is one less than the core count, which on two cores runs the files in sequence.
  maxWorkers: 2,
  testTimeout: 60_000,
};
