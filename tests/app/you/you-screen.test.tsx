import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { MessagesProvider } from "@/app/messages/messages-provider";
import { writeOutboxEntries } from "@/app/messages/outbox/outbox-storage";
import { YouScreen } from "@/app/you/you-screen";
import { buildFailedEntry } from "@/tests/app/messages/fake-message-server";
import { buildAccount, buildSubscriberAccount } from "@/tests/app/support/build-account";
import { flushUpdates } from "@/tests/app/support/device-state";
import { createErrorResponse } from "@/tests/app/support/fake-api";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressControl, pressText } from "@/tests/app/support/user-actions";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

async function renderYou({ routes, ...options }: AppOptions = {}): Promise<RenderedScreen> {
  const rendered = await renderScreen("Tabs", YouScreen, {
    wrapper: MessagesProvider,
    account: buildSubscriberAccount(),
    ...options,
    routes: {
      "GET /me/statistics": { callCount: 10, spokenMinutes: 58, phraseCount: 24 },
      "PATCH /me": ({ body }) => buildSubscriberAccount({ user: body as object }),
      "POST /auth/sign-out": {},
      "DELETE /me": {},
      ...routes,
    },
  });
  await flushUpdates();
  return rendered;
}

describe("the profile", () => {
  it("shows the statistics", async () => {
    await renderYou();

    expect(screen.getByLabelText("Minutes spoken: 58")).toBeOnTheScreen();
  });

  it("labels a count of 1 in the singular", async () => {
    await renderYou({ routes: { "GET /me/statistics": { callCount: 1, spokenMinutes: 2, phraseCount: 3 } } });

    expect(screen.getByLabelText("Call: 1")).toBeOnTheScreen();
  });

  it.each([
    ["Goal", "Goal"],
    ["Tutor", "ChangeTutor"],
    ["Schedule", "Schedule"],
    ["Phrasebook", "Phrasebook"],
    ["Recordings", "Recordings"],
    ["What Camille remembers", "Memory"],
    ["Sign in", "SignIn"],
    ["No plan", "Paywall"],
  ])("opens %s as %s", async (label, expectedRoute) => {
    const { navigation } = await renderYou({ account: buildAccount() });

    await pressText(label);

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it.each([
    ["Level", "I get by", { level: "B1" }],
    ["Pace", "Relaxed", { pace: "slow" }],
    ["Grammatical gender", "No preference", { grammaticalGender: "unspecified" }],
  ])("saves %s", async (rowLabel, optionLabel, expectedBody) => {
    const { api } = await renderYou();

    await pressText(rowLabel);
    await pressText(optionLabel);

    expect(api.getRequests("PATCH /me")).toMatchObject([{ body: expectedBody }]);
  });

  it("saves Wait until I tap Done", async () => {
    const { api } = await renderYou();

    await pressControl("switch", "Wait until I tap Done");

    expect(api.getRequests("PATCH /me")).toMatchObject([{ body: { waitsForDone: true } }]);
  });

  it("shows a saved name", async () => {
    await renderYou();
    fireEvent.press(screen.getByLabelText("Edit name"));

    fireEvent.changeText(screen.getByDisplayValue("Maya"), " Zoé ");
    await pressText("Save");

    expect(screen.getByText("Zoé")).toBeOnTheScreen();
  });

  it("keeps a typed name when its sheet is dismissed", async () => {
    await renderYou();
    fireEvent.press(screen.getByLabelText("Edit name"));
    fireEvent.changeText(screen.getByDisplayValue("Maya"), "Zoé");

    fireEvent.press(screen.getByLabelText("Close"));
    fireEvent.press(screen.getByLabelText("Edit name"));

    expect(screen.getByDisplayValue("Zoé")).toBeOnTheScreen();
  });

  it("reports a setting that could not be saved", async () => {
    await renderYou({ routes: { "PATCH /me": createErrorResponse(500, "internal_error") } });

    await pressText("Level");
    await pressText("I get by");

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });

  it("opens the store to manage a subscription", async () => {
    await renderYou();

    await pressText("Yearly · Active");
    await pressText("Manage subscription");

    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/\/account\/subscriptions$/));
  });

  it("opens the server's privacy page", async () => {
    await renderYou();

    await pressText("Privacy");

    expect(openURL).toHaveBeenLastCalledWith("http://api.test/privacy");
  });

  it("shares the export as one JSON file", async () => {
    const { services } = await renderYou({ routes: { "GET /me/export": { calls: [] } } });

    await pressText("Export my data");

    expect(services.mediaFiles.shareJsonFile).toHaveBeenCalledWith("ouiallo-data.json", '{"calls":[]}');
  });
});

describe("signing out", () => {
  it("names the unsent messages first", async () => {
    await writeOutboxEntries([buildFailedEntry("On part samedi")]);
    await renderYou();

    await pressText("Sign out");

    expect(screen.getByText("• On part samedi")).toBeOnTheScreen();
  });

  it("revokes the token and deletes it", async () => {
    const { api, services } = await renderYou();

    await pressText("Sign out");
    await pressText("Sign out");

    expect(api.getRequests("POST /auth/sign-out")).toMatchObject([{ token: "test-token" }]);
    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it("deletes a token that the server has already revoked", async () => {
    const { services } = await renderYou({
      routes: { "POST /auth/sign-out": createErrorResponse(401, "unauthorized") },
    });

    await pressText("Sign out");
    await pressText("Sign out");

    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it("works offline", async () => {
    const { api, services } = await renderYou();
    await api.setOffline(true);

    await pressText("Sign out");
    await pressText("Sign out");

    expect(await services.tokenStore.readToken()).toBeNull();
  });
});

describe("deleting the account", () => {
  async function submitDeletion(confirmation: string): Promise<void> {
    await pressText("Delete account");
    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), confirmation);
    await pressText("Delete account");
  }

  it("requires the whole word", async () => {
    const { api } = await renderYou();

    await submitDeletion("DELET");

    expect(api.getRequests("DELETE /me")).toEqual([]);
  });

  it("accepts the word in any case, with the keyboard's trailing space", async () => {
    const { services } = await renderYou({ account: buildAccount() });

    await submitDeletion("Delete ");

    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it("stays signed in and shows the error when the request fails", async () => {
    const { services } = await renderYou({ routes: { "DELETE /me": createErrorResponse(500, "internal_error") } });

    await submitDeletion("DELETE");

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
    expect(await services.tokenStore.readToken()).toBe("test-token");
  });
});
