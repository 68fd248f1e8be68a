const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

/** For each source directory, the other source directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ["components", "hooks", "lib", "constants", "shared"],
  components: ["hooks", "lib", "constants", "shared"],
  hooks: ["lib", "constants", "shared"],
  lib: ["constants", "shared"],
  constants: ["shared"],
  server: ["shared"],
  shared: [],
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), "dev", "tests", "benchmarks", "scripts"];

const restrictedZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
  target,
  from: ALL_DIRECTORIES.filter((directory) => directory !== target && !allowedDirectories.includes(directory)),
}));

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
      "import/no-restricted-paths": [
        "error",
        { zones: [...restrictedZones, { target: ["index.ts", "scripts"], from: ["dev", "tests"] }] },
      ],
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
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
