import { type ReactElement, type ReactNode, useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { AppText, TextSpan } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, MOTION, PALETTE, RADII, type TextVariant } from "@/constants/theme";
import { applyOpacity } from "@/lib/colors";
import { animateTo } from "@/lib/motion";
import type { BoardEntry } from "@/shared/api/calls";

import { useCallState } from "../call-context";
import { IsCompactContext } from "../call-layout";
import { type BoardSegment, splitBoardEntry } from "./board-emphasis";
import { selectBoardStep } from "../state/selectors";

const FOCUS_COLOR = "#C2410C";

/** Takes its space while it is hidden, so that the board does not grow as it fills in. */
function BoardStep({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animateTo(isVisible ? 1 : 0, MOTION.enterMs) }));
  return (
    <Animated.View aria-hidden={!isVisible} style={opacityStyle}>
      {children}
    </Animated.View>
  );
}

function renderPhraseSegment({ kind, text }: BoardSegment, index: number): ReactNode {
  if (kind === "plain") {
    return text;
  }
  return (
    <TextSpan key={index} style={[styles.focus, styles.underlined]}>
      {text}
    </TextSpan>
  );
}

function renderNoteSegment({ kind, text }: BoardSegment, index: number): ReactNode {
  if (kind === "plain") {
    return text;
  }
  return (
    <TextSpan key={index} weight="bold" style={styles[kind]}>
      {text}
    </TextSpan>
  );
}

function selectPhraseVariant(phrase: string, isCompact: boolean): TextVariant {
  if (phrase.length <= 24) {
    return isCompact ? "heading" : "display";
  }
  return phrase.length <= 60 ? "title" : "navigationTitle";
}

export function Whiteboard({ entry, onClose }: { entry: BoardEntry; onClose(): void }): ReactElement {
  const isCompact = useContext(IsCompactContext);
  const step = useCallState((state) => selectBoardStep(state, entry.seq));
  const segments = splitBoardEntry(entry);
  return (
    <FadeIn role="region" aria-label="Whiteboard" style={styles.board}>
      <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.content}>
        {!isCompact && (
          <AppText variant="sectionLabel" style={styles.label}>
            Whiteboard
          </AppText>
        )}
        <AppText variant={selectPhraseVariant(entry.phrase, isCompact)} isFrench style={styles.phrase}>
          {segments.phrase.map(renderPhraseSegment)}
        </AppText>
        <BoardStep isVisible={step !== "phrase"}>
          <AppText style={styles.gloss}>{entry.gloss}</AppText>
        </BoardStep>
        {entry.note !== null && (
          <BoardStep isVisible={step === "note"}>
            <View style={styles.rule} />
            <AppText style={styles.note}>{segments.note.map(renderNoteSegment)}</AppText>
          </BoardStep>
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
  focus: { color: FOCUS_COLOR },
  term: { color: PALETTE.boardPhrase },
  underlined: { textDecorationLine: "underline" },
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
