import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import { CHARACTER_ART } from "@/assets/art/characters";
import { CHARACTER_SIZE, FACE_REGION } from "@/constants/art-geometry";
import type { CharacterId } from "@/shared/characters";

import { ArtLayer } from "./art-layer";
import { getRegionStyle } from "./art-layout";
import { useBlink } from "./use-blink";

const EYE_LAYERS = ["eyesOpen", "eyesClosed", "eyesHappy", "eyesThinking"] as const;
const MOUTH_LAYERS = ["mouthClosed", "mouthRounded", "mouthHalfOpen", "mouthOpen"] as const;
type FaceLayerName = (typeof EYE_LAYERS)[number] | (typeof MOUTH_LAYERS)[number];

const EXPRESSIONS = {
  smiling: { eyes: "eyesOpen", mouth: "mouthHalfOpen" },
  attentive: { eyes: "eyesOpen", mouth: "mouthClosed" },
  thinking: { eyes: "eyesThinking", mouth: "mouthClosed" },
  happy: { eyes: "eyesHappy", mouth: "mouthHalfOpen" },
} as const;
export type Expression = keyof typeof EXPRESSIONS;

export type CharacterProps = {
  characterId: CharacterId;
  width: number;
  expression?: Expression;
  /** The loudness of the character's speech, from 0 to 1. It selects the mouth without a re-render. */
  loudness?: DerivedValue<number>;
};

function selectSpeakingMouth(loudness: number): FaceLayerName {
  "worklet";
  if (loudness > 0.65) {
    return "mouthOpen";
  }
  if (loudness > 0.35) {
    return "mouthHalfOpen";
  }
  return loudness > 0.12 ? "mouthRounded" : "mouthClosed";
}

type FaceLayerProps = { source: number; name: FaceLayerName; visibleName: DerivedValue<FaceLayerName> };

function FaceLayer({ source, name, visibleName }: FaceLayerProps): ReactElement {
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: visibleName.get() === name ? 1 : 0 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, visibilityStyle]}>
      <ArtLayer source={source} />
    </Animated.View>
  );
}

/** A character who blinks and speaks. Every face layer stays mounted, so a change never waits for a decode. */
export function Character({ characterId, width, expression = "smiling", loudness }: CharacterProps): ReactElement {
  const art = CHARACTER_ART[characterId];
  const scale = width / CHARACTER_SIZE.width;
  const { eyes, mouth } = EXPRESSIONS[expression];
  const isBlinking = useBlink();
  const visibleEyes = useDerivedValue<FaceLayerName>(() =>
    isBlinking.get() && eyes !== "eyesHappy" ? "eyesClosed" : eyes,
  );
  const visibleMouth = useDerivedValue<FaceLayerName>(() =>
    loudness?.get() ? selectSpeakingMouth(loudness.get()) : mouth,
  );

  return (
    <View style={{ width, height: CHARACTER_SIZE.height * scale }}>
      <ArtLayer source={art.base} />
      <View style={getRegionStyle(FACE_REGION, scale)}>
        {EYE_LAYERS.map((name) => (
          <FaceLayer key={name} source={art[name]} name={name} visibleName={visibleEyes} />
        ))}
        {MOUTH_LAYERS.map((name) => (
          <FaceLayer key={name} source={art[name]} name={name} visibleName={visibleMouth} />
        ))}
      </View>
      <ArtLayer source={art.foreground} />
    </View>
  );
}
