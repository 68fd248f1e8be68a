import type { CallSummary } from "@/shared/api/call-summary";
import type { Call, CallDetails } from "@/shared/api/calls";

export const CALL_ID = "33333333-3333-4333-8333-333333333333";
export const RECORDING_KEY = "77777777-7777-4777-8777-777777777777";

type CallOverrides = { call?: Partial<Call>; summary?: Partial<CallSummary> };

/** A finished call with one fix. */
export function buildCallDetails({ call, summary }: CallOverrides = {}): CallDetails {
  const fix = { said: "J’ai allé", better: "Je suis allée" };
  return {
    call: {
      id: CALL_ID,
      origin: "user",
      state: "ended",
      tutorPersonaId: "camille",
      startedAt: "2027-01-11T07:30:00.000Z",
      endedAt: "2027-01-11T07:42:40.000Z",
      durationSec: 760,
      recordingKey: RECORDING_KEY,
      isFreeCall: false,
      ...call,
    },
    summary: {
      highlights: ["Used the past tense", "Described your walk", "Asked two questions", "Spoke for six minutes"],
      isPending: false,
      fixes: [fix],
      pointsEarned: 12,
      goalPoints: 148,
      learnerSpeechSec: 360,
      levelChange: null,
      recalledPhrases: [],
      ...summary,
    },
    captions: [
      {
        seq: 1,
        speaker: "tutor",
        fr: "Raconte-moi ta journée.",
        en: "Tell me about your day.",
        tMs: 0,
        fix: null,
        recordingOffsetMs: 0,
      },
      {
        seq: 2,
        speaker: "user",
        fr: "J’ai allé au marché.",
        en: "I went to the market.",
        tMs: 5_000,
        fix,
        recordingOffsetMs: 2_400,
      },
    ],
    boardEntries: [],
  };
}
