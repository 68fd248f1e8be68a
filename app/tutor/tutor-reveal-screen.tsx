import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { MicrophoneBanner } from "@/components/microphone-banner";
import { Screen, ScreenContent, ScreenFooter } from "@/components/screen";
import { ScrollFade } from "@/components/scroll-fade";
import { MOTION } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLearner } from "@/hooks/use-learner";
import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { useStoredValue } from "@/hooks/use-stored-value";
import { formatSalutation } from "@/lib/format-salutation";
import { playHaptic } from "@/lib/haptics";
import { animateTo } from "@/lib/motion";
import type { ScreenProps } from "@/lib/routes";

import { Globe } from "./globe/globe";
import { NightSky } from "./night-sky";
import { IS_REVEAL_PENDING } from "./reveal-state";
import { TutorProfile, TutorProfileSkeleton } from "./tutor-profile";

const INITIAL_SPIN_DEGREES = 400;

function MicrophoneNotice(): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name="mic" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.noticeText}>
        Next, we’ll ask to use your microphone.
      </AppText>
    </View>
  );
}

export function TutorRevealScreen({ navigation }: ScreenProps<"TutorReveal">): ReactElement {
  const { user, tutor } = useLearner();
  const { isGranted, isDenied, requestPermission } = useMicrophonePermission();
  const [, setIsRevealPending] = useStoredValue(IS_REVEAL_PENDING);
  const [isRevealed, setIsRevealed] = useState(false);
  const cardStyle = useAnimatedStyle(() => ({ opacity: animateTo(isRevealed ? 1 : 0, MOTION.enterMs) }));
  const isPermissionUndetermined = !isGranted && !isDenied;
  useAnnouncement(isRevealed ? `Your tutor is ${tutor.name}, in ${tutor.city}.` : undefined);

  function revealTutor(): void {
    playHaptic("success");
    setIsRevealed(true);
  }

  async function enterRoom(): Promise<void> {
    // After a refusal the screen stays, to show the settings banner. The next tap enters, because texting still works.
    if (isPermissionUndetermined && !(await requestPermission())) {
      return;
    }
    navigation.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "Room" }] });
    await setIsRevealPending(false);
  }

  return (
    <Screen background={<NightSky />}>
      <ScreenContent contentContainerStyle={styles.content}>
        <View>
          <AppText variant="sectionLabel" color="textBrand" isCentered>
            {isRevealed ? formatSalutation("It’s a match", user.displayName) : "Finding your match…"}
          </AppText>
          <AppText role="heading" variant="display" isCentered>
            Meet your tutor
          </AppText>
        </View>
        <Globe tutor={tutor} initialSpinDegrees={INITIAL_SPIN_DEGREES} onSpinEnd={revealTutor} />
        <View>
          {!isRevealed && <TutorProfileSkeleton />}
          {/* The hidden card holds its space, so the globe keeps its size when the spin ends. */}
          <Animated.View aria-hidden={!isRevealed} style={cardStyle}>
            <TutorProfile
              tutor={tutor}
              reasonsTitle={`Why ${tutor.gender === "feminine" ? "she" : "he"}’s your match`}
            />
          </Animated.View>
        </View>
      </ScreenContent>
      <ScrollFade />
      <ScreenFooter style={styles.footer}>
        <MicrophoneBanner description="Your tutor can’t hear you on calls. You can still text." />
        <Button variant="main" label="Enter room" isDisabled={!isRevealed} onPress={enterRoom} />
        {isPermissionUndetermined && <MicrophoneNotice />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 12, paddingBottom: 12 },
  footer: { paddingTop: 2 },
  notice: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4, marginTop: 2 },
  noticeText: { flexShrink: 1 },
});
