import type { ReactElement } from "react";

import { TextLink } from "@/components/text-link";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";
import { TEST_RING_DELAY_SEC } from "@/shared/ring-rules";

import { useTestRing } from "./schedule-queries";
import { useNotificationPermission } from "./use-notification-permission";

export function TestRingLink(): ReactElement {
  const showToast = useToast();
  const { requestPermission } = useNotificationPermission();
  const testRing = useTestRing();

  async function requestTestRing(): Promise<void> {
    if (testRing.isPending) {
      return;
    }
    const instruction = (await requestPermission()) ? "Try locking your phone." : "Keep the app open.";
    testRing.mutate(undefined, {
      onSuccess: () => showToast(`Ringing in ${TEST_RING_DELAY_SEC} seconds. ${instruction}`),
      onError: (error) => showToast(describeError(error)),
    });
  }

  return <TextLink label="Test the ring" onPress={requestTestRing} />;
}
