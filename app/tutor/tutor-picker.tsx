import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Avatar } from "@/components/characters/avatar";
import { Touchable } from "@/components/touchable";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { type Tutor, TUTORS } from "@/shared/characters";

/** Six names share one row, so they grow only this much with the system's text size. */
const MAX_NAME_FONT_SCALE = 1.15;

export function TutorPicker({
  selectedTutor,
  onSelect,
}: {
  selectedTutor: Tutor;
  onSelect(tutor: Tutor): void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Tutors" style={styles.picker}>
      {Object.values(TUTORS).map((tutor) => {
        const isSelected = tutor.id === selectedTutor.id;
        return (
          <Touchable
            key={tutor.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${tutor.name}, ${tutor.city}`}
            onPress={() => onSelect(tutor)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.textBrand }]}>
              <Avatar characterId={tutor.id} size={44} />
            </View>
            <AppText
              variant="badge"
              color={isSelected ? "textPrimary" : "textSecondary"}
              maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            >
              {tutor.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row" },
  option: { flex: 1, alignItems: "center", gap: 4 },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: RADII.round },
});
