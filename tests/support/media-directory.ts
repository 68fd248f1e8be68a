import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import type { Dependencies } from "@/server/dependencies";

export function createMediaDirectory(): Promise<string> {
  return fs.mkdtemp(path.join(os.tmpdir(), "ouiallo-media-"));
}

export function removeMediaDirectory(directory: string): Promise<void> {
  return fs.rm(directory, { recursive: true, force: true });
}

export async function listMediaFiles({ config }: Dependencies<"config">): Promise<string[]> {
  const entries = await fs.readdir(config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
