import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Expression } from "@/components/characters/character";
import { RoomScene } from "@/components/characters/room-scene";
import { ROOM_SIZE } from "@/constants/art-geometry";
import { MOTION, PALETTE } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import { useTheme } from "@/hooks/use-theme";
import { animateTo } from "@/lib/motion";

import { useCallController, useCallState } from "../call-context";
import { ROOM_Y, type RoomFraming } from "./room-framing";
import { Scrim } from "./scrim";
import type { LiveCallState } from "../state/call-state";
import { selectActivity, selectVisibleBoardEntry } from "../state/selectors";

const INITIAL_BOARD = { phrase: "Oui, allô\u00A0?", gloss: "Yes, hello?" };
const SCRIM_HEIGHT = 56;

function selectExpression(state: LiveCallState): Expression {
  if (state.practiceStatus === "passed") {
    return "happy";
  }
  return selectActivity(state) === "thinking" ? "thinking" : "attentive";
}

/** Blends the ceiling into the header. In a cropped room it reaches down past the wall board. */
function CeilingScrim({ scale, isBoardVisible }: Pick<RoomFraming, "scale" | "isBoardVisible">): ReactElement {
  const boardBottom = Math.round(ROOM_Y.boardBottom * scale);
  const coverStyle = useAnimatedStyle(() => ({ opacity: animateTo(isBoardVisible ? 0 : 1, MOTION.enterMs) }));
  return (
    <>
      <Scrim color={PALETTE.night} opaqueEdge="top" top={0} height={ROOM_Y.boardTop * scale} />
      <Animated.View style={[StyleSheet.absoluteFill, coverStyle]}>
        <View style={{ height: boardBottom + 1, backgroundColor: PALETTE.night }} />
        <Scrim color={PALETTE.night} opaqueEdge="top" top={boardBottom} height={SCRIM_HEIGHT} />
      </Animated.View>
    </>
  );
}

export function CallRoom({ scale, offsetY, isBoardVisible, tutorScale }: RoomFraming): ReactElement {
  const { colors } = useTheme();
  const { tutor } = useLearner();
  const { tutorLoudness } = useCallController();
  const expression = useCallState(selectExpression);
  const board = useCallState(selectVisibleBoardEntry) ?? INITIAL_BOARD;
  const cropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: animateTo(offsetY, MOTION.enterMs) }] }));

  return (
    <Animated.View style={[styles.room, cropStyle]}>
      <RoomScene
        tutorId={tutor.id}
        board={isBoardVisible ? board : undefined}
        expression={expression}
        loudness={tutorLoudness}
        tutorScale={tutorScale}
        wallOverlay={<CeilingScrim scale={scale} isBoardVisible={isBoardVisible} />}
        style={{ height: Math.floor(ROOM_SIZE.height * scale) }}
      />
      <Scrim color={colors.screenBackground} opaqueEdge="bottom" bottom={0} height={SCRIM_HEIGHT} />
      <View style={[styles.floor, { backgroundColor: colors.screenBackground }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: { position: "absolute", top: 0, left: 0, right: 0 },
  floor: { position: "absolute", top: "100%", left: 0, right: 0, height: "100%", marginTop: -1 },
});
