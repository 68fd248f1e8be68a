import { screen } from "@testing-library/react-native";

import { HomeScreen } from "@/app/home/home-screen";
import { buildAccount, buildSubscriberAccount } from "@/tests/app/support/build-account";
import { buildCallDetails, CALL_ID } from "@/tests/app/support/build-call";
import { flushUpdates, setAppState } from "@/tests/app/support/device-state";
import { createFakeMediaAudio } from "@/tests/app/support/fake-media-audio";
import { renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

describe("Home", () => {
  it("offers the free call before the first call", async () => {
    await renderScreen("Tabs", HomeScreen);

    expect(screen.getByText("Your first call is on us.")).toBeOnTheScreen();
  });

  it("shows the stars and the current milestone", async () => {
    await renderScreen("Tabs", HomeScreen, { account: buildSubscriberAccount({ goal: { points: 148, stars: 1.5 } }) });

    expect(screen.getByLabelText("1.5 of 5 stars")).toBeOnTheScreen();
    expect(screen.getByText("Next: Milestone 4")).toBeOnTheScreen();
  });

  it("shows the first three highlights of the last call", async () => {
    const details = buildCallDetails();
    const routes = { "GET /calls": { calls: [details.call], nextCursor: null }, [`GET /calls/${CALL_ID}`]: details };

    await renderScreen("Tabs", HomeScreen, { account: buildSubscriberAccount(), routes });

    expect(await screen.findByText("Asked two questions")).toBeOnTheScreen();
    expect(screen.queryByText("Spoke for six minutes")).toBeNull();
  });

  it("opens the room", async () => {
    const { navigation } = await renderScreen("Tabs", HomeScreen);

    await pressButton("Enter Camille’s room");

    expect(navigation.getCurrentRoute()?.name).toBe("Room");
  });
});

describe("Call now", () => {
  it("starts the free call", async () => {
    const { navigation } = await renderScreen("Tabs", HomeScreen);

    await pressButton("Call now");

    expect(navigation.getCurrentRoute()?.name).toBe("Call");
  });

  it("opens the paywall after the free call", async () => {
    const { navigation } = await renderScreen("Tabs", HomeScreen, {
      account: buildAccount({ entitlement: { freeCallUsed: true } }),
    });

    await pressButton("Call now");

    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Paywall", params: { nextAction: "call" } });
  });

  it("is disabled offline", async () => {
    const { api } = await renderScreen("Tabs", HomeScreen);

    await api.setOffline(true);

    expect(screen.getByRole("button", { name: "Call now" })).toBeDisabled();
  });

  it("shows the settings banner instead of calling when the microphone is refused", async () => {
    const mediaAudio = createFakeMediaAudio({ permission: "undetermined", promptAnswer: "denied" });
    const { navigation } = await renderScreen("Tabs", HomeScreen, { services: { mediaAudio } });

    await pressButton("Call now");

    expect(navigation.getCurrentRoute()?.name).toBe("Tabs");
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  it("removes the banner when the learner returns with the microphone allowed", async () => {
    const mediaAudio = createFakeMediaAudio({ permission: "denied" });
    await renderScreen("Tabs", HomeScreen, { services: { mediaAudio } });
    await screen.findByText("Microphone is off");

    await setAppState("background");
    mediaAudio.permission = "granted";
    await setAppState("active");
    await flushUpdates();

    expect(screen.queryByText("Microphone is off")).toBeNull();
  });
});
