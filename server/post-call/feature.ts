import type { Feature } from "@/server/feature";
import { createJobHandler } from "@/server/jobs/job";

import { ANALYSIS_JOB, enqueueOverdueAnalyses } from "./analysis-job";
import { completeCallSummary, type PostCallDependencies } from "./complete-call-summary";

export function createPostCallFeature(dependencies: PostCallDependencies): Feature {
  return {
    jobHandlers: [createJobHandler(ANALYSIS_JOB, ({ callId }) => completeCallSummary(dependencies, callId))],
    tickTasks: [{ name: "enqueue_overdue_analyses", runTask: () => enqueueOverdueAnalyses(dependencies) }],
  };
}
