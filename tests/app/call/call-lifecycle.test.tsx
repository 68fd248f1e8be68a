import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { usePendingCallEnd } from "@/app/call/use-pending-call-end";
import { SummaryScreen } from "@/app/summary/summary-screen";
import { createFakeCallSession, type FakeCallSession } from "@/dev/app/fake-call-session";
import { buildCallDetails, CALL_ID } from "@/tests/app/support/build-call";
import { advanceTime, setAppState } from "@/tests/app/support/device-state";
import { createErrorResponse } from "@/tests/app/support/fake-api";
import { renderScreen } from "@/tests/app/support/render-screen";
import { pressButton, pressControl, pressGuardedButton } from "@/tests/app/support/user-actions";

import {
  END_ROUTE,
  getSentEvents,
  receiveEvent,
  receiveSpeechSegment,
  renderCall,
  renderLearnerTurn,
} from "./render-call";

function PendingEndSender({ children }: { children: ReactNode }): ReactNode {
  usePendingCallEnd();
  return children;
}

async function disconnectNetwork(session: FakeCallSession): Promise<void> {
  session.isUnreachable = true;
  await act(async () => session.closeSocket());
}

async function reconnectSocket(session: FakeCallSession): Promise<void> {
  await act(async () => session.closeSocket());
  await advanceTime(1_000);
}

