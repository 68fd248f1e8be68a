import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import appIcon from "@/assets/icons/app-icon-small.png";
import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { KeepAwake } from "@/components/keep-awake";
import { Screen, ScreenContent, ScreenFooter } from "@/components/screen";
import { DARK_COLORS, PALETTE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLearner } from "@/hooks/use-learner";
import { useServices } from "@/hooks/use-services";
import { formatDate, formatTime } from "@/lib/format";
import type { ScreenProps } from "@/lib/routes";
import type { Tutor } from "@/shared/characters";
import { canSnoozeRing } from "@/shared/ring-rules";

import { CallBackActions } from "./call-back-actions";
import { CallerPortrait } from "./caller-portrait";
import { RingControls } from "./ring-controls";
import { type RingPhase, useRingState } from "./use-ring-state";

const BACKGROUND_COLORS = [PALETTE.night, PALETTE.deepNight, DARK_COLORS.screenBackground] as const;

function describePhase(phase: RingPhase, tutor: Tutor): string {
  return {
    checking: "Connecting…",
    ringing: `Your French tutor is calling from ${tutor.city}`,
    missed: "Missed call",
    ended: "This call has ended",
    unreachable: "We couldn’t connect this call",
  }[phase];
}

type CallerStatusProps = { phase: RingPhase; tutor: Tutor; startedAt: string | undefined };

function CallerStatus({ phase, tutor, startedAt }: CallerStatusProps): ReactElement {
  const description = describePhase(phase, tutor);
  const isMissed = phase === "missed";
  useAnnouncement(`${tutor.name}. ${description}`);
  return (
    <View style={styles.caller}>
      <TextWithAiBadge role="heading" variant="display" isCentered>
        {tutor.name}
      </TextWithAiBadge>
      <View style={styles.line}>
        {isMissed && <Icon name="phone-missed" size={20} color="textError" />}
        <AppText
          variant={isMissed ? "cardTitle" : "body"}
          color={isMissed ? "textError" : "textSecondary"}
          isCentered
          style={styles.lineText}
        >
          {description}
        </AppText>
        {isMissed && startedAt !== undefined && (
          <AppText color="textSecondary" style={styles.lineText}>
            {formatDate(startedAt, { weekday: "short" })}, {formatTime(startedAt)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function IncomingCallScreen({ route }: ScreenProps<"IncomingCall">): ReactElement {
  const { callId, shouldAccept = false } = route.params;
  const { pushNotifications } = useServices();
  const { tutor } = useLearner();
  const { phase, ring } = useRingState(callId);
  const kind = ring?.kind ?? "slot";

  // This screen takes over from the system's alert, whose sound would play over the ringtone.
  useEffect(() => {
    Keyboard.dismiss();
    void pushNotifications.dismissAlerts();
  }, [callId, pushNotifications]);

  return (
    <Screen background={<LinearGradient colors={BACKGROUND_COLORS} style={StyleSheet.absoluteFill} />}>
      {phase === "ringing" && <KeepAwake />}
      <View style={[styles.line, styles.header]}>
        <Image source={appIcon} accessibilityLabel="" style={styles.appIcon} />
        <AppText variant="rowLabel" style={styles.lineText}>
          Ouiallo · {kind === "test" ? "Test call" : "Scheduled call"}
        </AppText>
      </View>
      <ScreenContent contentContainerStyle={styles.content}>
        <CallerPortrait tutorId={tutor.id} isRinging={phase === "ringing"} />
        <CallerStatus phase={phase} tutor={tutor} startedAt={ring?.call.startedAt} />
      </ScreenContent>
      <ScreenFooter style={styles.footer}>
        {phase === "ringing" && (
          <RingControls callId={callId} canSnooze={canSnoozeRing(kind)} shouldAccept={shouldAccept} />
        )}
        {phase !== "ringing" && phase !== "checking" && <CallBackActions />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 16, paddingHorizontal: 16 },
  appIcon: { width: 24, height: 24, borderRadius: 6 },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  lineText: { flexShrink: 1 },
  content: { justifyContent: "center" },
  caller: { gap: 4 },
  // The height of the ring's controls, so that the portrait stays in place when the phase changes.
  footer: { minHeight: 208, justifyContent: "flex-end", paddingBottom: 20 },
});
