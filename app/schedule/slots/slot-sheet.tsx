import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner, type BannerProps } from "@/components/banner";
import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { describeError } from "@/lib/api/describe-error";
import { playHaptic } from "@/lib/haptics";
import type { Slot } from "@/shared/api/schedule";
import { parseLocalTime, serializeLocalTime, type TimeOfDay } from "@/shared/schedule-rules";

import { DISPLAYED_WEEKDAYS, formatWeekday } from "../format-schedule";
import { useSaveSchedule } from "../schedule-queries";
import { TimeWheel } from "../time-wheel/time-wheel";
import { useNotificationPermission } from "../use-notification-permission";
import { applyDraft, describeDraft, findDraftError, type SlotDraft } from "./slot-draft";
import { WeekdayChip, WeekdayChipRow } from "./weekday-chip";

function getStatusBanner(draft: SlotDraft, saveError: Error | null): BannerProps {
  if (draft.weekdays.length === 0) {
    return { tone: "neutral", icon: "event", title: "Choose a day", description: "Pick several for a call on each." };
  }
  if (saveError) {
    return { tone: "error", title: "That wasn’t saved", description: describeError(saveError) };
  }
  return { tone: "brand", icon: "ring-volume", title: describeDraft(draft), description: "You can pause it any time." };
}

type SlotSheetProps = { slots: Slot[]; initialDraft: SlotDraft; onClose(): void };

export function SlotSheet({ slots, initialDraft, onClose }: SlotSheetProps): ReactElement {
  const [draft, setDraft] = useState(initialDraft);
  const { requestPermission } = useNotificationPermission();
  const scheduleUpdate = useSaveSchedule();
  // A saved draft is among `slots` just before the sheet closes, and would conflict with itself.
  const draftError = scheduleUpdate.isPending || scheduleUpdate.isSuccess ? null : findDraftError(slots, draft);
  const banner: BannerProps = draftError
    ? { tone: "error", ...draftError }
    : getStatusBanner(draft, scheduleUpdate.error);

  function toggleWeekday(weekday: number): void {
    setDraft(({ weekdays, ...rest }) => ({
      ...rest,
      weekdays: weekdays.includes(weekday) ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday],
    }));
  }

  function changeTime(updateTime: (time: TimeOfDay) => TimeOfDay): void {
    setDraft(({ localTime, ...rest }) => ({
      ...rest,
      localTime: serializeLocalTime(updateTime(parseLocalTime(localTime))),
    }));
  }

  function saveDraft(): void {
    scheduleUpdate.mutate(applyDraft(slots, draft), {
      onSuccess() {
        playHaptic("success");
        onClose();
        void requestPermission();
      },
    });
  }

  // The sheet stays open during a save, so that it can show a failure.
  function handleClose(): void {
    if (!scheduleUpdate.isPending) {
      onClose();
    }
  }

  const canSave = draft.weekdays.length > 0 && !draftError;
  const footer = (
    <>
      <Banner {...banner} style={styles.banner} />
      <Button variant="main" label="Save" onPress={saveDraft} isBusy={scheduleUpdate.isPending} isDisabled={!canSave} />
    </>
  );

  return (
    <Sheet title={draft.editedSlot ? "Edit call time" : "Add a call time"} onClose={handleClose} footer={footer}>
      <AppText variant="sectionLabel" color="textSecondary" style={styles.label}>
        Days
      </AppText>
      <WeekdayChipRow>
        {DISPLAYED_WEEKDAYS.map((weekday) => (
          <WeekdayChip
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={draft.weekdays.includes(weekday)}
            weekday={weekday}
            isFilled={draft.weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </WeekdayChipRow>
      <AppText variant="sectionLabel" color="textSecondary" style={styles.label}>
        Time
      </AppText>
      <TimeWheel time={parseLocalTime(draft.localTime)} onChange={changeTime} hasError={draftError !== null} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, marginBottom: -4 },
  // As tall as the spacing error, so that the wheel stays under the finger when that error appears.
  banner: { minHeight: 80, marginBottom: 8 },
});
