import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { WelcomeScreen } from "@/app/welcome/welcome-screen";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/double-tap-guard";
import { buildNewGuestAccount } from "@/tests/app/support/build-account";
import { advanceTime } from "@/tests/app/support/device-state";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton, pressGuardedButton } from "@/tests/app/support/user-actions";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

function renderFreshInstall(): Promise<RenderedScreen> {
  const account = buildNewGuestAccount();
  return renderScreen("Welcome", WelcomeScreen, {
    account: null,
    routes: { "POST /users/guest": { token: "guest-token", user: account.user }, "GET /me": account },
  });
}

describe("WelcomeScreen", () => {
  it("discloses the AI characters, the outside services and the recording", async () => {
    await renderFreshInstall();

    expect(screen.getByText("Your tutor and host are AI")).toBeOnTheScreen();
    expect(screen.getByText("We use outside AI services")).toBeOnTheScreen();
    expect(screen.getByText("Calls are recorded")).toBeOnTheScreen();
  });

  it("creates a guest with the consent version at Start", async () => {
    const { api, services } = await renderFreshInstall();

    await pressGuardedButton("Start");

    expect(api.getRequests("POST /users/guest")).toMatchObject([
      { body: { timezone: "Europe/Paris", consentVersion: 1 } },
    ]);
    expect(await services.tokenStore.readToken()).toBe("guest-token");
  });

  it("ignores the second tap of a double tap on the previous screen", async () => {
    const { api } = await renderFreshInstall();

    await pressButton("Start");

    expect(api.getRequests("POST /users/guest")).toEqual([]);
  });

  it("creates one guest on a double tap", async () => {
    const { api } = await renderFreshInstall();

    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    fireEvent.press(screen.getByRole("button", { name: "Start" }));
    await pressButton("Start");

    expect(api.getRequests("POST /users/guest")).toHaveLength(1);
  });

  it("returns an existing guest to the questions", async () => {
    const { api, navigation } = await renderScreen("Welcome", WelcomeScreen, { account: buildNewGuestAccount() });

    await pressGuardedButton("Start");

    expect(navigation.getCurrentRoute()?.name).toBe("Onboarding");
    expect(api.getRequests("POST /users/guest")).toEqual([]);
  });

  it("reports an unreachable server", async () => {
    const { api } = await renderFreshInstall();
    await api.setOffline(true);

    await pressGuardedButton("Start");

    expect(screen.getByText(/We can’t reach Ouiallo/)).toBeOnTheScreen();
  });

  it("opens the privacy page", async () => {
    await renderFreshInstall();

    await pressButton("Privacy");

    expect(openURL).toHaveBeenCalledWith("http://api.test/privacy");
  });

  it("offers sign-in", async () => {
    const { navigation } = await renderFreshInstall();

    await pressButton("I already have an account");

    expect(navigation.getCurrentRoute()?.name).toBe("SignIn");
  });
});
