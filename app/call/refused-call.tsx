import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { RoomScene } from "@/components/characters/room-scene";
import { Icon } from "@/components/icon";
import { Screen, ScreenFooter } from "@/components/screen";
import { PALETTE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { useTheme } from "@/hooks/use-theme";
import { hasFreeCall } from "@/shared/api/entitlement";

import { describeRefusal } from "./describe-refusal";
import { CallHeader, StatusChip } from "./stage/call-header";
import { Scrim } from "./stage/scrim";
import type { CallRefusal } from "./state/call-state";

export function RefusedCall({ refusal, onRetry }: { refusal: CallRefusal; onRetry(): void }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { entitlement, tutor } = useLearner();
  const canRetry = refusal.cause !== "limit_reached";
  const { title, description, board } = describeRefusal(refusal);
  useAnnouncement(title);

  return (
    <Screen edges={["bottom"]}>
      <RoomScene tutorId={tutor.id} board={board} isTutorAbsent style={styles.room}>
        <Scrim color={PALETTE.night} opaqueEdge="top" top={0} height={100} />
        <Scrim color={colors.screenBackground} opaqueEdge="bottom" bottom={-1} height={72} />
        <CallHeader>
          <StatusChip icon="phone-disabled" label="Not connected" />
        </CallHeader>
      </RoomScene>
      <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.message}>
        <AppText role="heading" variant="heading" isCentered style={styles.text}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="textSecondary" isCentered style={styles.text}>
            {description}
          </AppText>
        )}
        {hasFreeCall(entitlement) && (
          <View style={styles.freeCallNote}>
            <Icon name="check-circle" size={18} color="textSuccess" />
            <AppText weight="medium" color="textSuccess" style={styles.freeCallText}>
              Your free call hasn’t been used.
            </AppText>
          </View>
        )}
      </ScrollView>
      <ScreenFooter>
        {canRetry && <Button variant="main" icon="refresh" label="Retry" onPress={onRetry} />}
        <Button
          variant={canRetry ? "text" : "main"}
          label="Back to Home"
          onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 140 },
  scroll: { flexGrow: 0 },
  message: { alignItems: "center", gap: 10, paddingHorizontal: 24, paddingTop: 16, paddingBottom: 20 },
  text: { maxWidth: 280 },
  freeCallNote: { flexDirection: "row", alignItems: "center", gap: 8 },
  freeCallText: { flexShrink: 1 },
});
