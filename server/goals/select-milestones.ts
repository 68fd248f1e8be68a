import { AiError } from "@/server/ai/ai-error";
import { normalizeListItem } from "@/server/ai/output-list";

import type { MilestonesInput } from "./milestones-prompt";

const MAX_MILESTONE_LENGTH = 120;

/** Returns `milestoneCount` of the model's milestones. Throws `AiError` if too few are new and valid. */
export function selectNewMilestones(
  modelMilestones: string[],
  { reachedMilestones, milestoneCount }: Pick<MilestonesInput, "reachedMilestones" | "milestoneCount">,
): string[] {
  const milestones = [...new Set(modelMilestones.map(normalizeListItem))].filter(
    (text) => text !== "" && text.length <= MAX_MILESTONE_LENGTH && !reachedMilestones.includes(text),
  );
  if (milestones.length < milestoneCount) {
    const message = `Expected milestoneCount=${milestoneCount}, but validCount=${milestones.length}`;
    throw new AiError("chat", message, { isRetryable: true });
  }
  // The last milestone is the goal itself, so it is kept when there are too many.
  return [...milestones.slice(0, milestoneCount - 1), ...milestones.slice(-1)];
}
