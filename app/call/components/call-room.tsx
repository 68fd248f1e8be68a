import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getRegionStyle } from "@/components/characters/art-layout";
import { Character, type Expression } from "@/components/characters/character";
import { RoomScene } from "@/components/characters/room-scene";
import { ROOM_SIZE, ROOM_TUTOR_REGION } from "@/constants/art-geometry";
import { MOTION, PALETTE } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import { useTheme } from "@/hooks/use-theme";
import { bindPunctuation } from "@/lib/bind-punctuation";
import { animateTo } from "@/lib/motion";

import { useCallController, useCallState } from "../call-context";
import type { LiveCallState } from "../state/call-state";
import { selectActivity, selectVisibleBoardEntry } from "../state/selectors";
import { ROOM_Y, type RoomFraming } from "./room-framing";
import { Scrim } from "./scrim";

const INITIAL_BOARD = { phrase: "Oui, allô\u00A0?", gloss: "Yes, hello?" };
const SCRIM_HEIGHT = 56;

function selectExpression(state: LiveCallState): Expression {
  if (state.practiceStatus === "passed") {
    return "happy";
  }
  return selectActivity(state) === "thinking" ? "thinking" : "attentive";
}

/** The tutor is drawn above the scrim that hides the wall board, so that a crop never fades or cuts the face. */
export function CallRoom({ scale, offsetY, isBoardVisible, tutorScale }: RoomFraming): ReactElement {
  const { colors } = useTheme();
  const { tutor } = useLearner();
  const { tutorLoudness } = useCallController();
  const expression = useCallState(selectExpression);
  const { phrase, gloss } = useCallState(selectVisibleBoardEntry) ?? INITIAL_BOARD;
  const cropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: animateTo(offsetY, MOTION.enterMs) }] }));
  const coverStyle = useAnimatedStyle(() => ({ opacity: animateTo(isBoardVisible ? 0 : 1, MOTION.enterMs) }));
  const tutorStyle = useAnimatedStyle(() => ({ transform: [{ scale: animateTo(tutorScale, MOTION.enterMs) }] }));
  const boardBottom = Math.round(ROOM_Y.boardBottom * scale);
  const deskTop = Math.round(ROOM_Y.desk * scale);

  return (
    <Animated.View style={[styles.room, { height: ROOM_SIZE.height * scale }, cropStyle]}>
      <RoomScene
        tutorId={tutor.id}
        board={isBoardVisible ? { phrase: bindPunctuation(phrase), gloss } : undefined}
        isTutorAbsent
        style={StyleSheet.absoluteFill}
      />
      <Scrim color={PALETTE.night} opaqueEdge="top" top={0} height={ROOM_Y.boardTop * scale} />
      <Animated.View style={[StyleSheet.absoluteFill, coverStyle]}>
        <View style={{ height: boardBottom, backgroundColor: PALETTE.night }} />
        <Scrim color={PALETTE.night} opaqueEdge="top" top={boardBottom} height={SCRIM_HEIGHT} />
      </Animated.View>
      <Animated.View style={[getRegionStyle(ROOM_TUTOR_REGION, scale), styles.tutor, tutorStyle]}>
        <Character
          characterId={tutor.id}
          width={ROOM_TUTOR_REGION.width * scale}
          expression={expression}
          loudness={tutorLoudness}
        />
      </Animated.View>
      <Scrim color={colors.screenBackground} opaqueEdge="bottom" top={deskTop - SCRIM_HEIGHT} height={SCRIM_HEIGHT} />
      <View style={[styles.deskCover, { top: deskTop, backgroundColor: colors.screenBackground }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: { position: "absolute", top: 0, left: 0, right: 0 },
  tutor: { transformOrigin: "50% 8%" },
  deskCover: { position: "absolute", left: 0, right: 0, height: "100%" },
});
