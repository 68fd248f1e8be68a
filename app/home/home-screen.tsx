import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FadeIn } from "@/components/fade-in";
import { MicrophoneBanner } from "@/components/microphone-banner";
import { OfflineBanner } from "@/components/offline-banner";
import { Screen, ScreenContent } from "@/components/screen";
import { useLearner } from "@/hooks/use-learner";
import { hasFreeCall } from "@/shared/api/entitlement";

import { GoalCard } from "./goal-card";
import { HomeHeader } from "./home-header";
import { LastCallSection } from "./last-call-section";
import { NextCallRow } from "./next-call";
import { TutorCard } from "./tutor-card";

export function HomeScreen(): ReactElement {
  const { goal, entitlement } = useLearner();
  const isNextCallFree = hasFreeCall(entitlement);
  const isBeforeFirstCall = isNextCallFree && goal.points === 0;

  return (
    <Screen edges={["top"]}>
      <ScreenContent contentContainerStyle={styles.content}>
        <HomeHeader isBeforeFirstCall={isBeforeFirstCall} />
        <OfflineBanner description="Connect to make a call." />
        <FadeIn>
          <TutorCard isBeforeFirstCall={isBeforeFirstCall} isNextCallFree={isNextCallFree} />
        </FadeIn>
        <MicrophoneBanner />
        <FadeIn index={1}>
          <GoalCard />
        </FadeIn>
        {isNextCallFree && (
          <FadeIn index={2}>
            <NextCallRow />
          </FadeIn>
        )}
        {!isBeforeFirstCall && <LastCallSection />}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
});
