import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { useLearner } from "@/hooks/use-learner";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";
import { TEST_RING_DELAY_SEC } from "@/shared/ring-rules";

import { useNotificationPermission } from "./use-notification-permission";
import { useTestRing } from "./use-schedule";

export function TestRingRow(): ReactElement {
  const { tutor } = useLearner();
  const showToast = useToast();
  const { requestPermission } = useNotificationPermission();
  const testRing = useTestRing();

  async function requestTestRing(): Promise<void> {
    if (testRing.isPending) {
      return;
    }
    await requestPermission();
    testRing.mutate(undefined, {
      onSuccess: () => showToast(`Ringing in ${TEST_RING_DELAY_SEC} seconds. Try locking your phone.`),
      onError: (error) => showToast(describeError(error)),
    });
  }

  return (
    <RowGroup>
      <ListRow
        leading="ring-volume"
        label="Test the ring"
        description={`${tutor.name} calls you in ${TEST_RING_DELAY_SEC} seconds`}
        onPress={requestTestRing}
      />
    </RowGroup>
  );
}
