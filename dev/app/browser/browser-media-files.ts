import { downscalePhoto, pickPhoto, recoverPickedPhoto } from "@/lib/device/expo-photos";
import type { MediaFiles } from "@/lib/services/media-files";

async function openFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A temporary file is an object URL. A persistent file is a data URL, which is also its id. */
export function createBrowserMediaFiles(): MediaFiles {
  return {
    writeTemporaryFile: (bytes) => URL.createObjectURL(new Blob([bytes])),
    persistFile: async (uri) => readAsDataUrl(await openFile(uri)),
    getPersistedUri: (dataUrl) => dataUrl,
    pickPhoto,
    recoverPickedPhoto,
    downscalePhoto,
    openFile,
    deleteFile: (uri) => URL.revokeObjectURL(uri),
    deleteAllFiles: async () => {},
    async shareJsonFile(fileName, json) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
      link.download = fileName;
      link.click();
    },
  };
}
