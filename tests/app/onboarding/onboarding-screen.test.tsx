import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { ONBOARDING_DRAFT, QUESTION_IDS } from "@/app/onboarding/onboarding-draft";
import { OnboardingScreen } from "@/app/onboarding/onboarding-screen";
import { IS_REVEAL_PENDING } from "@/app/tutor/reveal-state";
import type { OnboardingProfile, QuestionId } from "@/shared/api/onboarding";
import { buildAccount, buildNewGuestAccount } from "@/tests/app/support/build-account";
import { advanceTime, flushUpdates } from "@/tests/app/support/device-state";
import { createErrorResponse, type FakeRoutes, MEDIA_KEY } from "@/tests/app/support/fake-api";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton, pressControl, pressGuardedButton } from "@/tests/app/support/user-actions";

const PROFILE: OnboardingProfile = {
  displayName: "Maya",
  reason: "Move to Canada",
  level: "A2",
  interests: ["Films"],
  pace: "normal",
  grammaticalGender: "feminine",
};
const FAILING_AI_ROUTES = {
  "POST /onboarding/answers": createErrorResponse(503, "ai_unavailable"),
  "POST /speech": createErrorResponse(503, "ai_unavailable"),
};

async function renderOnboarding(routes: FakeRoutes = {}): Promise<RenderedScreen> {
  const rendered = await renderScreen("Onboarding", OnboardingScreen, {
    account: buildNewGuestAccount(),
    routes: { "POST /onboarding": buildAccount(), ...routes },
  });
  await flushUpdates();
  return rendered;
}

/** The earlier questions have the answers in `PROFILE`. With null, all six do. */
async function renderQuestion(questionId: QuestionId | null, routes?: FakeRoutes): Promise<RenderedScreen> {
  const answeredIds = QUESTION_IDS.slice(0, questionId ? QUESTION_IDS.indexOf(questionId) : undefined);
  const answers = Object.fromEntries(answeredIds.map((id) => [id, PROFILE[id]]));
  await AsyncStorage.setItem(ONBOARDING_DRAFT.key, JSON.stringify({ answers, questionId, acknowledgement: null }));
  return renderOnboarding(routes);
}

async function confirmInterests(): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
  await advanceTime(400);
}

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("radio", { name }));
  await advanceTime(400);
}

async function typeAnswer(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Your answer"), text);
  await pressButton("Send");
}

async function speakAnswer(): Promise<void> {
  await pressGuardedButton("Record your voice");
  await advanceTime(600);
  await pressButton("Send recording");
}

describe("tapped answers", () => {
  it("completes onboarding while every AI service fails", async () => {
    const { api } = await renderOnboarding(FAILING_AI_ROUTES);

    await typeAnswer("  I’m Maya! ");
    await chooseOption("Move to Canada");
    await chooseOption("Simple conversations");
    await pressControl("checkbox", "Films");
    await confirmInterests();
    await chooseOption("Steady");
    await chooseOption("Feminine");
    await pressButton("Meet my tutor");

    expect(api.getRequests("POST /onboarding")).toMatchObject([{ body: PROFILE }]);
    expect(api.getRequests("POST /onboarding/answers")).toEqual([]);
  });

  it("keeps the interests open for the second tap of a double tap", async () => {
    await renderQuestion("interests");

    fireEvent.press(screen.getByRole("button", { name: "A bit of everything" }));
    await advanceTime(200);

    expect(screen.queryByRole("radio", { name: "Lively" })).toBeNull();
  });

  it("answers one question on a double tap", async () => {
    await renderQuestion("pace");

    fireEvent.press(screen.getByRole("radio", { name: "Steady" }));
    await advanceTime(200);
    await chooseOption("Steady");

    expect(screen.getByRole("radio", { name: "Masculine" })).not.toBeChecked();
  });

  it("overrides a pending interpretation with a tap", async () => {
    const lateAnswer = { text: "Quite a lot", value: { level: "B2" }, reply: "Impressive!" };
    await renderQuestion("level", {
      "POST /onboarding/answers": () => new Promise<object>((resolve) => setTimeout(resolve, 600, lateAnswer)),
    });
    await typeAnswer("Quite a lot");

    await chooseOption("Brand new");
    await advanceTime(300);

    expect(screen.getByLabelText("Change answer: Brand new")).toBeOnTheScreen();
  });
});

