import { act } from "@testing-library/react-native";

import { CallScreen } from "@/app/call/call-screen";
import { createFakeCallSession, type FakeCallSession } from "@/dev/app/fake-call-session";
import type { ClientEvent, ServerEvent } from "@/shared/call-protocol";
import { buildCallDetails, CALL_ID } from "@/tests/app/support/build-call";
import { advanceTime } from "@/tests/app/support/device-state";
import { FAKE_SOUND_DURATION_MS } from "@/tests/app/support/fake-call-audio";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";

export const END_ROUTE = `POST /calls/${CALL_ID}/end`;
/** The first two turns of the script have two sentences each. */
export const TURN_DURATION_MS = 2 * FAKE_SOUND_DURATION_MS;

type CallOptions = Parameters<typeof renderScreen<"Call">>[2] & { session?: FakeCallSession; isFreeCall?: boolean };
type RenderedCall = RenderedScreen & { session: FakeCallSession };

/** Resolves while the tutor's first sentence is playing. */
export async function renderCall({
  session = createFakeCallSession(),
  isFreeCall = false,
  routes,
  services,
  ...options
}: CallOptions = {}): Promise<RenderedCall> {
  const rendered = await renderScreen("Call", CallScreen, {
    params: {},
    ...options,
    services: { openCallConnection: session.openCallConnection, ...services },
    routes: {
      "POST /calls": { call: buildCallDetails({ call: { state: "active", isFreeCall } }).call },
      [END_ROUTE]: buildCallDetails(),
      ...routes,
    },
  });
  await advanceTime(0);
  return { ...rendered, session };
}

/** Resolves at the start of the learner's first turn. */
export async function renderLearnerTurn(options?: CallOptions): Promise<RenderedCall> {
  const rendered = await renderCall(options);
  await advanceTime(TURN_DURATION_MS);
  return rendered;
}

export async function receiveEvent(session: FakeCallSession, event: ServerEvent): Promise<void> {
  await act(async () => session.sendEvent(event));
  await advanceTime(0);
}

/** The server reports that the learner spoke and then paused. */
export async function receiveSpeechSegment(session: FakeCallSession): Promise<void> {
  await receiveEvent(session, { type: "voice_activity", isSpeaking: true });
  await receiveEvent(session, { type: "voice_activity", isSpeaking: false });
}

export function getSentEvents(session: FakeCallSession, type: ClientEvent["type"]): ClientEvent[] {
  return session.clientEvents.filter((event) => event.type === type);
}
