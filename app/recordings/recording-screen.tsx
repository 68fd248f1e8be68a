import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { IconButton } from "@/components/icon-button";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenContent } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Skeleton } from "@/components/skeleton";
import { SkeletonRows } from "@/components/skeleton-rows";
import { useCallDetails, useDeleteCall } from "@/hooks/call-queries";
import type { ScreenProps } from "@/lib/routes";

import { RecordingContent } from "./recording-content";

export function RecordingScreen({ navigation, route }: ScreenProps<"Recording">): ReactElement {
  const { callId } = route.params;
  const detailsQuery = useCallDetails(callId);
  const deletion = useDeleteCall();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const details = detailsQuery.data;

  // The previous screen can be the deleted call's summary.
  function leaveDeletedCall(): void {
    const isOpenedFromList = navigation.getState().routes.some(({ name }) => name === "Recordings");
    setIsConfirmingDeletion(false);
    navigation.popTo(isOpenedFromList ? "Recordings" : "Tabs");
  }

  return (
    <Screen edges={["top"]}>
      <ScreenHeader
        title="Recording"
        action={
          details && (
            <IconButton
              icon="delete-outline"
              label="Delete recording"
              tone="neutral"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )
        }
      />
      {details ? (
        <RecordingContent details={details} />
      ) : (
        <ScreenContent>
          <QueryFallback query={detailsQuery}>
            <Skeleton height={204} />
            <SkeletonRows rowCount={3} hasAvatar />
          </QueryFallback>
        </ScreenContent>
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this recording?"
          description="Its audio, transcript and summary will be gone for good. You keep your points, your phrasebook and what your tutor remembers."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(callId, { onSuccess: leaveDeletedCall })}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
