import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import { Icon } from "@/components/icon";
import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import type { Call } from "@/shared/api/calls";
import { getCallLimitSec } from "@/shared/call-limits";

import { useElapsedSec } from "../use-elapsed-sec";

const INITIAL_TITLE = "2 minutes left";

export function TimeWarning({ call }: { call: Call }): ReactElement {
  const { colors } = useTheme();
  const remainingSec = getCallLimitSec(call.isFreeCall) - useElapsedSec();
  useAnnouncement(INITIAL_TITLE);
  return (
    <FadeIn role="alert" riseDistance={-16} style={[styles.banner, { backgroundColor: colors.statusWarning }]}>
      <Icon name="timer" size={20} color="screenBackground" />
      <AppText variant="cardTitle" color="screenBackground" isScaleLimited style={styles.title}>
        {remainingSec < 60 ? "Under a minute left" : INITIAL_TITLE}
      </AppText>
      <AppText variant="caption" weight="medium" color="screenBackground" isScaleLimited>
        Time to wrap up
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginTop: 4,
    marginBottom: 6,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.row,
    paddingHorizontal: 14,
  },
  title: { flex: 1 },
});
