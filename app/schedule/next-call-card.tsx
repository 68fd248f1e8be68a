import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Character } from "@/components/characters/character";
import { RADII } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import { useTint } from "@/hooks/use-theme";

import { type NextCall, useNextCall } from "./use-next-call";

const PORTRAIT_WIDTH = 128;
const HALO_DIAMETERS = [150, 114];

const CAPTION_BY_STATUS: Record<NextCall["status"], string> = {
  loading: "",
  unavailable: "It updates when you’re online.",
  empty: "Pick a time that suits you.",
  paused: "Turn a time on to resume.",
  plan_required: "Your call times are saved.",
  notifications_off: "It only rings in the app.",
  scheduled: "It rings like a real phone call.",
};

export function NextCallCard(): ReactElement {
  const { tutor } = useLearner();
  const { status, text } = useNextCall();
  const tint = useTint("brand");
  const haloColors = { backgroundColor: tint.fill, borderColor: tint.fill };
  return (
    <Card tone="brand" style={styles.card}>
      <View style={styles.art}>
        {HALO_DIAMETERS.map((diameter) => (
          <View key={diameter} style={[styles.halo, haloColors, { width: diameter, height: diameter }]} />
        ))}
        <Character
          characterId={tutor.id}
          width={PORTRAIT_WIDTH}
          expression={status === "paused" ? "attentive" : "smiling"}
        />
      </View>
      <TextWithAiBadge variant="caption" weight="semiBold" color="textBrand" isScaleLimited>
        Next call from {tutor.name}
      </TextWithAiBadge>
      <AppText variant="heading" isScaleLimited>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" isScaleLimited>
        {CAPTION_BY_STATUS[status]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 140, justifyContent: "center", gap: 2, paddingLeft: 20, paddingRight: PORTRAIT_WIDTH - 6 },
  art: { position: "absolute", right: 0, bottom: -22, alignItems: "center", justifyContent: "center" },
  halo: { position: "absolute", borderRadius: RADII.round, borderWidth: 1, opacity: 0.7 },
});
