import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

import { ConfigurationError } from "@/server/config/parse-environment";

import { type MediaStore, MediaStoreError } from "./media-store";

export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  async function accessFile<Result>(key: string, operation: (filePath: string) => Promise<Result>): Promise<Result> {
    try {
      // The first two characters of the key spread the files over 256 subdirectories.
      return await operation(path.join(rootDirectory, key.slice(0, 2), key));
    } catch (error) {
      throw new MediaStoreError(`Cannot access key=${key} in directory=${rootDirectory}`, { cause: error });
    }
  }

  return {
    writeFile: (key, bytes) =>
      accessFile(key, async (filePath) => {
        await fs.mkdir(path.dirname(filePath), { recursive: true });
        await fs.writeFile(filePath, bytes, { mode: 0o600, flush: true });
      }),
    readFile: (key) => accessFile(key, (filePath) => fs.readFile(filePath)),
    openReadStream: (key, range) =>
      accessFile(key, async (filePath) => (await fs.open(filePath)).createReadStream(range)),
    deleteFile: (key) => accessFile(key, (filePath) => fs.rm(filePath, { force: true })),
  };
}

/** Creates `rootDirectory` if it is missing. Throws `ConfigurationError` unless a file can be written in it. */
export async function verifyMediaDirectory(rootDirectory: string): Promise<void> {
  const probePath = path.join(rootDirectory, `.probe-${randomUUID()}`);
  try {
    await fs.mkdir(rootDirectory, { recursive: true });
    await fs.writeFile(probePath, "");
    await fs.rm(probePath);
  } catch (error) {
    throw new ConfigurationError(`MEDIA_DIRECTORY: Expected a writable directory (${error})`);
  }
}
