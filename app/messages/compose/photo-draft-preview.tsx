import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { RADII } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";

import type { PhotoDraft, PhotoErrorCode } from "./use-photo-draft";

const TEXT_BY_ERROR_CODE: Record<PhotoErrorCode, { title: string; description: string }> = {
  too_large: { title: "File too large.", description: "Choose a photo of up to 5 MB." },
  empty: { title: "That file is empty.", description: "Choose another photo." },
  unreadable: { title: "That file isn’t a photo we can open.", description: "Choose another photo." },
  camera_denied: { title: "Camera is off", description: "You can still choose from your library." },
  picker_failed: { title: "We couldn’t add that photo.", description: "Try again." },
};

/** The attached photo, or the reason that the chosen one was not attached. */
export function PhotoDraftPreview({ photo, errorCode, discardPhoto, dismissError }: PhotoDraft): ReactElement {
  const { mediaFiles, openSystemSettings } = useServices();
  const action =
    errorCode === "camera_denied"
      ? { label: "Open settings", onPress: openSystemSettings }
      : { label: "OK", onPress: dismissError };
  return (
    <>
      {errorCode && (
        <Banner
          tone={errorCode === "camera_denied" ? "warning" : "error"}
          {...TEXT_BY_ERROR_CODE[errorCode]}
          action={action}
        />
      )}
      {photo && (
        <Card style={styles.preview}>
          <Image
            source={mediaFiles.getPersistedUri(photo.fileId)}
            accessibilityLabel="Attached photo"
            style={styles.thumbnail}
          />
          <View style={styles.text}>
            <AppText variant="rowLabel">Photo ready</AppText>
            <AppText variant="caption" color="textSecondary">
              A caption is optional.
            </AppText>
          </View>
          <IconButton icon="close" label="Remove photo" tone="neutral" onPress={discardPhoto} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", alignItems: "center", gap: 12, padding: 6 },
  thumbnail: { width: 76, height: 76, borderRadius: RADII.row },
  text: { flex: 1, gap: 1 },
});
