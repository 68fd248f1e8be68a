import { useMemo } from "react";

import { useServices } from "@/hooks/use-services";
import type { MediaSource } from "@/lib/api/api-client";

import type { MessageMedia } from "./thread-items";

/** The result keeps its identity until the file or the token changes, because a new source reloads an image. */
export function useMediaSource(media: MessageMedia): MediaSource {
  const { api, mediaFiles } = useServices();
  const source: MediaSource =
    "fileId" in media ? { uri: mediaFiles.getPersistedUri(media.fileId) } : api.getMediaSource(media.mediaKey);
  const { uri } = source;
  const authorization = source.headers?.Authorization;
  return useMemo(
    () => (authorization ? { uri, headers: { Authorization: authorization } } : { uri }),
    [authorization, uri],
  );
}
