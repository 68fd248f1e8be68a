import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { DoubleTapGuard } from "@/components/double-tap-guard";
import { EmptyState } from "@/components/empty-state";
import { HeroBackground } from "@/components/hero-background";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenContent, ScreenFooter } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { ScrollFade } from "@/components/scroll-fade";
import { SectionHeader } from "@/components/section-header";
import { Skeleton } from "@/components/skeleton";
import { SkeletonRows } from "@/components/skeleton-rows";
import { useCallDetails } from "@/hooks/call-queries";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import type { ScreenProps } from "@/lib/routes";
import type { Call, CallDetails } from "@/shared/api/calls";

import { HighlightsCard } from "./highlights-card";
import { FixesSection, RecalledSection } from "./learning-sections";
import { RewardCard } from "./reward-card";
import { SummaryHeader } from "./summary-header";
import { CutShortNotice, LevelChangeNotice } from "./summary-notices";

function Summary({
  details: { call, summary },
  isAfterCall,
}: {
  details: CallDetails;
  isAfterCall: boolean;
}): ReactElement {
  if (!summary) {
    return (
      <EmptyState
        art="phone-disabled"
        title="Nothing to sum up"
        description="This call ended before the conversation began."
      />
    );
  }
  return (
    <>
      <SummaryHeader call={call} summary={summary} isAfterCall={isAfterCall} />
      <CutShortNotice call={call} />
      <LevelChangeNotice call={call} summary={summary} />
      <RewardCard summary={summary} isAfterCall={isAfterCall} />
      <SectionHeader title="Highlights" />
      <HighlightsCard highlights={summary.highlights} />
      <FixesSection fixes={summary.fixes} />
      <RecalledSection phrases={summary.recalledPhrases} />
    </>
  );
}

function RecordingButton({ call }: { call: Call }): ReactElement {
  const navigation = useAppNavigation();
  const hasAudio = call.recordingKey !== null;
  return (
    <Button
      variant="secondary"
      icon={hasAudio ? "graphic-eq" : "notes"}
      label={hasAudio ? "Listen to this call" : "Read the transcript"}
      onPress={() => navigation.navigate("Recording", { callId: call.id }, { pop: true })}
    />
  );
}

export function SummaryScreen({ navigation, route }: ScreenProps<"Summary">): ReactElement {
  const { callId, isAfterCall = false } = route.params;
  const { entitlement } = useLearner();
  const detailsQuery = useCallDetails(callId);
  const details = detailsQuery.data;

  function leaveSummary(): void {
    // The account is still reloading just after the call, so the call itself also tells whether the free call is used.
    const isFreeCallUsed = entitlement.freeCallUsed || details?.call.state === "ended";
    navigation.popTo("Tabs", { screen: "Home" });
    if (isFreeCallUsed && !entitlement.active) {
      navigation.navigate("Paywall", {});
    }
  }

  return (
    <Screen background={<HeroBackground />}>
      {!isAfterCall && <ScreenHeader title="Summary" />}
      <ScreenContent contentContainerStyle={isAfterCall && styles.contentWithoutHeader}>
        {details ? (
          <Summary details={details} isAfterCall={isAfterCall} />
        ) : (
          <QueryFallback query={detailsQuery}>
            <Skeleton height={236} />
            <Skeleton height={96} />
            <SkeletonRows rowCount={2} />
          </QueryFallback>
        )}
      </ScreenContent>
      <ScrollFade />
      <ScreenFooter>
        {isAfterCall && (
          <DoubleTapGuard>
            <Button variant="main" label="Continue" onPress={leaveSummary} />
          </DoubleTapGuard>
        )}
        {!isAfterCall && details?.summary && <RecordingButton call={details.call} />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contentWithoutHeader: { paddingTop: 0 },
});
