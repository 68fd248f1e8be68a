import { sql } from "drizzle-orm";
import fs from "node:fs/promises";
import path from "node:path";
import { describe, expect } from "vitest";

import journal from "@/drizzle/meta/_journal.json";
import { migrateDatabase } from "@/server/db/migrate-database";

import { it } from "./fixtures";

describe("startup", () => {
  it("applies each migration once for two processes that start together", async ({ cluster }) => {
    const [{ db }] = await Promise.all([cluster.startProcess(), cluster.startProcess()]);

    expect(await db.$count(sql`drizzle.__drizzle_migrations`)).toBe(journal.entries.length);
  });

  it("serializes migrations that begin in the same millisecond", async ({ cluster }) => {
    const migrations = Array.from({ length: 4 }, () => migrateDatabase(cluster.database.url));

    await expect(Promise.all(migrations)).resolves.toHaveLength(4);
  });

  it("names PORT if another process uses it", async ({ cluster }) => {
    const { port } = new URL((await cluster.startProcess()).url);

    await expect(cluster.startProcess({ PORT: port })).rejects.toThrow(/exitCode=1: Cannot listen on port .* set PORT/);
  });

  it("names MEDIA_DIRECTORY if it cannot be written", async ({ cluster }) => {
    const filePath = path.join(cluster.mediaDirectory, "file");
    await fs.writeFile(filePath, "");

    await expect(cluster.startProcess({ MEDIA_DIRECTORY: filePath })).rejects.toThrow(
      "exitCode=1: MEDIA_DIRECTORY: Expected a writable directory",
    );
  });
});
