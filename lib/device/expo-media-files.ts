import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import type { MediaFiles } from "@/lib/services/media-files";

import { downscalePhoto, pickPhoto, recoverPickedPhoto } from "./expo-photos";

export function createExpoMediaFiles(): MediaFiles {
  const temporaryDirectory = new Directory(Paths.cache, "media");
  const persistentDirectory = new Directory(Paths.document, "media");

  function createFileIn(directory: Directory, fileName: string): File {
    directory.create({ idempotent: true });
    return new File(directory, fileName);
  }

  function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) {
      entry.delete();
    }
  }

  return {
    writeTemporaryFile(bytes, extension) {
      const file = createFileIn(temporaryDirectory, `${randomUUID()}.${extension}`);
      file.write(bytes);
      return file.uri;
    },
    async persistFile(uri) {
      const source = new File(uri);
      const destination = createFileIn(persistentDirectory, `${randomUUID()}${source.extension}`);
      await source.move(destination);
      return destination.name;
    },
    getPersistedUri: (fileName) => new File(persistentDirectory, fileName).uri,
    pickPhoto,
    recoverPickedPhoto,
    downscalePhoto,
    openFile: async (uri) => new File(uri),
    deleteFile: (uri) => deleteIfExists(new File(uri)),
    async deleteAllFiles() {
      [temporaryDirectory, persistentDirectory].forEach(deleteIfExists);
      await Image.clearDiskCache();
    },
    async shareJsonFile(fileName, json) {
      const file = createFileIn(temporaryDirectory, fileName);
      file.write(json);
      await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },
  };
}
