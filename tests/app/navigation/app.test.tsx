import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { AccessibilityInfo } from "react-native";

import { App } from "@/app/app";
import { IS_REVEAL_PENDING } from "@/app/tutor/reveal-state";
import type { TokenStore } from "@/lib/services/token-store";
import { buildAccount, buildNewGuestAccount } from "@/tests/app/support/build-account";
import { advanceTime, setAppState } from "@/tests/app/support/device-state";
import { createErrorResponse, createPendingResponse } from "@/tests/app/support/fake-api";
import { createFakeTokenStore } from "@/tests/app/support/fake-services";
import { type AppFakes, type AppOptions, createAppFakes } from "@/tests/app/support/render-screen";
import { pressButton, pressGuardedButton } from "@/tests/app/support/user-actions";

const HOME_TEXT = "Your first call is on us.";
const FIRST_QUESTION = "What should your tutor call you?";

async function launchApp(options: AppOptions = {}): Promise<AppFakes> {
  const fakes = createAppFakes(options);
  render(<App services={fakes.services} />);
  await advanceTime(0);
  return fakes;
}

/** Opens Home, waits until the cache is stored, and closes the app. */
async function completeEarlierLaunch(): Promise<void> {
  await launchApp();
  await screen.findByText(HOME_TEXT);
  await advanceTime(1_000);
  screen.unmount();
}

/** Its first read fails, as on a locked phone. */
function createLockedTokenStore(): TokenStore {
  const tokenStore = createFakeTokenStore("test-token");
  jest.spyOn(tokenStore, "readToken").mockRejectedValueOnce(new Error("User interaction is not allowed"));
  return tokenStore;
}

describe("the first screen", () => {
  it("is Welcome on a fresh install", async () => {
    await launchApp({ account: null });

    expect(await screen.findByText("A French tutor who calls you")).toBeOnTheScreen();
  });

  it("is onboarding for a guest without a tutor", async () => {
    await launchApp({ account: buildNewGuestAccount() });

    expect(await screen.findByText(FIRST_QUESTION)).toBeOnTheScreen();
  });

  it("is the tutor reveal until the learner has entered the room", async () => {
    await AsyncStorage.setItem(IS_REVEAL_PENDING.key, "true");

    await launchApp();

    expect(await screen.findByText("Meet your tutor")).toBeOnTheScreen();
  });

  it("is Home when a stored value is corrupt", async () => {
    await AsyncStorage.setItem(IS_REVEAL_PENDING.key, "tru");

    await launchApp();

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe("a launch without a cache", () => {
  it("moves from Welcome to onboarding at Start", async () => {
    const account = buildNewGuestAccount();
    const routes = { "POST /users/guest": { token: "guest-token", user: account.user }, "GET /me": account };
    await launchApp({ account: null, routes });
    await screen.findByText("Start");

    await pressGuardedButton("Start");

    expect(await screen.findByText(FIRST_QUESTION)).toBeOnTheScreen();
  });

  it("opens Home when the connection returns", async () => {
    const { api } = await launchApp({ isOffline: true });
    await screen.findByText("You’re offline");

    await api.setOffline(false);

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it("opens Home at Try again after a server error", async () => {
    const { api } = await launchApp({ routes: { "GET /me": createErrorResponse(500, "internal_error") } });
    await screen.findByText("This didn’t load");
    api.routes["GET /me"] = buildAccount();

    await pressButton("Try again");

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe("a launch with a cache", () => {
  beforeEach(completeEarlierLaunch);

  it("opens Home offline", async () => {
    await launchApp({ isOffline: true });

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it("replaces the cached account with the server's", async () => {
    await launchApp({ account: buildAccount({ user: { level: "B1" } }) });

    expect(await screen.findByText("Level B1")).toBeOnTheScreen();
  });

  it("returns to Sign-in when the server refuses the token", async () => {
    await launchApp({ routes: { "GET /me": createErrorResponse(401, "unauthorized") } });

    expect(await screen.findByText("Start over")).toBeOnTheScreen();
  });
});

describe("an unreadable token", () => {
  beforeEach(async () => {
    await launchApp({ services: { tokenStore: createLockedTokenStore() } });
    await screen.findByText("We couldn’t open your account");
  });

  it("is read again on the next foreground", async () => {
    await setAppState("active");

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it("does not block Sign-in", async () => {
    await pressButton("Sign in instead");

    expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("the Offline banner", () => {
  it("appears when the server has not answered for 10 s", async () => {
    await launchApp({ routes: { "GET /schedule": createPendingResponse } });
    await screen.findByText(HOME_TEXT);

    await advanceTime(10_000);

    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it("is announced once although a covered screen shows it too", async () => {
    const { api } = await launchApp();
    await screen.findByText(HOME_TEXT);
    await pressButton("Enter Camille’s room");
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await api.setOffline(true);

    expect(announceMessage.mock.calls).toEqual([["Offline"]]);
  });

  it("does not return when a probe from before the reconnection times out", async () => {
    const { api } = await launchApp({ routes: { "GET /health": createPendingResponse } });
    await screen.findByText(HOME_TEXT);
    await api.setOffline(true);
    await api.setOffline(false);
    api.routes["GET /health"] = { status: "ok" };

    await advanceTime(10_000);

    expect(screen.queryByText("Offline")).toBeNull();
  });
});

describe("a render error", () => {
  function throwRenderError(): never {
    throw new Error("Test failure while Home formats the date");
  }

  it("shows a screen from which the app restarts", async () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    await jest.mocked(getCalendars).withImplementation(throwRenderError, async () => {
      await launchApp({ account: buildAccount({ goal: { points: 10 } }) });
      await screen.findByText("Something went wrong");
    });

    await pressButton("Restart");

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });
});
