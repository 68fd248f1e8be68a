import { createAccountLifecycleFeature } from "./account-lifecycle/feature";
import { createCallSessionFeature } from "./call-session/feature";
import { createCallsFeature } from "./calls/feature";
import type { Dependencies } from "./dependencies";
import { createEntitlementsFeature } from "./entitlements/feature";
import type { Feature } from "./feature";
import { createGoalsFeature } from "./goals/feature";
import { createHealthFeature } from "./health/feature";
import { createMediaFeature } from "./media/feature";
import { createMemoryFeature } from "./memory/feature";
import { createMessageRepliesFeature } from "./message-replies/feature";
import { createMessagesFeature } from "./messages/feature";
import { createOnboardingFeature } from "./onboarding/feature";
import { createPagesFeature } from "./pages/feature";
import { createPhrasebookFeature } from "./phrasebook/feature";
import { createPostCallFeature } from "./post-call/feature";
import { createPracticeFeature } from "./practice/feature";
import { createProfileFeature } from "./profile/feature";
import { createReportsFeature } from "./reports/feature";
import { createRingingFeature } from "./ringing/feature";
import { createScheduleFeature } from "./schedule/feature";
import { createSpeechFeature } from "./speech/feature";
import { createUsersFeature } from "./users/feature";

export function createFeatures(dependencies: Dependencies): Feature[] {
  return [
    // First, so that the minute tick starts with the due rings and GET /calls/ringing precedes GET /calls/:id.
    createRingingFeature(dependencies),
    createHealthFeature(dependencies),
    createPagesFeature(dependencies),
    createUsersFeature(dependencies),
    createAccountLifecycleFeature(dependencies),
    createProfileFeature(dependencies),
    createEntitlementsFeature(dependencies),
    createOnboardingFeature(dependencies),
    createMediaFeature(dependencies),
    createSpeechFeature(dependencies),
    createScheduleFeature(dependencies),
    createCallSessionFeature(dependencies),
    createCallsFeature(dependencies),
    createPracticeFeature(dependencies),
    createPostCallFeature(dependencies),
    createGoalsFeature(dependencies),
    createMemoryFeature(dependencies),
    createPhrasebookFeature(dependencies),
    createMessagesFeature(dependencies),
    createMessageRepliesFeature(dependencies),
    createReportsFeature(dependencies),
  ];
}