describe("starting", () => {
  it("accepts the ring that opened the screen", async () => {
    const { api } = await renderCall({ params: { ringingCallId: CALL_ID } });

    expect(api.getRequests("POST /calls")).toMatchObject([{ body: { ringingCallId: CALL_ID } }]);
  });

  it("shows the missed call when the ring has expired", async () => {
    const { navigation } = await renderCall({
      params: { ringingCallId: CALL_ID },
      routes: { "POST /calls": createErrorResponse(409, "ring_expired") },
    });

    expect(navigation.getCurrentRoute()).toMatchObject({ name: "IncomingCall", params: { callId: CALL_ID } });
  });

  it("opens the paywall when a plan is required", async () => {
    const { navigation } = await renderCall({ routes: { "POST /calls": createErrorResponse(402, "plan_required") } });

    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Paywall", params: { nextAction: "call" } });
  });

  it.each([
    ["You’re already on a call.", createErrorResponse(409, "call_in_progress")],
    [
      "You’ve used today’s call minutes. Try again in 2 hours.",
      createErrorResponse(429, "limit_reached", { name: "callMinutesPerDay", retryAfterSec: 7_200 }),
    ],
  ])("explains a refusal with: %s", async (message, response) => {
    await renderCall({ routes: { "POST /calls": response } });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("says so when the app is offline", async () => {
    await renderCall({ isOffline: true });

    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  it("says that the tutor cannot pick up when the opening fails", async () => {
    const { session } = await renderCall({ session: createFakeCallSession([]) });

    await receiveEvent(session, { type: "end", state: "failed" });

    expect(screen.getByText("The tutor can’t pick up right now")).toBeOnTheScreen();
  });

  it.each([
    { isOffline: false, expectedTitle: "The tutor can’t pick up right now" },
    { isOffline: true, expectedTitle: "You’re offline" },
  ])("shows $expectedTitle when no socket opens and isOffline=$isOffline", async ({ isOffline, expectedTitle }) => {
    const session = createFakeCallSession();
    session.isUnreachable = true;
    const { api } = await renderCall({ session });
    await api.setOffline(isOffline);

    await advanceTime(15_000);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("repeats the ringback until the tutor speaks", async () => {
    const { services } = await renderCall({ session: createFakeCallSession([]) });

    await advanceTime(2_500);

    expect(services.callAudio.playedSounds).toHaveLength(3);
  });
});

describe("ending", () => {
  it("opens the summary on End", async () => {
    const { navigation } = await renderCall();

    await pressGuardedButton("End");

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Summary",
      params: { callId: CALL_ID, isAfterCall: true },
    });
  });

  it("reports a hang-up with the sentence that was playing", async () => {
    const { api } = await renderCall();

    await pressGuardedButton("End");

    expect(api.getRequests(END_ROUTE)).toMatchObject([{ body: { reason: "user_request", lastPlayedSeq: 1 } }]);
  });

  it("reports a hang-up while reconnecting as a network loss", async () => {
    const { api, session } = await renderCall({ wrapper: PendingEndSender });
    await disconnectNetwork(session);

    await pressGuardedButton("End");

    await waitFor(() => expect(api.getRequests(END_ROUTE)).toMatchObject([{ body: { reason: "network_loss" } }]));
  });

  it("closes the microphone when the server ends the call", async () => {
    const { services, session } = await renderLearnerTurn();

    await receiveEvent(session, { type: "end", state: "ended" });

    expect(services.callAudio.activity).toBe("idle");
  });

  it("asks before ending the free call in its first minute", async () => {
    await renderCall({ isFreeCall: true });

    await pressGuardedButton("End");

    expect(screen.getByText("End your free call?")).toBeOnTheScreen();
  });

  it("ends the free call without asking after its first minute", async () => {
    const { navigation, session } = await renderCall({ isFreeCall: true });
    await receiveEvent(session, { type: "heartbeat", elapsedMs: 60_000 });

    await pressGuardedButton("End");

    expect(navigation.getCurrentRoute()?.name).toBe("Summary");
  });

  it("asks before Android's back button ends the call", async () => {
    const { navigation } = await renderCall();

    act(() => navigation.goBack());

    expect(screen.getByText("End this call?")).toBeOnTheScreen();
  });

  it("goes back when the learner hangs up before the tutor speaks", async () => {
    const { navigation } = await renderCall({ session: createFakeCallSession([]), isFreeCall: true });

    await pressGuardedButton("End");

    expect(navigation.getCurrentRoute()?.name).toBe("Tabs");
  });

  it("ends a call that is created after the learner has hung up", async () => {
    const createDelayedResponse = (): Promise<object> =>
      new Promise((resolve) => setTimeout(resolve, 1_000, buildCallDetails()));
    const { api } = await renderCall({ wrapper: PendingEndSender, routes: { "POST /calls": createDelayedResponse } });

    await pressGuardedButton("End");

    await waitFor(() => expect(api.getRequests(END_ROUTE)).toHaveLength(1));
  });
});

describe("faults", () => {
  it("shows a notice after a failed turn", async () => {
    const { session } = await renderLearnerTurn();

    await receiveEvent(session, { type: "error", code: "turn_failed" });

    expect(screen.getByText("That didn’t go through. Say it again.")).toBeOnTheScreen();
  });

  it("treats 5 s without a message as a lost connection", async () => {
    const { session } = await renderCall();
    session.isUnreachable = true;

    await advanceTime(5_000);

    expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  });

  it("ends the call 10 s after the first unanswered heartbeat", async () => {
    const { navigation, session } = await renderCall();
    await advanceTime(3_999);
    session.isUnreachable = true;

    await advanceTime(9_900);
    expect(navigation.getCurrentRoute()?.name).toBe("Call");
    await advanceTime(200);
    expect(navigation.getCurrentRoute()?.name).toBe("Summary");
  });

  it("asks for speech again that was lost with the socket", async () => {
    const { session } = await renderLearnerTurn();
    await receiveSpeechSegment(session);

    await reconnectSocket(session);

    expect(screen.getByText("That didn’t go through. Say it again.")).toBeOnTheScreen();
  });

  it("reconnects from the last played sentence", async () => {
    const { session } = await renderCall();

    await reconnectSocket(session);

    expect(getSentEvents(session, "authenticate")).toMatchObject([{ lastPlayedSeq: 0 }, { lastPlayedSeq: 1 }]);
  });

  it("loads a line that was stored during the outage", async () => {
    const { session } = await renderCall({ routes: { [`GET /calls/${CALL_ID}`]: buildCallDetails() } });

    await reconnectSocket(session);

    expect(screen.getByText("I went to the market.")).toBeOnTheScreen();
  });

  it("loads a translation that was stored during the outage", async () => {
    const caption = { seq: 3, speaker: "user", fr: "Très bien.", tMs: 0 } as const;
    const captions = [{ ...caption, en: "Very well.", fix: null, recordingOffsetMs: null }];
    const { session } = await renderLearnerTurn({
      routes: { [`GET /calls/${CALL_ID}`]: { ...buildCallDetails(), captions } },
    });
    await receiveEvent(session, { type: "caption", ...caption, en: "" });

    await reconnectSocket(session);

    expect(screen.getByText("Very well.")).toBeOnTheScreen();
  });

  it("stays muted on the new socket", async () => {
    const { session } = await renderLearnerTurn();
    await pressControl("switch", "Mute");

    await reconnectSocket(session);

    expect(session.clientEvents.slice(-2)).toMatchObject([{ type: "authenticate" }, { type: "pause" }]);
  });

  it("returns a text that the server never confirmed to the field", async () => {
    const { session } = await renderLearnerTurn();
    await pressButton("Type");
    fireEvent.changeText(screen.getByLabelText("Your reply"), "Très bien");
    session.isUnreachable = true;
    await pressButton("Send");

    await disconnectNetwork(session);

    expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("Très bien");
  });

  it("shows the cut-short summary after 10 s without a network", async () => {
    const { api, session } = await renderCall({ screens: { Summary: SummaryScreen } });
    await api.setOffline(true);
    await disconnectNetwork(session);

    await advanceTime(10_000);

    expect(screen.getByText("This call was cut short")).toBeOnTheScreen();
  });

  it("reports a network loss to the server after a restart", async () => {
    const { session } = await renderCall();
    await disconnectNetwork(session);
    await advanceTime(10_000);
    screen.unmount();

    const { api } = await renderScreen("Tabs", () => null, { wrapper: PendingEndSender });

    await waitFor(() => expect(api.getRequests(END_ROUTE)).toMatchObject([{ body: { reason: "network_loss" } }]));
  });

  it("stops the audio and pauses the server's timers in the background", async () => {
    const { services, session } = await renderCall();

    await setAppState("background");

    expect(services.callAudio.activity).toBe("idle");
    expect(session.clientEvents.at(-1)).toEqual({ type: "pause" });
  });

  it("resumes after a minute in the background without a socket", async () => {
    const { session } = await renderLearnerTurn();
    await setAppState("background");
    await act(async () => session.closeSocket());
    await advanceTime(60_000);

    await setAppState("active");

    expect(screen.getByText("Your turn")).toBeOnTheScreen();
  });

  it("pauses when a phone call takes the microphone", async () => {
    const { services } = await renderLearnerTurn();

    await act(async () => services.callAudio.failOperation());

    expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
    expect(screen.getByText("The audio was interrupted, so we paused.")).toBeOnTheScreen();
  });
});
