import type { ReactElement } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Bubble, MAX_BUBBLE_WIDTH } from "@/components/chat/bubble";
import { FixComparison } from "@/components/fix-text";
import { IconButton } from "@/components/icon-button";
import { SpeakButton } from "@/components/speak-button";
import { RADII } from "@/constants/theme";

import { useOutbox } from "../outbox/use-outbox";
import { usePlanGate } from "../use-plan-gate";
import { DeliveryStatus } from "./delivery-status";
import { PhotoBubble } from "./photo-bubble";
import type { LearnerItem } from "./thread-items";
import { VoiceNote } from "./voice-note";

// FlashList reuses a row for other messages. The keys reset the state of a player or an image.
function LearnerContent({ id, text, media }: LearnerItem): ReactElement {
  const textElement = text ? (
    <AppText variant="frenchList" weight="medium" color="textOnFill" isFrench>
      {text}
    </AppText>
  ) : null;
  if (media?.attachment.kind === "voice") {
    return (
      <VoiceNote key={id} media={media} {...media.attachment} isLearner>
        {textElement}
      </VoiceNote>
    );
  }
  return (
    <>
      {media?.attachment.kind === "photo" && <PhotoBubble key={id} media={media} {...media.attachment} />}
      {textElement && <Bubble isLearner>{textElement}</Bubble>}
    </>
  );
}

export function LearnerMessage({ item }: { item: LearnerItem }): ReactElement {
  const outbox = useOutbox();
  const runWithPlan = usePlanGate();
  const hasFailed = item.status === "failed";

  function retryMessage(): void {
    runWithPlan(() => outbox.retryMessages(({ id }) => id === item.id));
  }

  // The row handles its taps, so the list does not dismiss the keyboard for them.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={hasFailed ? retryMessage : Keyboard.dismiss}>
      <View style={styles.line}>
        {hasFailed && (
          <IconButton icon="refresh" label="Retry sending" variant="tinted" tone="error" onPress={retryMessage} />
        )}
        <View style={styles.content}>
          <LearnerContent {...item} />
          {item.fix && (
            <Card tone="success" style={styles.fix}>
              <FixComparison fix={item.fix} />
              <SpeakButton key={item.id} text={item.fix.better} />
            </Card>
          )}
        </View>
      </View>
      <DeliveryStatus status={item.status} failure={item.failure} onDelete={() => outbox.deleteMessage(item.id)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: 8 },
  content: { maxWidth: MAX_BUBBLE_WIDTH, alignItems: "flex-end", gap: 4 },
  fix: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderRadius: RADII.row,
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 2,
  },
});
