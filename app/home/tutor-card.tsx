import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { RoomScene } from "@/components/characters/room-scene";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { PALETTE, RADII } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { useStartCall } from "@/hooks/use-start-call";
import { DarkThemeContext } from "@/hooks/use-theme";
import { formatSalutation } from "@/lib/format-salutation";
import { FREE_CALL_LIMIT_SEC } from "@/shared/call-limits";

import { NextCallLink } from "./next-call";

const FRAME_WITH_BOARD = { cropTop: 98, style: { aspectRatio: 390 / 312 } };
const CLOSE_UP_FRAME = { cropTop: 231, style: { aspectRatio: 390 / 202 } };

function RoomLink({ hasBoard }: { hasBoard: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { user, tutor } = useLearner();
  const board = {
    phrase: `${formatSalutation("Allô", user.displayName)} ?`,
    gloss: `${formatSalutation("Hello", user.displayName)}?`,
  };
  return (
    <Touchable aria-label={`Enter ${tutor.name}’s room`} onPress={() => navigation.navigate("Room")} pressedScale={1}>
      <RoomScene tutorId={tutor.id} {...(hasBoard ? { ...FRAME_WITH_BOARD, board } : CLOSE_UP_FRAME)}>
        <DarkThemeContext value={true}>
          <View style={styles.nameTag}>
            <TextWithAiBadge variant="caption" weight="semiBold" isScaleLimited>
              {tutor.name}
            </TextWithAiBadge>
            <Icon name="chevron-right" size={18} />
          </View>
        </DarkThemeContext>
      </RoomScene>
    </Touchable>
  );
}

type TutorCardProps = { isBeforeFirstCall: boolean; isNextCallFree: boolean };

export function TutorCard({ isBeforeFirstCall, isNextCallFree }: TutorCardProps): ReactElement {
  const { isCallDisabled, startCall } = useStartCall();

  return (
    <Card style={styles.card}>
      <RoomLink hasBoard={isBeforeFirstCall} />
      <View style={isNextCallFree ? styles.offer : styles.nextCall}>
        {isNextCallFree ? (
          <View>
            <AppText variant="title" isScaleLimited>
              Your first call is on us.
            </AppText>
            <AppText variant="caption" color="textSecondary">
              Up to {FREE_CALL_LIMIT_SEC / 60} minutes. Use English if you get stuck.
            </AppText>
          </View>
        ) : (
          <NextCallLink />
        )}
        <Button
          variant="main"
          icon="call"
          label="Call now"
          onPress={startCall}
          isDisabled={isCallDisabled}
          style={styles.callButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  nameTag: {
    position: "absolute",
    right: 12,
    bottom: 10,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.round,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 6,
    backgroundColor: PALETTE.deepNight,
  },
  offer: { gap: 12, padding: 16, paddingTop: 14 },
  nextCall: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: 14,
  },
  callButton: { flexGrow: 1 },
});
