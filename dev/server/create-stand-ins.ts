import type { PurchaseVerifier } from "@/server/billing/purchase-verifier";
import type { Email } from "@/server/mail/mailer";

import { type AdjustableClock, createAdjustableClock } from "./adjustable-clock";
import { createFakeAi, type FakeAi } from "./ai/create-fake-ai";
import { createFakePurchaseVerifier } from "./fake-purchase-verifier";
import { createRecordingMailer, type RecordingMailer } from "./recording-mailer";
import { createRecordingPushSender, type RecordingPushSender } from "./recording-push-sender";

export type StandIns = FakeAi & {
  clock: AdjustableClock;
  mailer: RecordingMailer;
  pushSender: RecordingPushSender;
  purchaseVerifier: PurchaseVerifier;
};

type StandInOptions = { frozenAt?: Date; onEmail?: (email: Email) => void };

export function createStandIns({ frozenAt, onEmail }: StandInOptions = {}): StandIns {
  const clock = createAdjustableClock(frozenAt);
  return {
    ...createFakeAi(),
    clock,
    mailer: createRecordingMailer(onEmail),
    pushSender: createRecordingPushSender(),
    purchaseVerifier: createFakePurchaseVerifier(clock),
  };
}
