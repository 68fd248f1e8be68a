import { screen } from "@testing-library/react-native";

import { RoomScreen } from "@/app/room/room-screen";
import { buildAccount } from "@/tests/app/support/build-account";
import { flushUpdates } from "@/tests/app/support/device-state";
import { createFakeMediaAudio } from "@/tests/app/support/fake-media-audio";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressGuardedButton } from "@/tests/app/support/user-actions";

const ACCOUNT_AFTER_FREE_CALL = buildAccount({ entitlement: { freeCallUsed: true } });

async function renderRoom(options?: AppOptions): Promise<RenderedScreen> {
  const routes = { "GET /calls": { calls: [], nextCursor: null } };
  const rendered = await renderScreen("Room", RoomScreen, { routes, ...options });
  await flushUpdates();
  return rendered;
}

describe("RoomScreen", () => {
  it("shows the first greeting before any call", async () => {
    await renderRoom();

    expect(screen.getByText(/Entre, Maya/)).toBeOnTheScreen();
  });

  it("shows the returning greeting after a call", async () => {
    await renderRoom({ account: ACCOUNT_AFTER_FREE_CALL });

    expect(screen.getByText(/Te revoilà, Maya/)).toBeOnTheScreen();
  });

  it("starts a call", async () => {
    const { navigation } = await renderRoom();

    await pressGuardedButton("Call");

    expect(navigation.getCurrentRoute()?.name).toBe("Call");
  });

  it("blocks the call when the microphone is refused", async () => {
    const { navigation } = await renderRoom({
      services: { mediaAudio: createFakeMediaAudio({ permission: "denied" }) },
    });

    await pressGuardedButton("Call");

    expect(screen.getByText("Microphone is off")).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe("Room");
  });

  it("disables Call while offline", async () => {
    const { api } = await renderRoom();

    await api.setOffline(true);

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call" })).toBeDisabled();
  });

  it("returns to the tabs for Messages", async () => {
    const { navigation } = await renderRoom();

    await pressGuardedButton("Messages");

    expect(navigation.getRootState()?.routes).toMatchObject([{ name: "Tabs", params: { screen: "Messages" } }]);
  });
});
