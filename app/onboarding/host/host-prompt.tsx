import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Avatar } from "@/components/characters/avatar";
import type { CharacterProps } from "@/components/characters/character";
import { FadeIn } from "@/components/fade-in";
import { RADII } from "@/constants/theme";
import { useTint } from "@/hooks/use-theme";
import { HOST } from "@/shared/characters";

import type { HostLines } from "./host-lines";

type HostAnimation = Pick<CharacterProps, "expression" | "loudness">;

/** The host's large portrait, which fills the screen before there is a conversation to show. */
export function HostPortrait({ animation }: { animation: HostAnimation }): ReactElement {
  const tint = useTint("brand");
  const haloStyle = [styles.halo, { backgroundColor: tint.fill }];
  return (
    <FadeIn style={[haloStyle, styles.portrait]}>
      <View style={haloStyle}>
        <Avatar characterId={HOST.id} size={168} animation={animation} />
      </View>
    </FadeIn>
  );
}

/** The first question, centred under `HostPortrait`. */
export function HostIntroduction({ remark, question }: HostLines): ReactElement {
  return (
    <View style={styles.introduction}>
      <AppText color="textSecondary" isCentered>
        {remark}
      </AppText>
      <AppText role="heading" variant="display" isCentered>
        {question}
      </AppText>
    </View>
  );
}

export function HostPrompt({ remark, question, animation }: HostLines & { animation: HostAnimation }): ReactElement {
  return (
    <View style={styles.prompt}>
      <Avatar characterId={HOST.id} size={68} animation={animation} />
      <View style={styles.promptText}>
        {remark !== null && (
          <AppText variant="rowLabel" weight="medium" color="textBrand">
            {remark}
          </AppText>
        )}
        <AppText role="heading" variant="heading">
          {question}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { alignSelf: "center" },
  halo: { padding: 16, borderRadius: RADII.round },
  introduction: { gap: 10, paddingHorizontal: 16, paddingBottom: 16 },
  prompt: { flexDirection: "row", alignItems: "center", gap: 12 },
  promptText: { flex: 1, gap: 2 },
});
