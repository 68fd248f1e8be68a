import type { ReactElement } from "react";
import { View } from "react-native";

import { CHARACTER_ART } from "@/assets/art/characters";
import characterColors from "@/assets/source/characters/colors.json";
import { AVATAR_REGION, CHARACTER_SIZE } from "@/constants/art-geometry";
import type { CharacterId } from "@/shared/characters";

import { ArtLayer } from "./art-layer";
import { Character, type CharacterProps } from "./character";

type AvatarProps = {
  characterId: CharacterId;
  size: number;
  /** Makes the avatar blink and speak. Without it the avatar is one still bitmap. */
  animation?: Pick<CharacterProps, "expression" | "loudness">;
};

export function Avatar({ characterId, size, animation }: AvatarProps): ReactElement {
  const scale = size / AVATAR_REGION.width;
  const backgroundColor = characterColors[characterId].backdrop;
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, overflow: "hidden", backgroundColor }}>
      {animation ? (
        <View style={{ position: "absolute", left: -AVATAR_REGION.x * scale, top: -AVATAR_REGION.y * scale }}>
          <Character characterId={characterId} width={CHARACTER_SIZE.width * scale} {...animation} />
        </View>
      ) : (
        <ArtLayer source={CHARACTER_ART[characterId].avatar} />
      )}
    </View>
  );
}
