import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { FadeIn } from "@/components/fade-in";
import type { PhotoSource } from "@/lib/services/media-files";

/** It is in the layout rather than a sheet, because iOS cannot present the picker while a modal is closing. */
export function PhotoSourceMenu({ onSelect }: { onSelect(source: PhotoSource): void }): ReactElement {
  return (
    <FadeIn riseDistance={8} style={styles.menu}>
      <Button
        variant="secondary"
        icon="photo-camera"
        label="Camera"
        onPress={() => onSelect("camera")}
        style={styles.option}
      />
      <Button
        variant="secondary"
        icon="photo-library"
        label="Library"
        onPress={() => onSelect("library")}
        style={styles.option}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  menu: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  option: { flexGrow: 1 },
});
