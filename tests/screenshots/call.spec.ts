import type { Page } from "@playwright/test";

import type { ScriptedTurn } from "@/dev/app/fake-call-script";
import { createFakeCallSession, type FakeCallSession } from "@/dev/app/fake-call-session";
import type { ErrorResponse } from "@/shared/api/errors";
import { holdToPractice, waitForLearnerTurn } from "@/tests/e2e/support/call-actions";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { pressButton } from "@/tests/e2e/support/user-actions";
import { createLearner, createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";

test.use({ microphoneInput: "speech" });

const LONG_LINE = {
  fr: "Si j’avais su que ta sœur habitait si près de la rivière, je vous aurais conseillé une petite guinguette absolument charmante.",
  en: "If I had known that your sister lived so close to the river, I would have recommended an absolutely charming little open-air café.",
};
const LONG_SCRIPT: ScriptedTurn[] = [
  { learnerLine: LONG_LINE, sentences: [LONG_LINE, LONG_LINE, LONG_LINE], hint: LONG_LINE },
  {
    learnerLine: LONG_LINE,
    sentences: [{ ...LONG_LINE, board: { phrase: LONG_LINE.fr, gloss: LONG_LINE.en, note: LONG_LINE.en } }],
    hint: LONG_LINE,
  },
];

/** Starts a call whose socket leads to the fake session, so that each state lasts until it is captured. */
async function startScriptedCall(
  page: Page,
  openApp: () => Promise<void>,
  script?: ScriptedTurn[],
): Promise<FakeCallSession> {
  const session = createFakeCallSession(script);
  await page.routeWebSocket(/\/socket$/, (socket) => {
    const connection = session.openCallConnection("", {
      onOpen() {},
      onEvent: (event) => socket.send(JSON.stringify(event)),
      onAudio: (wav) => socket.send(Buffer.from(wav)),
      onClose: () => void socket.close(),
    });
    socket.onMessage((frame) => typeof frame === "string" && connection.sendEvent(JSON.parse(frame)));
  });
  await openApp();
  await pressButton(page, "Call now");
  return session;
}

/** A hint that has been seen does not open by itself during a capture. */
async function dismissHint(page: Page): Promise<void> {
  await pressButton(page, "Say it like this");
  await pressButton(page, "Say it like this");
}

test("ringing", async ({ page, server, openApp }) => {
  await startScriptedCall(page, async () => openApp(await createLearner(server)), []);
  await expect(page.getByText("Calling Camille…")).toBeVisible();
  await captureScreen(page, "call-ringing");
});

test("turns, hint, practice and whiteboard", async ({ page, server, openApp }) => {
  test.slow();
  const session = await startScriptedCall(page, async () => openApp(await createSubscriber(server)));
  session.elapsedMs = 252_000;
  await pressButton(page, "Done");
  await expect(page.getByText("What did you do?")).toBeVisible();
  await dismissHint(page);
  await captureScreen(page, "call-listening");

  await pressButton(page, "Say it like this");
  await captureScreen(page, "call-hint");

  server.transcriber.queueTranscripts("On s’est promis au bord de la rivière.");
  await holdToPractice(page);
  await expect(page.getByRole("button", { name: "Replay" })).toBeVisible();
  await captureScreen(page, "call-score");

  await pressButton(page, "Continue");
  session.lastSentenceDurationSec = 90;
  session.elapsedMs = 1_080_000;
  await pressButton(page, "Done");
  await pressButton(page, "Hide whiteboard");
  await expect(page.getByText("did you sleep well?")).toBeVisible();
  await captureScreen(page, "call-speaking");

  session.sendEvent({ type: "warning" });
  await pressButton(page, "Show whiteboard");
  await captureScreen(page, "call-whiteboard");
});

test("practice held", async ({ page, server, openApp }) => {
  await startScriptedCall(page, async () => openApp(await createLearner(server, { tutorPersonaId: "awa" })));
  await pressButton(page, "Say it like this");
  await page.getByRole("button", { name: "Hold to practice" }).hover();
  await page.mouse.down();
  await expect(page.getByText("Release to finish")).toBeVisible();
  await captureScreen(page, "call-practice-held");
});

test("controls and faults", async ({ page, server, openApp }) => {
  test.slow();
  const session = await startScriptedCall(page, async () =>
    openApp(await createLearner(server, { tutorPersonaId: "bernard" })),
  );
  await waitForLearnerTurn(page);
  await dismissHint(page);
  await pressButton(page, "Got it");
  await pressButton(page, "End");
  await captureScreen(page, "call-end-confirmation");
  await pressButton(page, "Keep talking");

  await pressButton(page, "Type");
  await page.getByLabel("Your reply").fill("Oui, je suis allée au marché");
  await captureScreen(page, "call-typing");
  await pressButton(page, "Back to speaking");

  await page.getByRole("switch", { name: "Mute" }).click();
  session.sendEvent({ type: "error", code: "turn_failed" });
  await captureScreen(page, "call-muted-turn-failed");

  await pressButton(page, "Pause");
  await page.getByRole("switch", { name: "Slower" }).click();
  await captureScreen(page, "call-paused");
  await pressButton(page, "Resume");

  await expect(page.getByText("You’re muted")).toBeVisible();
  await pressButton(page, "Say it like this");
  session.sendEvent({ type: "turn_state", state: "thinking" });
  await captureScreen(page, "call-thinking-not-heard");

  await pressButton(page, "Say it like this");
  session.sendEvent({ type: "turn_state", state: "listening" });
  session.sendEvent({ type: "voice_activity", isSpeaking: true });
  await captureScreen(page, "call-muted-after-speech");

  session.isUnreachable = true;
  session.closeSocket();
  await captureScreen(page, "call-reconnecting");
});

test("very long text", async ({ page, server, openApp }) => {
  await startScriptedCall(
    page,
    async () => openApp(await createLearner(server, { tutorPersonaId: "karim" })),
    LONG_SCRIPT,
  );
  await waitForLearnerTurn(page);
  await dismissHint(page);
  await captureScreen(page, "call-long-captions");
  await pressButton(page, "Say it like this");
  await captureScreen(page, "call-long-hint");
  await pressButton(page, "Done");
  await expect(page.getByRole("region", { name: "Whiteboard" })).toBeVisible();
  await captureScreen(page, "call-long-whiteboard");
});

test("the tutor cannot pick up", async ({ page, server, openApp }) => {
  server.aiControls.failingStage = "chat";
  await openApp(await createLearner(server));
  await pressButton(page, "Call now");
  await expect(page.getByText("Not connected")).toBeVisible();
  await captureScreen(page, "call-unavailable");
});

test("offline", async ({ page, server, openApp }) => {
  await page.route("**/calls", (route) => (route.request().method() === "POST" ? route.abort() : route.fallback()));
  await openApp(await createLearner(server));
  await pressButton(page, "Call now");
  await expect(page.getByText("Not connected")).toBeVisible();
  await captureScreen(page, "call-offline");
});

const ERROR_BY_SCREENSHOT: Record<string, ErrorResponse["error"]> = {
  "call-busy": { code: "server_busy", message: "" },
  "call-limit-reached": {
    code: "limit_reached",
    message: "",
    limit: { name: "freeCallMinutesPerDay", retryAfterSec: 7_200 },
  },
};

for (const [name, error] of Object.entries(ERROR_BY_SCREENSHOT)) {
  test(`refused with ${error.code}`, async ({ page, server, openApp }) => {
    await page.route("**/calls", (route) =>
      route.request().method() === "POST" ? route.fulfill({ status: 429, json: { error } }) : route.fallback(),
    );
    await openApp(await createLearner(server));
    await pressButton(page, "Call now");
    await expect(page.getByText("Not connected")).toBeVisible();
    await captureScreen(page, name);
  });
}
