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

/** The directories whose code differs by platform, and `navigation`, which loads every screen. */
const ANDROID_TEST_DIRECTORIES = ["lib", "navigation", "onboarding", "ringing", "you"];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    roots: testDirectories.map((directory) => `<rootDir>/tests/app/${directory}`),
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
  projects: [createProject("ios", ["."]), createProject("android", ANDROID_TEST_DIRECTORIES)],
  // The default is one less than the core count, which on two cores runs the files in sequence.
  maxWorkers: 2,
  testTimeout: 60_000,
};
