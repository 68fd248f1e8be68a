import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RoomScene } from "@/components/characters/room-scene";
import { ROOM_BOARD_REGION, ROOM_SIZE } from "@/constants/art-geometry";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useLearner } from "@/hooks/use-learner";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";

/** The y coordinate of the art that must be inside the view for the face to be visible. */
const TUTOR_SHOULDERS_Y = 436;
/** In a view that is too short for the whole whiteboard, the safe area starts at this y coordinate. */
const BELOW_BOARD_Y = 228;
const OFFER_BOARD = { phrase: "On se rappelle\u00A0?", gloss: "Talk again soon?" };
const CONFIRMATION_BOARD = { phrase: "C’est parti\u00A0!", gloss: "Here we go!" };

/** Hides the edge of the cropped whiteboard, against which the status bar would be unreadable. */
function StatusBarScrim(): ReactElement {
  const { heroBackground } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={{ height: insets.top, backgroundColor: heroBackground }} />
      <LinearGradient colors={[heroBackground, applyOpacity(heroBackground, 0)]} style={styles.scrimEdge} />
    </>
  );
}

export function PaywallHero({ isPlanConfirmed }: { isPlanConfirmed: boolean }): ReactElement {
  const { tutor } = useLearner();
  const insets = useSafeAreaInsets();
  const [size = ROOM_SIZE, handleLayout] = useLayoutSize();
  const scale = size.width / ROOM_SIZE.width;
  const minCropTop = Math.max(0, TUTOR_SHOULDERS_Y - size.height / scale);
  const isBoardVisible = (ROOM_BOARD_REGION.y - minCropTop) * scale >= insets.top;
  const cropTop = isBoardVisible ? minCropTop : Math.max(minCropTop, BELOW_BOARD_Y - insets.top / scale);
  const board = isPlanConfirmed ? CONFIRMATION_BOARD : OFFER_BOARD;
  return (
    <View onLayout={handleLayout} style={styles.hero}>
      <RoomScene
        tutorId={tutor.id}
        expression="happy"
        cropTop={cropTop}
        board={isBoardVisible ? board : undefined}
        style={StyleSheet.absoluteFill}
      />
      {!isBoardVisible && <StatusBarScrim />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 206 },
  scrimEdge: { height: 14 },
});
