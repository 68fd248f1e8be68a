import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { ROOM_ART } from "@/assets/art/rooms";
import { ROOM_SIZE, ROOM_TUTOR_REGION } from "@/constants/art-geometry";
import { MOTION } from "@/constants/theme";
import { type LayoutSize, useLayoutSize } from "@/hooks/use-layout-size";
import { useTheme } from "@/hooks/use-theme";
import { animateTo } from "@/lib/motion";
import type { TutorId } from "@/shared/characters";

import { ArtLayer } from "./art-layer";
import { getRegionStyle } from "./art-layout";
import { Character, type CharacterProps } from "./character";
import { WallBoard, type WallBoardText } from "./wall-board";

const ROOM_BY_TUTOR = {
  camille: ROOM_ART.paris,
  bernard: ROOM_ART.lyon,
  karim: ROOM_ART.marseille,
  maude: ROOM_ART.montreal,
  awa: ROOM_ART.dakar,
  thomas: ROOM_ART.bruxelles,
};

type RoomProps = Pick<CharacterProps, "expression" | "loudness"> & {
  tutorId: TutorId;
  /** The y coordinate of the art, from 0 to 560, that is at the top of the view. */
  cropTop?: number;
  board?: WallBoardText;
  isTutorAbsent?: boolean;
  /** Below 1 the tutor shrinks toward the top of the head, so that the face fits a short view. */
  tutorScale?: number;
  /** Drawn over the walls and behind the tutor. */
  wallOverlay?: ReactNode;
};

function RoomLayers({
  tutorId,
  cropTop = 0,
  board,
  isTutorAbsent,
  tutorScale = 1,
  wallOverlay,
  expression,
  loudness,
  viewSize,
}: RoomProps & { viewSize: LayoutSize }): ReactElement {
  const { isDark } = useTheme();
  const room = ROOM_BY_TUTOR[tutorId];
  const scale = Math.max(viewSize.width / ROOM_SIZE.width, viewSize.height / ROOM_SIZE.height);
  const width = ROOM_SIZE.width * scale;
  const height = ROOM_SIZE.height * scale;
  const offsetY = Math.min(cropTop * scale, height - viewSize.height);
  const cropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: animateTo(-offsetY, MOTION.enterMs) }] }));
  const tutorStyle = useAnimatedStyle(() => ({ transform: [{ scale: animateTo(tutorScale, MOTION.enterMs) }] }));

  return (
    <Animated.View style={[styles.layers, { width, height }, cropStyle]}>
      <ArtLayer source={isDark ? room.backgroundNight : room.backgroundDay} />
      {board && <WallBoard phrase={board.phrase} gloss={board.gloss} scale={scale} />}
      {wallOverlay}
      {!isTutorAbsent && (
        <Animated.View style={[getRegionStyle(ROOM_TUTOR_REGION, scale), styles.tutor, tutorStyle]}>
          <Character
            characterId={tutorId}
            width={ROOM_TUTOR_REGION.width * scale}
            expression={expression}
            loudness={loudness}
          />
        </Animated.View>
      )}
      <ArtLayer source={isDark ? room.foregroundNight : room.foregroundDay} />
    </Animated.View>
  );
}

/** The tutor's room, scaled to cover the size that `style` gives it. `children` are drawn over it. */
export function RoomScene({
  style,
  children,
  ...roomProps
}: RoomProps & { style: StyleProp<ViewStyle>; children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [viewSize, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.scene, { backgroundColor: colors.heroBackground }, style]}>
      {viewSize && <RoomLayers {...roomProps} viewSize={viewSize} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden" },
  // The whiteboard is at the right edge, so a tall view crops the left.
  layers: { position: "absolute", top: 0, right: 0 },
  tutor: { transformOrigin: "50% 8%" },
});
