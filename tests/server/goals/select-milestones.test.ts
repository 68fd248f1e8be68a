import { describe, expect, it } from "vitest";

import { selectNewMilestones } from "@/server/goals/select-milestones";

const INPUT = { reachedMilestones: ["Say hello"], milestoneCount: 2 };

describe("selectNewMilestones", () => {
  it.each([
    ["removes numbers and full stops", ["1. Order a coffee.", "2) Give a toast."]],
    ["omits a reached milestone", ["Say hello", "Order a coffee", "Give a toast"]],
    ["omits a duplicate", ["Order a coffee", "Give a toast", "Order a coffee"]],
    ["keeps the last of too many", ["Order a coffee", "Book a table", "Give a toast"]],
  ])("%s", (_description, modelMilestones) => {
    expect(selectNewMilestones(modelMilestones, INPUT)).toEqual(["Order a coffee", "Give a toast"]);
  });
});
