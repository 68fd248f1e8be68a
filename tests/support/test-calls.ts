import { endCall, type FinishedState } from "@/server/call-session/end-call";
import { insertCaptionLine, type NewCaptionLine } from "@/server/calls/caption-lines";
import { getFirstRow } from "@/server/db/database";
import { type CallRow, calls } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { getEntitlement } from "@/server/entitlements/queries";
import { getUser, requireLearner } from "@/server/users/queries";
import { type CallDetails, callDetailsSchema } from "@/shared/api/calls";
import { SECOND_MS } from "@/shared/durations";

import type { TestUser } from "./test-users";

const LINE_INTERVAL_MS = 5_000;

/** `language` defaults to French, and a learner line's `turnDurationMs` to 4 s. */
export type TestLine = Pick<NewCaptionLine, "speaker" | "fr"> & Partial<NewCaptionLine>;

type TestCallOptions = Partial<Pick<CallRow, "durationSec" | "isFreeCall" | "origin" | "startedAt">> & {
  lines?: TestLine[];
};

const DEFAULT_LINES: TestLine[] = [
  { speaker: "tutor", fr: "Bonjour Maya, ça va ?", en: "Hello Maya, how are you?" },
  { speaker: "user", fr: "Ça va bien, merci.", en: "I’m fine, thanks." },
  { speaker: "tutor", fr: "Qu’est-ce que tu as fait aujourd’hui ?", en: "What did you do today?" },
];

/** Inserts a call without a socket, which has lasted `durationSec` and has just had a heartbeat. */
export async function insertActiveCall(
  server: Dependencies<"db" | "clock">,
  userId: string,
  { lines = DEFAULT_LINES, durationSec = 300, ...overrides }: TestCallOptions = {},
): Promise<CallRow> {
  const { db, clock } = server;
  const now = clock.now();
  const values: typeof calls.$inferInsert = {
    userId,
    origin: "user",
    state: "active",
    tutorPersonaId: requireLearner(await getUser(db, userId)).tutorPersonaId,
    isFreeCall: !(await getEntitlement(server, userId)).active,
    // `startedAt` is not backdated, so that it follows everything that the test has stored.
    startedAt: now,
    connectedAt: new Date(now.getTime() - durationSec * SECOND_MS),
    lastHeartbeatAt: now,
    ...overrides,
  };
  const call = getFirstRow(await db.insert(calls).values(values).returning());
  for (const [index, line] of lines.entries()) {
    const turnDurationMs = line.speaker === "user" ? 4_000 : 0;
    const tMs = index * LINE_INTERVAL_MS;
    await insertCaptionLine(db, call.id, { en: "", language: "fr", turnDurationMs, tMs, ...line });
  }
  return call;
}

/** Inserts a call and ends it as production does, so it has a summary and its jobs are enqueued. */
export async function insertFinishedCall(
  server: Dependencies<"db" | "clock">,
  userId: string,
  { state = "ended", ...options }: TestCallOptions & { state?: FinishedState } = {},
): Promise<CallRow> {
  const call = await insertActiveCall(server, userId, options);
  return endCall(server, { userId, callId: call.id, state });
}

export async function getCallDetails({ api }: Pick<TestUser, "api">, callId: string): Promise<CallDetails> {
  return callDetailsSchema.parse((await api.get(`/calls/${callId}`).expect(200)).body);
}
