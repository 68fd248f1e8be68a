import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { RoomScene } from "@/components/characters/room-scene";
import { DoubleTapGuard } from "@/components/double-tap-guard";
import { MicrophoneBanner } from "@/components/microphone-banner";
import { OfflineBanner } from "@/components/offline-banner";
import { Screen, ScreenFooter } from "@/components/screen";
import { ScrollFade } from "@/components/scroll-fade";
import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useLastCall } from "@/hooks/call-queries";
import { useLearner } from "@/hooks/use-learner";
import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { useStartCall } from "@/hooks/use-start-call";
import { useTheme } from "@/hooks/use-theme";
import type { ScreenProps } from "@/lib/routes";

import { Greeting } from "./greeting";
import { RoomHeader } from "./room-header";

/** Keeps the tutor's face in view. With less space the greeting scrolls. */
const MIN_SCENE_HEIGHT = 392;
/** The question that makes a tutor write on the whiteboard. */
const DEFAULT_BOARD_TEXT = { phrase: "Comment dit\u2011on… ?", gloss: "How do you say…?" };

export function RoomScreen({ navigation }: ScreenProps<"Room">): ReactElement {
  const { colors } = useTheme();
  const { user, tutor, entitlement } = useLearner();
  const { data: lastCall } = useLastCall();
  const { isCallDisabled, startCall } = useStartCall();
  const { isDenied: isMicrophoneDenied } = useMicrophonePermission();
  const canCall = !isCallDisabled && !isMicrophoneDenied;
  const hasCalledBefore = entitlement.freeCallUsed || Boolean(lastCall);

  return (
    <Screen edges={["bottom"]}>
      <RoomHeader tutor={tutor} onBack={navigation.goBack} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <RoomScene
          tutorId={tutor.id}
          board={lastCall?.boardEntries.at(-1) ?? DEFAULT_BOARD_TEXT}
          style={styles.scene}
        />
        <View style={[styles.panel, { backgroundColor: colors.screenBackground }]}>
          <OfflineBanner description="Connect to make a call." />
          <MicrophoneBanner description={`${tutor.name} can’t hear you on calls. You can still text.`} />
          {canCall && <Greeting displayName={user.displayName} hasCalledBefore={hasCalledBefore} />}
        </View>
      </ScrollView>
      <ScrollFade />
      <DoubleTapGuard>
        <ScreenFooter>
          <Button variant="main" icon="call" label="Call" isDisabled={isCallDisabled} onPress={startCall} />
          <Button
            variant="secondary"
            icon="chat-bubble"
            label="Messages"
            onPress={() => navigation.popTo("Tabs", { screen: "Messages" })}
          />
        </ScreenFooter>
      </DoubleTapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: MIN_SCENE_HEIGHT },
  panel: {
    gap: 8,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 22,
    paddingBottom: 10,
  },
});
