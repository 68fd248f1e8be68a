import { type ReactElement, useEffect } from "react";
import { z } from "zod";

import { Banner, type BannerProps } from "@/components/banner";
import { useLearner } from "@/hooks/use-learner";
import { type StoredValue, useStoredValue } from "@/hooks/use-stored-value";

import { useCallState } from "../call-context";
import type { CallNotice } from "../state/call-state";

const HAS_SEEN_TURN_TIP: StoredValue<boolean> = { key: "has-seen-turn-tip", schema: z.boolean(), defaultValue: false };

const BANNER_BY_NOTICE: Record<CallNotice, Omit<BannerProps, "tone">> = {
  not_heard: { icon: "hearing-disabled", title: "We can’t hear you. Speak up, or type." },
  turn_failed: { title: "That didn’t go through. Say it again." },
  replay_failed: { title: "We couldn’t replay that more slowly." },
  audio_interrupted: { icon: "phone-paused", title: "The audio was interrupted, so we paused." },
  text_not_sent: { title: "Your message may not have been sent." },
};

/** The current notice. Without one, the turn-taking tip until the learner dismisses it or takes a first turn. */
export function CallBanner(): ReactElement | null {
  const { tutor } = useLearner();
  const notice = useCallState((state) => state.notice);
  const canShowTip = useCallState((state) => state.openCard === null && !state.isTyping);
  const hasTakenTurn = useCallState((state) => state.lines.some((line) => line.speaker === "user"));
  const [hasSeenTip, setHasSeenTip] = useStoredValue(HAS_SEEN_TURN_TIP);

  useEffect(() => {
    if (hasTakenTurn) {
      void setHasSeenTip(true);
    }
  }, [hasTakenTurn, setHasSeenTip]);

  if (notice) {
    return <Banner tone="warning" {...BANNER_BY_NOTICE[notice]} />;
  }
  if (hasSeenTip !== false || !canShowTip) {
    return null;
  }
  return (
    <Banner
      tone="brand"
      icon="forum"
      title={`You and ${tutor.name} take turns`}
      description="Speak when the bar turns green. English is fine too."
      action={{ label: "Got it", onPress: () => void setHasSeenTip(true) }}
    />
  );
}
