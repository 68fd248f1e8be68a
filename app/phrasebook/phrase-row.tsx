import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, FRENCH_LANGUAGE_TAG } from "@/components/app-text";
import { SpeakButton } from "@/components/speak-button";
import { Touchable } from "@/components/touchable";
import type { Phrase } from "@/shared/api/phrases";

import { StrengthMeter } from "./strength-meter";

export type PhraseRowProps = { phrase: Phrase; onSelect(phrase: Phrase): void };

export function PhraseRow({ phrase, onSelect }: PhraseRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {/* The key stops the playback when FlashList recycles the row for another phrase. */}
      <SpeakButton key={phrase.id} text={phrase.phrase} icon="play-arrow" variant="tinted" />
      <Touchable
        accessibilityLanguage={FRENCH_LANGUAGE_TAG}
        accessibilityHint="Opens the phrase to practice or delete it."
        pressedScale={1}
        onPress={() => onSelect(phrase)}
        style={styles.content}
      >
        <AppText variant="frenchList" isFrench>
          {phrase.phrase}
        </AppText>
        <View style={styles.glossLine}>
          <AppText variant="caption" color="textSecondary" style={styles.gloss}>
            {phrase.gloss}
          </AppText>
          <StrengthMeter strength={phrase.strength} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
  content: { flex: 1, gap: 3, paddingVertical: 13, paddingLeft: 12, paddingRight: 16 },
  glossLine: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  gloss: { flex: 1 },
});
