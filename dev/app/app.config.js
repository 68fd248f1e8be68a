const { config: loadDotenv } = require("dotenv");
const path = require("node:path");
const { require: requireTypeScript } = require("tsx/cjs/api");

loadDotenv({ path: path.resolve(__dirname, "../../.env"), quiet: true });

// Node 20 cannot import the root TypeScript config directly.
const rootConfig = requireTypeScript("../../app.config.ts", module.filename).default;

// Expo resolves asset paths against this directory.
const config = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./assets/', '"../../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { favicon: path.resolve(__dirname, config.icon) },
  extra: { ...config.extra, apiPort: process.env.PORT },
};
