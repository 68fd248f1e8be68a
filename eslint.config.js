const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

// In each list, a directory may import only from the layers before its own.
const ROOT_LAYERS = [
  ["shared"],
  ["constants"],
  ["lib"],
  ["hooks"],
  ["components"],
  ["app"],
  ["index.ts", "scripts"],
  ["dev"],
  ["tests"],
  ["benchmarks"],
];
const APP_LAYERS = [
  ["goal", "memory", "paywall", "practice", "reports", "room", "schedule", "sign-in", "tutor", "welcome"],
  ["call", "messages", "onboarding", "phrasebook", "recordings", "ringing", "summary"],
  ["home", "you"],
  ["navigation"],
];
const SERVER_LAYERS = [
  ["billing", "config", "french"],
  ["ai", "db", "mail", "storage"],
  ["http", "jobs"],
  ["auth", "health"],
  ["media", "users"],
  ["calls", "entitlements", "goals", "memory", "phrasebook", "push", "schedule", "speech"],
  ["messages", "practice", "profile"],
  ["onboarding", "reports", "tutor-context"],
  ["call-replies", "message-replies", "post-call"],
  ["ai-check", "call-session", "ringing"],
  ["account-lifecycle", "commands"],
  ["pages"],
];
const APP_DIRECTORIES = ["app", "components", "hooks", "lib", "constants", "index.ts"];

/** Forbids each directory under `parentDirectory` to import from its own layer and from later ones. */
function createLayerZones(parentDirectory, layers) {
  return layers
    .flatMap((layer, layerIndex) =>
      layer.map((directory) => ({
        target: `${parentDirectory}/${directory}`,
        from: layers
          .slice(layerIndex)
          .flat()
          .filter((other) => other !== directory)
          .map((other) => `${parentDirectory}/${other}`),
      })),
    )
    .filter((zone) => zone.from.length > 0);
}

const restrictedZones = [
  ...createLayerZones(".", ROOT_LAYERS),
  ...createLayerZones("app", APP_LAYERS),
  ...createLayerZones("server", SERVER_LAYERS),
  { target: APP_DIRECTORIES, from: "server" },
  { target: "server", from: [...APP_DIRECTORIES, "scripts", "dev", "tests", "benchmarks"] },
  { target: "shared", from: "server" },
];

// Node and Chromium have these, so no test would show that the phone does not.
const MISSING_ON_PHONE = [
  "toSorted",
  "groupBy",
  "withResolvers",
  "isWellFormed",
  "toWellFormed",
  "throwIfAborted",
  "RelativeTimeFormat",
  "ListFormat",
  "PluralRules",
  "Segmenter",
];

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", ".data", "screenshots", "test-results"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx", "**/*.mts"],
    extends: [typescriptEslint.configs.recommended],
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      // Vitest and Playwright require a fixture's first parameter to be an object pattern.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: restrictedZones }],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      // tsc reports the same errors, and these rules parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{app,components,hooks,lib,constants,shared}/**"],
    rules: {
      "no-restricted-globals": ["error", "Buffer", "crypto"],
      "no-restricted-properties": [
        "error",
        ...MISSING_ON_PHONE.map((property) => ({ property, message: "Hermes or React Native does not implement it." })),
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
