import { screen } from "@testing-library/react-native";

import { SummaryScreen } from "@/app/summary/summary-screen";
import type { CallDetails } from "@/shared/api/calls";
import { buildAccount, buildSubscriberAccount } from "@/tests/app/support/build-account";
import { buildCallDetails, CALL_ID } from "@/tests/app/support/build-call";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressGuardedButton } from "@/tests/app/support/user-actions";

const CALL_ROUTE = `GET /calls/${CALL_ID}`;

async function renderSummary(details: CallDetails, account = buildSubscriberAccount()): Promise<RenderedScreen> {
  const params = { callId: CALL_ID, isAfterCall: true };
  const rendered = await renderScreen("Summary", SummaryScreen, { account, params, routes: { [CALL_ROUTE]: details } });
  await screen.findByText("Highlights");
  return rendered;
}

function renderEarlierSummary(details: CallDetails): Promise<RenderedScreen> {
  return renderScreen("Summary", SummaryScreen, { params: { callId: CALL_ID }, routes: { [CALL_ROUTE]: details } });
}

describe("Summary after a call", () => {
  it("shows the duration and the points", async () => {
    await renderSummary(buildCallDetails());

    expect(screen.getByLabelText("Duration: 12:40")).toBeOnTheScreen();
    expect(screen.getByLabelText("Points: +12")).toBeOnTheScreen();
  });

  it("shows each fix as the original and the correction", async () => {
    await renderSummary(buildCallDetails());

    expect(screen.getByLabelText("You said: J’ai allé Better: Je suis allée")).toBeOnTheScreen();
  });

  it("adds the highlights when the server has written them", async () => {
    const { api } = await renderSummary(buildCallDetails({ summary: { highlights: [], isPending: true } }));

    api.routes[CALL_ROUTE] = buildCallDetails();

    expect(await screen.findByText("Used the past tense")).toBeOnTheScreen();
  });

  it("notes a call that was cut short", async () => {
    await renderSummary(buildCallDetails({ call: { state: "cut_short" } }));

    expect(screen.getByText("This call was cut short")).toBeOnTheScreen();
  });

  it("announces a new level", async () => {
    await renderSummary(buildCallDetails({ summary: { levelChange: { from: "A2", to: "B1" } } }));

    expect(screen.getByText("You’ve moved up to B1")).toBeOnTheScreen();
  });

  it("names the milestone that the call reached", async () => {
    await renderSummary(buildCallDetails({ summary: { goalPoints: 82, pointsEarned: 12 } }));

    expect(screen.getByText("Milestone reached: Milestone 2")).toBeOnTheScreen();
  });

  it("names the phrases that the learner recalled", async () => {
    await renderSummary(buildCallDetails({ summary: { recalledPhrases: ["Elle a trente ans."] } }));

    expect(screen.getByText("Elle a trente ans.")).toBeOnTheScreen();
  });

  it.each([
    ["Mary Jane", "Bravo, Mary Jane !"],
    ["Maximiliana Wolfeschlegelstein-Hausenber", "Bravo, Maximiliana !"],
    ["Wolfeschlegelsteinhausen", "Bravo !"],
  ])("addresses %s as %s", async (displayName, expectedHeading) => {
    await renderSummary(buildCallDetails(), buildSubscriberAccount({ user: { displayName } }));

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  it("continues to Home for a subscriber", async () => {
    const { navigation } = await renderSummary(buildCallDetails());

    await pressGuardedButton("Continue");

    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Tabs", params: { screen: "Home" } });
  });

  it("continues to the paywall after the free call", async () => {
    const { navigation } = await renderSummary(buildCallDetails({ call: { isFreeCall: true } }), buildAccount());

    await pressGuardedButton("Continue");

    expect(navigation.getCurrentRoute()?.name).toBe("Paywall");
  });
});

describe("Summary of an earlier call", () => {
  it("offers the transcript of a call without audio", async () => {
    await renderEarlierSummary(buildCallDetails({ call: { recordingKey: null } }));

    expect(await screen.findByRole("button", { name: "Read the transcript" })).toBeOnTheScreen();
  });

  it("offers the recording when the server has joined it", async () => {
    const { api } = await renderEarlierSummary(buildCallDetails({ call: { recordingKey: null } }));
    await screen.findByText("Highlights");

    api.routes[CALL_ROUTE] = buildCallDetails();

    expect(await screen.findByRole("button", { name: "Listen to this call" })).toBeOnTheScreen();
  });
});
