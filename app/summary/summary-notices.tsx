import type { ReactElement } from "react";

import { Banner } from "@/components/banner";
import { useLearner } from "@/hooks/use-learner";
import type { CallSummary } from "@/shared/api/call-summary";
import type { Call } from "@/shared/api/calls";
import { hasFreeCall } from "@/shared/api/entitlement";
import { TUTORS } from "@/shared/characters";

export function CutShortNotice({ call }: { call: Call }): ReactElement | null {
  const { entitlement } = useLearner();
  if (call.state !== "cut_short") {
    return null;
  }
  const isFreeCallKept = call.isFreeCall && hasFreeCall(entitlement);
  const description = isFreeCallKept
    ? "Your progress counts, and you still have your free call."
    : "Your progress so far still counts.";
  return <Banner tone="neutral" icon="phone-disabled" title="This call was cut short" description={description} />;
}

export function LevelChangeNotice({
  call,
  summary: { levelChange },
}: {
  call: Call;
  summary: CallSummary;
}): ReactElement | null {
  if (!levelChange) {
    return null;
  }
  const tutorName = TUTORS[call.tutorPersonaId].name;
  // Level names sort in ascending order.
  return levelChange.to > levelChange.from ? (
    <Banner
      tone="success"
      icon="trending-up"
      title={`You’ve moved up to ${levelChange.to}`}
      description={`${tutorName} will challenge you a little more.`}
    />
  ) : (
    <Banner
      tone="brand"
      icon="tune"
      title={`Your level is now ${levelChange.to}`}
      description={`${tutorName} will keep things simpler for now.`}
    />
  );
}
