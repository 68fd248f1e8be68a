import { type ReactElement, useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, MOTION, PALETTE, RADII, type TextVariant } from "@/constants/theme";
import { applyOpacity } from "@/lib/colors";
import type { BoardEntry } from "@/shared/api/calls";

import { IsCompactContext } from "./call-layout";

/** The phrase, the gloss and the note appear this far apart, over about the length of a spoken sentence. */
const REVEAL_INTERVAL_MS = 700;
const STAGGER_STEPS_PER_REVEAL = REVEAL_INTERVAL_MS / MOTION.staggerMs;

function selectPhraseVariant(phrase: string, isCompact: boolean): TextVariant {
  if (phrase.length <= 24) {
    return isCompact ? "heading" : "display";
  }
  return phrase.length <= 60 ? "title" : "navigationTitle";
}

export function Whiteboard({ entry, onClose }: { entry: BoardEntry; onClose(): void }): ReactElement {
  const isCompact = useContext(IsCompactContext);
  return (
    <FadeIn role="region" aria-label="Whiteboard" style={styles.board}>
      <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.content}>
        {!isCompact && (
          <AppText variant="sectionLabel" style={styles.label}>
            Whiteboard
          </AppText>
        )}
        <AppText variant={selectPhraseVariant(entry.phrase, isCompact)} isFrench style={styles.phrase}>
          {entry.phrase}
        </AppText>
        <FadeIn index={STAGGER_STEPS_PER_REVEAL} riseDistance={6}>
          <AppText style={styles.gloss}>{entry.gloss}</AppText>
        </FadeIn>
        {entry.note !== null && (
          <FadeIn index={2 * STAGGER_STEPS_PER_REVEAL} riseDistance={6}>
            <View style={styles.rule} />
            <AppText style={styles.note}>{entry.note}</AppText>
          </FadeIn>
        )}
      </ScrollView>
      <Touchable aria-label="Hide whiteboard" onPress={onClose} style={styles.closeButton}>
        <Icon name="close-fullscreen" size={18} style={styles.gloss} />
      </Touchable>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  board: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: RADII.card,
    borderWidth: 4,
    borderColor: PALETTE.boardFrame,
    backgroundColor: PALETTE.boardPaper,
  },
  scroll: { flexGrow: 0 },
  content: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
  label: { color: PALETTE.boardAccent, marginVertical: 2 },
  phrase: { color: PALETTE.boardPhrase, marginRight: 24 },
  gloss: { color: PALETTE.boardGloss },
  rule: { height: 1, marginTop: 6, marginBottom: 8, backgroundColor: applyOpacity(PALETTE.boardGloss, 0.2) },
  note: { color: PALETTE.boardGloss, fontSize: 14, lineHeight: 20 },
  closeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
