import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Bubble, MAX_BUBBLE_WIDTH } from "@/components/chat/bubble";
import { TypingIndicator } from "@/components/chat/typing-indicator";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useLearner } from "@/hooks/use-learner";

import { usePendingReply } from "../use-pending-reply";
import { TutorText } from "./tutor-text";

/** Typing dots, then the reply as it streams in. */
export function PendingReply(): ReactElement {
  const { tutor } = useLearner();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { data: text, failureCount } = usePendingReply();
  const isRetrying = failureCount > 0 && !text;
  // `fr` is complete once `en` has started.
  useAnnouncement(isFocused && text?.en ? text.fr : undefined);
  return (
    <View style={styles.reply}>
      {text ? (
        <Bubble isLearner={false}>
          <TutorText fr={text.fr} en={text.en} />
        </Bubble>
      ) : (
        !isOffline && <TypingIndicator characterName={tutor.name} />
      )}
      {(isOffline || isRetrying) && (
        <AppText variant="caption" color="textSecondary">
          {isOffline ? `${tutor.name}’s reply will load when you’re online.` : "This is taking a while. Trying again…"}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { maxWidth: MAX_BUBBLE_WIDTH, gap: 4 },
});
