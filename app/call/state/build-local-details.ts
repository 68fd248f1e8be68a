import type { Call, CallDetails } from "@/shared/api/calls";
import { SECOND_MS } from "@/shared/durations";
import { calculateCallPoints } from "@/shared/goal-progress";

import type { EndCause, LiveCallState } from "./call-state";

type LocalEnd = { call: Call; cause: EndCause; goalPoints: number; endedAtMs: number };

/** Builds the details of a call that ended without a network. The server's replace them when the app is online. */
export function buildLocalDetails(state: LiveCallState, { call, cause, goalPoints, endedAtMs }: LocalEnd): CallDetails {
  const fixes = state.lines.flatMap((line) => line.fix ?? []);
  const pointsEarned = calculateCallPoints(fixes.length);
  return {
    call: {
      ...call,
      state: cause === "normal" ? "ended" : "cut_short",
      endedAt: new Date(endedAtMs).toISOString(),
      durationSec: Math.round((endedAtMs - (state.startedAtMs ?? endedAtMs)) / SECOND_MS),
    },
    summary: {
      highlights: [],
      isPending: true,
      fixes,
      pointsEarned,
      goalPoints: goalPoints + pointsEarned,
      learnerSpeechSec: Math.round(state.learnerSpeechMs / SECOND_MS),
      levelChange: null,
      recalledPhrases: [],
    },
    captions: state.lines,
    boardEntries: state.boardEntries,
  };
}
