import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, TextSpan } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { TextLink } from "@/components/text-link";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useInterval } from "@/hooks/use-interval";
import { formatDuration } from "@/lib/format";
import { SECOND_MS } from "@/shared/durations";

type ResendControlProps = { resendAtMs: number; isSending: boolean; onResend(): void };

/** Compares with the wall clock, because timers stop while the learner is in their mail app. */
function useRemainingSec(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useInterval(SECOND_MS, () => setNowMs(Date.now()));
  return Math.ceil((deadlineMs - nowMs) / SECOND_MS);
}

export function ResendControl({ resendAtMs, isSending, onResend }: ResendControlProps): ReactElement {
  const remainingSec = useRemainingSec(resendAtMs);
  if (isSending) {
    return (
      <AppText variant="caption" color="textSecondary">
        Sending…
      </AppText>
    );
  }
  if (remainingSec <= 0) {
    return <TextLink label="Resend code" onPress={onResend} />;
  }
  return (
    <View style={styles.countdown}>
      <Icon name="schedule" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        Resend code in <TextSpan weight="bold">{formatDuration(remainingSec)}</TextSpan>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 4 },
});
