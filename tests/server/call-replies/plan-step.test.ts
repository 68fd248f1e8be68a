import { describe, expect, it } from "vitest";

import { CHECK_LEARNER_DATA } from "@/server/ai-check/teaching-cases";
import { getPlanSubject } from "@/server/call-replies/plan-step";
import type { ConversationLine, LearnerData } from "@/server/tutor-context/tutor-context";

const LEARNER_DATA: LearnerData = {
  ...CHECK_LEARNER_DATA,
  memory: [
    { kind: "preference", text: "You like films" },
    { kind: "person", text: "Your sister is called Léa" },
  ],
  eventsToFollowUp: ["You have an exam on Tuesday, January 12"],
  eventsToRehearse: ["You have a flat viewing on Thursday, January 14"],
  duePhrases: [{ fr: "J’ai faim.", en: "I’m hungry." }],
  currentMilestone: "Describe your day",
};

function buildHistory(turnCount: number): ConversationLine[] {
  return Array(turnCount).fill({ speaker: "user", text: "Oui." });
}

describe("getPlanSubject", () => {
  it.each([
    [0, "eventsToFollowUp[0]"],
    [2, "memory[1]"],
    [3, "their day"],
    [6, "eventsToRehearse[0]"],
    [11, "duePhrases[0]"],
    [13, "currentMilestone"],
    [18, "open conversation"],
  ])("after %i learner turns is %s", (turnCount, expectedSubject) => {
    expect(getPlanSubject(LEARNER_DATA, buildHistory(turnCount))).toBe(expectedSubject);
  });

  it("reaches the milestone after three turns of a first call", () => {
    expect(getPlanSubject(CHECK_LEARNER_DATA, buildHistory(3))).toBe("currentMilestone");
  });
});