describe("typed answers", () => {
  it("shows the model's value and acknowledgement", async () => {
    await renderQuestion("level", {
      "POST /onboarding/answers": { text: "A little", value: { level: "A1" }, reply: "It will come back." },
    });

    await typeAnswer("A little");

    expect(screen.getByLabelText("Change answer: A few words")).toBeOnTheScreen();
    expect(screen.getByText("It will come back.")).toBeOnTheScreen();
  });

  it("asks again after an unclear answer", async () => {
    await renderQuestion("pace", { "POST /onboarding/answers": { text: "Blue", value: null, reply: "Slow or fast?" } });

    await typeAnswer("Blue");

    expect(screen.getByText("Slow or fast?")).toBeOnTheScreen();
    expect(screen.getByText(/5 of 6/)).toBeOnTheScreen();
  });

  it("names the limit for a name of 41 characters", async () => {
    await renderOnboarding();

    await typeAnswer("a".repeat(41));

    expect(screen.getByText("Keep your name to 40 characters.")).toBeOnTheScreen();
  });

  it.each([
    ["level", " b1 ", "I get by"],
    ["reason", "Read Camus", "Read Camus"],
    ["interests", "jazz and chess", "Jazz, Chess"],
  ] as const)("accepts the %s %j without the model", async (questionId, text, expectedAnswer) => {
    await renderQuestion(questionId, FAILING_AI_ROUTES);

    await typeAnswer(text);

    expect(screen.getByLabelText(`Change answer: ${expectedAnswer}`)).toBeOnTheScreen();
  });

  it("keeps the text when its interpretation fails", async () => {
    await renderQuestion("level", FAILING_AI_ROUTES);

    await typeAnswer("A little");

    expect(screen.getByText("You can tap an answer instead.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("A little");
  });

  it("adds unsent text to the selected interests at Continue", async () => {
    await renderQuestion("interests", FAILING_AI_ROUTES);
    await pressControl("checkbox", "Films");
    fireEvent.changeText(screen.getByLabelText("Your answer"), "jazz, FILMS");

    await confirmInterests();

    expect(screen.getByLabelText("Change answer: Films, Jazz")).toBeOnTheScreen();
  });
});

describe("spoken answers", () => {
  it("uploads the clip and accepts the model's value", async () => {
    const { api } = await renderOnboarding({
      "POST /onboarding/answers": { text: "I’m Sam.", value: { displayName: "Sam" }, reply: "Hello, Sam!" },
    });

    await speakAnswer();

    expect(api.getRequests("POST /onboarding/answers")).toMatchObject([
      { body: { questionId: "displayName", mediaKey: MEDIA_KEY } },
    ]);
    expect(screen.getByLabelText("Change answer: Sam")).toBeOnTheScreen();
  });

  it("offers typing when a spoken name cannot be interpreted", async () => {
    await renderOnboarding(FAILING_AI_ROUTES);

    await speakAnswer();

    expect(screen.getByText("You can type your name instead.")).toBeOnTheScreen();
  });
});

describe("the host's voice", () => {
  it("speaks the acknowledgement and the next question", async () => {
    const { api } = await renderOnboarding();

    await typeAnswer("Maya");

    expect(api.getRequests("POST /speech").at(-1)?.body).toEqual({
      speaker: "host",
      text: "Lovely to meet you, Maya! Why do you want to speak French?",
    });
  });

  it("stops when muted and stays silent", async () => {
    const { services } = await renderOnboarding();

    await pressButton("Mute Inès");
    await typeAnswer("Maya");

    expect(services.mediaAudio.players).toMatchObject([{ state: "released" }]);
  });
});

describe("going back", () => {
  it("changes one answer without repeating the later questions", async () => {
    const { api } = await renderQuestion(null);

    await pressButton("Change answer: Simple conversations");
    await chooseOption("I get by");
    await pressButton("Meet my tutor");

    expect(api.getRequests("POST /onboarding")).toMatchObject([{ body: { ...PROFILE, level: "B1" } }]);
  });

  it("keeps the unsent text of the question that was left", async () => {
    await renderQuestion("level");
    fireEvent.changeText(screen.getByLabelText("Your answer"), "Two years at");

    await pressButton("Back");
    await chooseOption("Move to Canada");

    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Two years at");
  });

  it("puts the earlier name in the field", async () => {
    await renderQuestion("reason");

    await pressButton("Back");

    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Maya");
  });

  it("puts an earlier reason in the learner's own words in the field", async () => {
    await renderQuestion("reason", FAILING_AI_ROUTES);
    await typeAnswer("Read Camus");

    await pressButton("Back");

    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Read Camus");
  });

  if (Platform.OS === "android") {
    it("opens the previous question at the system's back button", async () => {
      await renderQuestion("level");

      await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
      await flushUpdates();

      expect(screen.getByRole("radio", { name: "Move to Canada" })).toBeChecked();
    });
  }

  it("leads from the first question to Welcome", async () => {
    const { navigation } = await renderOnboarding();

    await pressButton("Back");

    expect(navigation.getCurrentRoute()?.name).toBe("Welcome");
  });
});

describe("completion", () => {
  it("marks the reveal as pending even if the response is lost", async () => {
    await renderQuestion(null, { "POST /onboarding": () => Promise.reject(new TypeError("Network request failed")) });

    await pressButton("Meet my tutor");

    expect(await AsyncStorage.getItem(IS_REVEAL_PENDING.key)).toBe("true");
  });

  it("reports a failed save and allows a retry", async () => {
    await renderQuestion(null, { "POST /onboarding": createErrorResponse(503, "server_busy") });

    await pressButton("Meet my tutor");

    expect(screen.getByText(/very busy right now/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Meet my tutor" })).toBeEnabled();
  });
});
