import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["tests/{shared,server}/**/*.test.ts"],
    // Tests share no module state, and loading the server and its voice model for each file is slow.
    isolate: false,
    // The default is one worker on two cores, and exceeds the 100 connections of a stock PostgreSQL on many.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
