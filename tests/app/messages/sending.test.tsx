import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { buildAccount, buildSubscriberAccount } from "@/tests/app/support/build-account";
import { advanceTime, flushUpdates, reopenApp } from "@/tests/app/support/device-state";
import { createErrorResponse, createPendingResponse } from "@/tests/app/support/fake-api";
import { pressButton } from "@/tests/app/support/user-actions";

import {
  attachPhoto,
  listSentTexts,
  type RenderedMessages,
  renderMessages,
  sendText,
  typeText,
} from "./render-messages";

const LAPSED_ACCOUNT = buildSubscriberAccount({ entitlement: { active: false } });

describe("the outbox", () => {
  it("sends three offline messages in order after a restart", async () => {
    await renderMessages({ isOffline: true });
    for (const text of ["Un", "Deux", "Trois"]) {
      await sendText(text);
    }
    screen.unmount();

    const restartedApp = await renderMessages();
    await restartedApp.api.setOffline(false);
    await screen.findByText("Réponse à Trois");

    expect(listSentTexts(restartedApp)).toEqual(["Un", "Deux", "Trois"]);
  });

  it("gives one message and one reply when the response is lost", async () => {
    const { api, server } = await renderMessages();
    api.routes["POST /messages"] = (request) => {
      const response = server.storeMessage(request, api.routes);
      return api.getRequests("POST /messages").length === 1
        ? Promise.reject(new TypeError("Connection reset"))
        : response;
    };
    await sendText("Salut");

    await api.setOffline(false);
    await screen.findByText("Réponse à Salut");

    expect(server.messages).toMatchObject([{ text: "Salut" }, { text: "Réponse à Salut" }]);
    expect(screen.getAllByText("Salut")).toHaveLength(1);
  });

  it("shows Offline and keeps sending when the server takes over 10 s", async () => {
    await renderMessages({ routes: { "POST /messages": createPendingResponse } });
    await sendText("Salut");

    await advanceTime(10_000);

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("Sending…")).toBeOnTheScreen();
  });

  it.each(["Call Camille", "Add a photo", "Record your voice"])("disables %s while offline", async (name) => {
    await renderMessages({ isOffline: true });

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  it("sends a failed message again from the retry icon", async () => {
    const { api, server } = await renderMessages({
      routes: { "POST /messages": createErrorResponse(500, "internal_error") },
    });
    await sendText("Salut");
    api.routes["POST /messages"] = (request) => server.storeMessage(request, api.routes);

    await pressButton("Retry sending");

    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  it("names the cause of a refusal", async () => {
    const refusal = createErrorResponse(429, "limit_reached", { name: "freeMessagesPerDay", retryAfterSec: 7_200 });
    await renderMessages({ routes: { "POST /messages": refusal } });

    await sendText("Salut");

    expect(screen.getByText("Not sent. You’ve used today’s free messages. Try again in 2 hours.")).toBeOnTheScreen();
  });

  it("sends a message after a 401 once the learner has signed in again", async () => {
    await renderMessages({ routes: { "POST /messages": createErrorResponse(401, "unauthorized") } });
    await sendText("Salut");
    screen.unmount();

    const signedInApp = await renderMessages();

    expect(listSentTexts(signedInApp)).toEqual(["Salut"]);
  });

  it("stores nothing when a request fails after sign-out", async () => {
    const slowFailure = new Promise<Response>((resolve) =>
      setTimeout(resolve, 5_000, createErrorResponse(500, "internal_error")),
    );
    const { api } = await renderMessages();
    api.routes["POST /messages"] = () => slowFailure;
    await sendText("Salut");
    screen.unmount();
    await AsyncStorage.clear();

    await advanceTime(5_000);

    expect(await AsyncStorage.getItem("message-outbox")).toBeNull();
  });
});

describe("without a plan", () => {
  async function sendAfterLapse(): Promise<RenderedMessages> {
    const app = await renderMessages({
      account: buildSubscriberAccount(),
      routes: { "POST /messages": createErrorResponse(402, "plan_required") },
    });
    app.api.routes["GET /me"] = LAPSED_ACCOUNT;
    await sendText("Salut");
    await flushUpdates();
    return app;
  }

  it("opens the paywall and keeps the draft", async () => {
    const { navigation } = await renderMessages({ account: buildAccount({ entitlement: { freeCallUsed: true } }) });

    await sendText("Salut");

    expect(navigation.getCurrentRoute()?.name).toBe("Paywall");
    expect(screen.getByDisplayValue("Salut", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("opens the paywall and keeps a message that was queued when the plan lapsed", async () => {
    const { navigation } = await sendAfterLapse();

    expect(navigation.getCurrentRoute()?.name).toBe("Paywall");
    expect(screen.getByText("Salut", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("sends the refused message once there is a plan again", async () => {
    const app = await sendAfterLapse();
    app.api.routes["GET /me"] = buildSubscriberAccount();
    app.api.routes["POST /messages"] = (request) => app.server.storeMessage(request, app.api.routes);

    await reopenApp();
    await screen.findByText("Réponse à Salut", { includeHiddenElements: true });

    expect(listSentTexts(app)).toEqual(["Salut"]);
  });
});

describe("the draft", () => {
  it("survives a restart with its photo", async () => {
    await renderMessages();
    await typeText("Mon chat");
    await attachPhoto();
    screen.unmount();

    await renderMessages();

    expect(screen.getByDisplayValue("Mon chat")).toBeOnTheScreen();
    expect(screen.getByText("Photo ready")).toBeOnTheScreen();
  });

  it("cannot be sent with over 2,000 characters", async () => {
    await renderMessages();

    await typeText("a".repeat(2_001));

    expect(screen.getByText("Keep it to 2,000 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });
});
