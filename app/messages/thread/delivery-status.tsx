import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { TextLink } from "@/components/text-link";
import { useAnnouncement } from "@/hooks/use-announcement";

import type { LearnerItem } from "./thread-items";

const PROGRESS_BY_STATUS = {
  sending: { icon: "schedule", label: "Sending…" },
  sent: { icon: "done", label: "Sent" },
} as const;

type DeliveryStatusProps = Pick<LearnerItem, "status" | "failure"> & { onDelete(): void };

export function DeliveryStatus({ status, failure, onDelete }: DeliveryStatusProps): ReactElement | null {
  const failureText = `Not sent. ${failure?.reason ?? "Tap to retry."}`;
  useAnnouncement(status === "failed" ? failureText : undefined);
  if (status === null) {
    return null;
  }
  if (status === "failed") {
    return (
      <View style={[styles.line, styles.failure]}>
        <AppText
          role="alert"
          variant="caption"
          weight="medium"
          color="textError"
          style={[styles.label, styles.failureLabel]}
        >
          {failureText}
        </AppText>
        <TextLink label="Delete" color="textSecondary" onPress={onDelete} />
      </View>
    );
  }
  const { icon, label } = PROGRESS_BY_STATUS[status];
  return (
    <View style={[styles.line, styles.progress]}>
      <Icon name={icon} size={13} color="textSecondary" />
      <AppText variant="caption" weight="medium" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  progress: { gap: 3, marginTop: 3 },
  failure: { gap: 10, marginLeft: 40, marginVertical: -4 },
  failureLabel: { paddingVertical: 10 },
  label: { flexShrink: 1, fontSize: 12, textAlign: "right" },
});
