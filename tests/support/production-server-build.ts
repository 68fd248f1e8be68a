import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

import { HOUR_MS } from "@/shared/durations";

/** A bundle imports packages from node_modules, so it must be inside the project. */
const BUILDS_DIRECTORY = path.resolve("dist", "test-servers");
const ADJUSTABLE_CLOCK_ENTRY = "adjustable-clock=tests/support/production-server-entry.ts";
const MAX_BUILD_AGE_MS = 2 * HOUR_MS;

let buildPromise: Promise<string> | undefined;

/** Vitest kills its workers, so a process cannot remove its own build. A build's name starts with its time. */
async function removeOldBuilds(): Promise<void> {
  for (const name of await fs.readdir(BUILDS_DIRECTORY)) {
    if (Date.now() - Number.parseInt(name, 10) > MAX_BUILD_AGE_MS) {
      await fs.rm(path.join(BUILDS_DIRECTORY, name), { recursive: true, force: true });
    }
  }
}

async function runBuild(): Promise<string> {
  const outputDirectory = path.join(BUILDS_DIRECTORY, `${Date.now()}-${process.pid}`);
  await promisify(execFile)("npm", ["run", "build", "--", ADJUSTABLE_CLOCK_ENTRY, `--outdir=${outputDirectory}`]);
  await removeOldBuilds();
  return outputDirectory;
}

/** Runs `npm run build` once in this process, into a directory of its own, and returns that directory. */
export function buildProductionServer(): Promise<string> {
  return (buildPromise ??= runBuild());
}
