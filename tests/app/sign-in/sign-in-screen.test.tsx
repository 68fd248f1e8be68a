import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { SignInScreen } from "@/app/sign-in/sign-in-screen";
import { buildSubscriberAccount } from "@/tests/app/support/build-account";
import { advanceTime } from "@/tests/app/support/device-state";
import { createErrorResponse } from "@/tests/app/support/fake-api";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressText } from "@/tests/app/support/user-actions";

import { enterCode, submitEmail } from "./sign-in-steps";

const ACCOUNT = buildSubscriberAccount();

function renderSignIn({ routes, ...options }: AppOptions = {}): Promise<RenderedScreen> {
  return renderScreen("SignIn", SignInScreen, {
    ...options,
    routes: { "POST /auth/code": {}, "POST /auth/verify": { token: "new-token", user: ACCOUNT.user }, ...routes },
  });
}

describe("the email step", () => {
  it("requests a code for the normalized email", async () => {
    const { api } = await renderSignIn();

    await submitEmail(" Maya@Example.com ");

    expect(api.getRequests("POST /auth/code")).toMatchObject([{ body: { email: "maya@example.com" } }]);
  });

  it("explains an invalid email", async () => {
    await renderSignIn();

    await submitEmail("maya@example");

    expect(screen.getByText("Enter an email address like name@example.com.")).toBeOnTheScreen();
  });

  it("keeps the email after a failed send", async () => {
    await renderSignIn({ routes: { "POST /auth/code": createErrorResponse(503, "mail_unavailable") } });

    await submitEmail();

    expect(screen.getByText(/We couldn’t send the email/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("maya@example.com");
  });

  it("continues with a code that was sent a moment ago", async () => {
    const refusal = createErrorResponse(429, "limit_reached", { name: "codeResend", retryAfterSec: 42 });
    await renderSignIn({ routes: { "POST /auth/code": refusal } });

    await submitEmail();

    expect(screen.getByText("Resend code in 0:42")).toBeOnTheScreen();
  });

  it("states the consent on a fresh install", async () => {
    await renderSignIn({ account: null });

    expect(screen.getByText(/AI characters, to recorded calls, and to outside AI services/)).toBeOnTheScreen();
  });
});

describe("the code step", () => {
  it("submits a pasted code with the guest's token", async () => {
    const { api } = await renderSignIn();
    await submitEmail();

    await enterCode("482 193");

    expect(api.getRequests("POST /auth/verify")).toMatchObject([
      { token: "test-token", body: { email: "maya@example.com", code: "482193", timezone: "Europe/Paris" } },
    ]);
  });

  it("waits for the sixth digit", async () => {
    const { api } = await renderSignIn();
    await submitEmail();

    await enterCode("48219");

    expect(api.getRequests("POST /auth/verify")).toEqual([]);
  });

  it("stores the new token", async () => {
    const { services } = await renderSignIn();
    await submitEmail();

    await enterCode();

    expect(await services.tokenStore.readToken()).toBe("new-token");
  });

  it("goes back after sign-in", async () => {
    const { navigation } = await renderSignIn();
    await submitEmail();

    await enterCode();

    expect(navigation.getCurrentRoute()?.name).toBe("Tabs");
  });

  it.each([
    ["code_incorrect", "That code isn’t right. Check it and try again."],
    ["code_expired", "That code has expired. Ask for a new one."],
    ["code_exhausted", "Too many wrong tries. Ask for a new code."],
  ] as const)("explains %s", async (errorCode, expectedMessage) => {
    await renderSignIn({ routes: { "POST /auth/verify": createErrorResponse(400, errorCode) } });
    await submitEmail();

    await enterCode();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ["a code pasted after a wrong one", "111111", "482 193", "482193"],
    ["a code pasted after a partial one", "48", "482193", "482193"],
    ["a digit typed after a wrong code", "111111", "4", "4"],
  ])("keeps only %s", async (_name, previousText, addedText, expectedText) => {
    await renderSignIn({ routes: { "POST /auth/verify": createErrorResponse(400, "code_incorrect") } });
    await submitEmail();
    await enterCode(previousText);

    await enterCode(previousText + addedText);

    expect(screen.getByLabelText("Code")).toHaveDisplayValue(expectedText);
  });

  it("resends a code after the countdown", async () => {
    const { api } = await renderSignIn();
    await submitEmail();
    await advanceTime(60_000);

    await pressText("Resend code");

    expect(api.getRequests("POST /auth/code")).toHaveLength(2);
    expect(screen.getByText("Resend code in 1:00")).toBeOnTheScreen();
  });

  it("returns to the typed email", async () => {
    await renderSignIn();
    await submitEmail("maya@exmaple.com");

    fireEvent.press(screen.getByText("Change email"));

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("maya@exmaple.com");
  });
});

describe("after a 401", () => {
  async function renderExpiredSession(previousUserId: string): Promise<RenderedScreen> {
    await AsyncStorage.multiSet([
      ["session-user-id", previousUserId],
      ["local-data", "Bonjour"],
    ]);
    const rendered = await renderSignIn({
      routes: {
        "GET /me": ({ token }) => (token === "new-token" ? ACCOUNT : createErrorResponse(401, "unauthorized")),
      },
    });
    await screen.findByText("Start over");
    return rendered;
  }

  it("keeps the local data when the same user signs in", async () => {
    await renderExpiredSession(ACCOUNT.user.id);

    await submitEmail();
    await enterCode();

    expect(await AsyncStorage.getItem("local-data")).toBe("Bonjour");
  });

  it("clears the local data when another user signs in", async () => {
    await renderExpiredSession("33333333-3333-4333-8333-333333333333");

    await submitEmail();
    await enterCode();

    expect(await AsyncStorage.getItem("local-data")).toBeNull();
  });

  it("clears the token and the local data on Start over", async () => {
    const { services } = await renderExpiredSession(ACCOUNT.user.id);

    fireEvent.press(screen.getByText("Start over"));
    await pressText("Clear and start over");

    expect([await services.tokenStore.readToken(), await AsyncStorage.getItem("local-data")]).toEqual([null, null]);
  });
});
