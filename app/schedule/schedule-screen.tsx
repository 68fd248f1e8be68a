import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { OfflineBanner } from "@/components/offline-banner";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenContent, ScreenFooter } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { ScrollFade } from "@/components/scroll-fade";
import { SectionHeader } from "@/components/section-header";
import { Skeleton } from "@/components/skeleton";
import { SkeletonRows } from "@/components/skeleton-rows";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useLearner } from "@/hooks/use-learner";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";
import { getDeviceTimezone } from "@/lib/format";
import { hasTutorAccess } from "@/shared/api/entitlement";
import type { Slot } from "@/shared/api/schedule";
import { MAX_SLOT_COUNT } from "@/shared/schedule-rules";

import { formatTimezone } from "./format-schedule";
import { NextCallCard } from "./next-call-card";
import { RingWarning } from "./ring-warning";
import { useSaveSchedule, useSchedule } from "./schedule-queries";
import { createNewDraft, type SlotDraft } from "./slots/slot-draft";
import { SlotList } from "./slots/slot-list";
import { SlotSheet } from "./slots/slot-sheet";
import { SlotSuggestions } from "./slots/slot-suggestions";
import { WeekOverview } from "./slots/week-overview";
import { TestRingLink } from "./test-ring-link";

function TimezoneRow({ canTestRing }: { canTestRing: boolean }): ReactElement {
  return (
    <View style={styles.timezone}>
      <Icon name="public" size={17} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.timezoneText}>
        Your phone’s time zone: {formatTimezone(getDeviceTimezone())}
      </AppText>
      {canTestRing && <TestRingLink />}
    </View>
  );
}

function ScheduleEditor({ savedSlots }: { savedSlots: Slot[] }): ReactElement {
  const { entitlement } = useLearner();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const scheduleUpdate = useSaveSchedule();
  const [draft, setDraft] = useState<SlotDraft>();
  // A toggle or a deletion shows at once, and reverts if its save fails.
  const slots = scheduleUpdate.isPending ? scheduleUpdate.variables : savedSlots;
  const isAtSlotLimit = slots.length >= MAX_SLOT_COUNT;

  function saveSlots(newSlots: Slot[]): void {
    scheduleUpdate.mutate(newSlots, { onError: (error) => showToast(describeError(error)) });
  }

  return (
    <>
      <ScreenContent>
        <OfflineBanner description="Connect to change your call times." />
        <RingWarning hasSlots={slots.length > 0} />
        <NextCallCard />
        <SectionHeader title="Your week" />
        <WeekOverview slots={slots} onOpenDraft={setDraft} isDisabled={isOffline} />
        {slots.length > 0 ? (
          <SlotList slots={slots} onChange={saveSlots} onOpenDraft={setDraft} isDisabled={isOffline} />
        ) : (
          <SlotSuggestions onOpenDraft={setDraft} isDisabled={isOffline} />
        )}
        <TimezoneRow canTestRing={hasTutorAccess(entitlement) && !isOffline} />
      </ScreenContent>
      <ScrollFade />
      <ScreenFooter>
        {isAtSlotLimit && (
          <AppText variant="caption" color="textSecondary" isCentered>
            Your week is full. Delete a time to add another.
          </AppText>
        )}
        <Button
          variant="main"
          icon="add"
          label="Add a call time"
          onPress={() => setDraft(createNewDraft([]))}
          isDisabled={isAtSlotLimit || isOffline}
        />
      </ScreenFooter>
      {draft && <SlotSheet slots={slots} initialDraft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}

export function ScheduleScreen(): ReactElement {
  const scheduleQuery = useSchedule();
  return (
    <Screen>
      <ScreenHeader title="Schedule" />
      {scheduleQuery.data ? (
        <ScheduleEditor savedSlots={scheduleQuery.data.slots} />
      ) : (
        <ScreenContent>
          <QueryFallback query={scheduleQuery}>
            <Skeleton height={140} />
            <Skeleton height={60} />
            <SkeletonRows rowCount={1} />
            <SkeletonRows rowCount={1} />
          </QueryFallback>
        </ScreenContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timezone: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
    paddingHorizontal: 4,
  },
  timezoneText: { flex: 1 },
});
