import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/hooks/use-services";
import { type StoredValue, useStoredValue } from "@/hooks/use-stored-value";
import type { PhotoSource, PickResult } from "@/lib/services/media-files";

import { type InvalidPhotoCode, preparePhoto } from "./prepare-photo";
import { type LocalMedia, localMediaSchema } from "../outbox/outbox-entry";

const PHOTO_DRAFT: StoredValue<LocalMedia | null> = {
  key: "message-photo-draft",
  schema: localMediaSchema.nullable(),
  defaultValue: null,
};

export type PhotoErrorCode = InvalidPhotoCode | "camera_denied" | "picker_failed";

export type PhotoDraft = {
  photo: LocalMedia | null;
  isPreparing: boolean;
  errorCode: PhotoErrorCode | undefined;
  pickPhoto(source: PhotoSource): void;
  dismissError(): void;
  /** Removes the photo and deletes its file. */
  discardPhoto(): void;
  /** Removes the photo and keeps its file, which the outbox now owns. */
  clearDraft(): void;
};

/** The photo that is attached to the unsent draft. It survives a restart. */
export function usePhotoDraft(): PhotoDraft {
  const { mediaFiles } = useServices();
  const [photo = null, setPhoto] = useStoredValue(PHOTO_DRAFT);

  function deletePhotoFile(): void {
    if (photo) {
      mediaFiles.deleteFile(mediaFiles.getPersistedUri(photo.fileId));
    }
  }

  async function attachPhoto(result: PickResult): Promise<PhotoErrorCode | undefined> {
    if (result.status !== "picked") {
      return result.status === "denied" ? "camera_denied" : undefined;
    }
    const preparedPhoto = await preparePhoto(mediaFiles, result.photo);
    if (typeof preparedPhoto === "string") {
      return preparedPhoto;
    }
    await setPhoto(preparedPhoto);
    deletePhotoFile();
    return undefined;
  }

  const { mutate, reset, data, isError, isPending } = useMutation({
    mutationFn: async (openPicker: () => Promise<PickResult>) => attachPhoto(await openPicker()),
  });
  useEffect(() => mutate(mediaFiles.recoverPickedPhoto), [mediaFiles, mutate]);

  function clearDraft(): void {
    reset();
    void setPhoto(null);
  }

  return {
    photo,
    isPreparing: isPending,
    errorCode: isError ? "picker_failed" : data,
    pickPhoto: (source) => mutate(() => mediaFiles.pickPhoto(source)),
    dismissError: reset,
    discardPhoto() {
      deletePhotoFile();
      clearDraft();
    },
    clearDraft,
  };
}
