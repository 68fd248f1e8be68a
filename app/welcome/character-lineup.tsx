import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import characterColors from "@/assets/source/characters/colors.json";
import { Avatar } from "@/components/characters/avatar";
import { Character } from "@/components/characters/character";
import { FadeIn } from "@/components/fade-in";
import { PALETTE, RADII } from "@/constants/theme";
import { type LayoutSize, useLayoutSize } from "@/hooks/use-layout-size";
import { applyOpacity } from "@/lib/colors";
import { type CharacterId, tutorIdSchema } from "@/shared/characters";

/** A circle of the arch at full scale. Its centre is `x` right of the middle and `y` above the bottom edge. */
type Circle = { x: number; y: number; diameter: number };

const ARCH_SIZE = { width: 390, height: 256 };
/** Under this scale the faces are too small, and the tutors stand in a row. */
const MIN_ARCH_SCALE = 0.6;
const ROW_AVATAR_SIZE = 54;
const RING_WIDTH = 2;

const CENTER_CIRCLE: Circle = { x: 0, y: 54, diameter: 196 };
const CENTER_CHARACTER_WIDTH = 158;
const HALO_DIAMETERS = [304, 400];
const OUTER_DIAMETER = 72;
const OUTER_CHARACTERS: { characterId: CharacterId; x: number; y: number }[] = [
  { characterId: "maude", x: -145, y: 67 },
  { characterId: "karim", x: -113, y: 151 },
  { characterId: "ines", x: -43, y: 203 },
  { characterId: "bernard", x: 43, y: 203 },
  { characterId: "awa", x: 113, y: 151 },
  { characterId: "thomas", x: 145, y: 67 },
];

function getCircleStyle({ x, y, diameter }: Circle, scale: number): ViewStyle {
  return {
    position: "absolute",
    left: (x - diameter / 2) * scale,
    bottom: (y - diameter / 2) * scale,
    width: diameter * scale,
    height: diameter * scale,
  };
}

function CharacterArch({ scale }: { scale: number }): ReactElement {
  return (
    <View style={styles.archOrigin}>
      {HALO_DIAMETERS.map((diameter) => (
        <View key={diameter} style={[styles.halo, getCircleStyle({ ...CENTER_CIRCLE, diameter }, scale)]} />
      ))}
      {OUTER_CHARACTERS.map(({ characterId, x, y }, index) => (
        <FadeIn
          key={characterId}
          index={index + 1}
          style={[styles.ring, getCircleStyle({ x, y, diameter: OUTER_DIAMETER }, scale)]}
        >
          <Avatar characterId={characterId} size={OUTER_DIAMETER * scale - 2 * RING_WIDTH} />
        </FadeIn>
      ))}
      <FadeIn style={[styles.center, getCircleStyle(CENTER_CIRCLE, scale)]}>
        <Character characterId="camille" width={CENTER_CHARACTER_WIDTH * scale} />
      </FadeIn>
    </View>
  );
}

function TutorRow(): ReactElement {
  return (
    <View style={styles.row}>
      {tutorIdSchema.options.map((tutorId, index) => (
        <FadeIn key={tutorId} index={index} style={[styles.ring, styles.rowItem]}>
          <Avatar characterId={tutorId} size={ROW_AVATAR_SIZE} />
        </FadeIn>
      ))}
    </View>
  );
}

function FittedLineup({ width, height }: LayoutSize): ReactElement {
  const scale = Math.min(width / ARCH_SIZE.width, height / ARCH_SIZE.height);
  return scale < MIN_ARCH_SCALE ? <TutorRow /> : <CharacterArch scale={scale} />;
}

/** The characters, arranged to fill the height that the rest of Welcome leaves. */
export function CharacterLineup(): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.lineup}>
      {size && <FittedLineup {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  lineup: { flexGrow: 1, minHeight: 76, pointerEvents: "none" },
  archOrigin: { position: "absolute", left: "50%", bottom: 0 },
  center: {
    alignItems: "center",
    borderRadius: RADII.round,
    overflow: "hidden",
    backgroundColor: characterColors.camille.backdrop,
  },
  halo: {
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: applyOpacity(PALETTE.white, 0.14),
    backgroundColor: applyOpacity(PALETTE.white, 0.06),
  },
  ring: {
    padding: RING_WIDTH,
    borderRadius: RADII.round,
    backgroundColor: PALETTE.white,
    boxShadow: `0 4px 10px ${applyOpacity(PALETTE.deepNight, 0.25)}`,
  },
  row: { position: "absolute", inset: 0, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  rowItem: { marginHorizontal: -3 },
});
