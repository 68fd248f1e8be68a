import { act, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import type { ReactElement, ReactNode } from "react";
import { Vibration } from "react-native";

import { IncomingCallScreen } from "@/app/ringing/incoming-call-screen";
import { RingListener } from "@/app/ringing/ring-listener";
import type { CallAlertEvent } from "@/lib/services/push-notifications";
import type { CallState } from "@/shared/api/calls";
import type { Ring, RingingStatus } from "@/shared/api/ringing";
import { buildCallDetails, CALL_ID } from "@/tests/app/support/build-call";
import { advanceTime, flushUpdates, reopenApp, setAppState } from "@/tests/app/support/device-state";
import { createErrorResponse } from "@/tests/app/support/fake-api";
import { createFakeMediaAudio } from "@/tests/app/support/fake-media-audio";
import { createFakePushNotifications } from "@/tests/app/support/fake-push-notifications";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

const RING_ROUTE = `GET /calls/${CALL_ID}/ring`;
const DECLINE_ROUTE = `POST /calls/${CALL_ID}/decline`;
const SNOOZE_ROUTE = `POST /calls/${CALL_ID}/snooze`;

function buildRing(state: CallState, overrides: Partial<Ring> = {}): Ring {
  const { call } = buildCallDetails({ call: { state, origin: "scheduled" } });
  return { call, kind: "slot", remainingMs: state === "ringing" ? 45_000 : 0, ...overrides };
}

const IDLE_STATUS: RingingStatus = { call: null, nextCallAt: null, nextCallInMs: null };
const RINGING_STATUS: RingingStatus = { ...IDLE_STATUS, call: buildRing("ringing").call };

function WithRingListener({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <RingListener />
    </>
  );
}

async function renderApp({ routes, services }: AppOptions = {}): Promise<RenderedScreen> {
  const app = await renderScreen("Tabs", () => null, {
    wrapper: WithRingListener,
    screens: { IncomingCall: IncomingCallScreen },
    routes: { "GET /calls/ringing": IDLE_STATUS, [RING_ROUTE]: buildRing("ringing"), [SNOOZE_ROUTE]: {}, ...routes },
    services,
  });
  await flushUpdates();
  return app;
}

function renderRingingApp({ routes, services }: AppOptions = {}): Promise<RenderedScreen> {
  return renderApp({ routes: { "GET /calls/ringing": RINGING_STATUS, ...routes }, services });
}

function launchFromAlert(action: CallAlertEvent["action"], state: CallState): Promise<RenderedScreen> {
  return renderApp({
    routes: {
      "GET /calls/ringing": state === "ringing" ? RINGING_STATUS : IDLE_STATUS,
      [RING_ROUTE]: buildRing(state),
    },
    services: { pushNotifications: createFakePushNotifications({ launchEvent: { callId: CALL_ID, action } }) },
  });
}

describe("the ring opens", () => {
  it("when a push arrives in the foreground", async () => {
    const { api, services } = await renderApp();
    api.routes["GET /calls/ringing"] = RINGING_STATUS;

    act(() => services.pushNotifications.emitEvent({ callId: CALL_ID, action: "receive" }));
    await flushUpdates();

    expect(screen.getByText("Your French tutor is calling from Paris")).toBeOnTheScreen();
  });

  it("when the app returns to the foreground", async () => {
    const { api, navigation } = await renderApp();
    api.routes["GET /calls/ringing"] = RINGING_STATUS;

    await reopenApp();

    expect(navigation.getCurrentRoute()?.name).toBe("IncomingCall");
  });

  it("without a push when the next call is due, whatever the phone's clock says", async () => {
    const status = { call: null, nextCallAt: "2030-01-01T00:00:00.000Z", nextCallInMs: 5_000 };
    const { api, navigation } = await renderApp({ routes: { "GET /calls/ringing": status } });
    api.routes["GET /calls/ringing"] = RINGING_STATUS;

    await advanceTime(5_000);

    expect(navigation.getCurrentRoute()?.name).toBe("IncomingCall");
  });
});

describe("a ringing call", () => {
  it("loops the ringtone", async () => {
    const { services } = await renderRingingApp();

    expect(services.mediaAudio.players).toMatchObject([{ state: "playing", isLooping: true }]);
  });

  it("vibrates", async () => {
    const vibrate = jest.spyOn(Vibration, "vibrate");

    await renderRingingApp();

    expect(vibrate).toHaveBeenCalledWith([0, 1_000, 1_000], true);
  });

  it("is silent in the background", async () => {
    const { services } = await renderRingingApp();

    await setAppState("background");

    expect(services.mediaAudio.players).toMatchObject([{ state: "released" }]);
  });

  it("becomes the call on Accept", async () => {
    const { navigation, services } = await renderRingingApp();

    await pressButton("Accept");

    expect(navigation.getRootState()?.routes).toMatchObject([
      { name: "Tabs" },
      { name: "Call", params: { ringingCallId: CALL_ID } },
    ]);
    expect(services.mediaAudio.players).toMatchObject([{ state: "released" }]);
  });

  it("cannot be accepted without the microphone", async () => {
    const mediaAudio = createFakeMediaAudio({ permission: "undetermined", promptAnswer: "denied" });
    await renderRingingApp({ services: { mediaAudio } });

    await pressButton("Accept");

    expect(screen.getByText("Microphone is off")).toBeOnTheScreen();
  });

  it("closes on Decline, and tells the server", async () => {
    const { api, navigation } = await renderRingingApp();

    await pressButton("Decline");

    expect(navigation.getCurrentRoute()?.name).toBe("Tabs");
    expect(api.getRequests(DECLINE_ROUTE)).toHaveLength(1);
  });

  it("can be postponed by 10 minutes", async () => {
    const { navigation } = await renderRingingApp();

    await pressButton("Call me in 10 minutes");

    expect(screen.getByText("Camille will call again in 10 minutes.")).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe("Tabs");
  });

  it("reports a failure to postpone", async () => {
    await renderRingingApp({ routes: { [SNOOZE_ROUTE]: createErrorResponse(500, "internal_error") } });

    await pressButton("Call me in 10 minutes");

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it("cannot be postponed a second time", async () => {
    await renderRingingApp({ routes: { [RING_ROUTE]: buildRing("ringing", { kind: "snooze" }) } });

    expect(screen.getByText("Accept")).toBeOnTheScreen();
    expect(screen.queryByText("Call me in 10 minutes")).toBeNull();
  });

  it("is missed after the server's remaining time, even offline", async () => {
    const { api } = await renderRingingApp({ routes: { [RING_ROUTE]: buildRing("ringing", { remainingMs: 500 }) } });
    await api.setOffline(true);

    await advanceTime(500);

    expect(screen.getByText("Missed call")).toBeOnTheScreen();
  });

  it("stops when another device answers", async () => {
    const { api } = await renderRingingApp();
    api.routes[RING_ROUTE] = buildRing("active");

    await advanceTime(2_000);

    expect(screen.getByText("This call has ended")).toBeOnTheScreen();
  });
});

describe("an alert that launches the app", () => {
  it("starts the call without ringing after Accept", async () => {
    const { navigation, services } = await launchFromAlert("accept", "ringing");

    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Call", params: { ringingCallId: CALL_ID } });
    expect(services.mediaAudio.players).toEqual([]);
  });

  it("declines without opening the ring after Decline", async () => {
    const { api, navigation } = await launchFromAlert("decline", "ringing");

    expect(api.getRequests(DECLINE_ROUTE)).toHaveLength(1);
    expect(navigation.getCurrentRoute()?.name).toBe("Tabs");
  });

  it.each(["open", "accept"] as const)("shows a missed call, without ringing, after a late %s", async (action) => {
    const { services } = await launchFromAlert(action, "missed");

    expect(screen.getByText("Missed call")).toBeOnTheScreen();
    expect(services.mediaAudio.players).toEqual([]);
  });

  it("lets the learner call back", async () => {
    const { navigation } = await launchFromAlert("open", "missed");

    await pressButton("Call back");

    expect(navigation.getRootState()?.routes).toMatchObject([{ name: "Tabs" }, { name: "Call" }]);
  });
});

describe("each foreground", () => {
  it("registers the push token", async () => {
    const { api } = await renderApp();

    await reopenApp();

    const body = { pushToken: "ExponentPushToken[test]", platform: "ios" };
    expect(api.getRequests("PUT /push-token")).toMatchObject([{ body }, { body }]);
  });

  it("registers no token until notifications are turned on", async () => {
    const pushNotifications = createFakePushNotifications({ permission: "denied" });
    const { api } = await renderApp({ services: { pushNotifications } });
    pushNotifications.permission = "granted";

    await reopenApp();

    expect(api.getRequests("PUT /push-token")).toHaveLength(1);
  });

  it("sends the current time zone", async () => {
    const { api } = await renderApp();
    const [calendar] = getCalendars();

    await jest.mocked(getCalendars).withImplementation(() => [{ ...calendar, timeZone: "Asia/Calcutta" }], reopenApp);

    expect(api.getRequests("PATCH /me").map(({ body }) => body)).toEqual([
      { timezone: "Europe/Paris" },
      { timezone: "Asia/Calcutta" },
    ]);
  });
});
