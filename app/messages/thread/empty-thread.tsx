import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/characters/avatar";
import { Chip } from "@/components/chip";
import { EmptyState } from "@/components/empty-state";
import { FadeIn } from "@/components/fade-in";
import type { IconName } from "@/components/icon";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";

import { useOutbox } from "../outbox/use-outbox";
import { usePlanGate } from "../use-plan-gate";

const STARTERS: { text: string; icon: IconName }[] = [
  { text: "Salut\u00A0! Ça va\u00A0?", icon: "waving-hand" },
  { text: "How do I say “I’m tired”?", icon: "translate" },
  { text: "Ask me about my day", icon: "wb-sunny" },
];

export function EmptyThread(): ReactElement {
  const { tutor } = useLearner();
  const outbox = useOutbox();
  const runWithPlan = usePlanGate();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <View>
        <EmptyState
          art={<Avatar characterId={tutor.id} size={88} />}
          title={`Say bonjour to ${tutor.name}`}
          description="Send a text, a voice note or a photo of your day. English is fine too."
        />
      </View>
      {STARTERS.map(({ text, icon }, index) => (
        <FadeIn key={text} index={index + 1} style={styles.starter}>
          <Chip
            label={text}
            icon={icon}
            onPress={() => runWithPlan(() => outbox.enqueueMessage({ text, media: null }))}
          />
        </FadeIn>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  starter: { alignItems: "center", marginBottom: 8 },
});
