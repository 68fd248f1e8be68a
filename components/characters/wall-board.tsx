import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import { ROOM_BOARD_REGION } from "@/constants/art-geometry";
import { PALETTE } from "@/constants/theme";

import { getRegionStyle } from "./art-layout";

export type WallBoardText = { phrase: string; gloss: string };

function selectPhraseFontSize(phrase: string): number {
  if (phrase.length <= 20) {
    return 22;
  }
  return phrase.length <= 40 ? 16 : 13;
}

/** The text on a room's whiteboard. It is part of the picture, so it scales with the room and not with system text. */
export function WallBoard({ phrase, gloss, scale }: WallBoardText & { scale: number }): ReactElement {
  const phraseFontSize = selectPhraseFontSize(phrase) * scale;
  const glossFontSize = (gloss.length <= 24 ? 13 : 11) * scale;
  return (
    <FadeIn key={phrase} riseDistance={0} style={[getRegionStyle(ROOM_BOARD_REGION, scale), styles.board]}>
      <AppText
        variant="title"
        isFrench
        isCentered
        allowFontScaling={false}
        numberOfLines={3}
        style={{ color: PALETTE.boardPhrase, fontSize: phraseFontSize, lineHeight: phraseFontSize * 1.2 }}
      >
        {phrase}
      </AppText>
      <AppText
        isCentered
        allowFontScaling={false}
        numberOfLines={2}
        style={{ color: PALETTE.boardGloss, fontSize: glossFontSize, lineHeight: glossFontSize * 1.3 }}
      >
        {gloss}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  board: { justifyContent: "center", gap: 2, paddingHorizontal: 8 },
});
