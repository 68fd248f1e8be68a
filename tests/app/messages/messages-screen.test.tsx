import AsyncStorage from "@react-native-async-storage/async-storage";
import { StackActions } from "@react-navigation/native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { writeOutboxEntries } from "@/app/messages/outbox/outbox-storage";
import { useUnreadCount } from "@/app/messages/use-unread-count";
import { AppText } from "@/components/app-text";
import type { MediaFiles } from "@/lib/services/media-files";
import type { Message } from "@/shared/api/messages";
import { buildAccount, buildSubscriberAccount } from "@/tests/app/support/build-account";
import { advanceTime, flushUpdates, reopenApp, setAppState } from "@/tests/app/support/device-state";
import { createErrorResponse, createPendingResponse, MEDIA_KEY } from "@/tests/app/support/fake-api";
import { createFakeMediaAudio } from "@/tests/app/support/fake-media-audio";
import { createFakeMediaFiles } from "@/tests/app/support/fake-services";
import { renderScreen } from "@/tests/app/support/render-screen";
import { pressButton, pressGuardedButton } from "@/tests/app/support/user-actions";

import { buildFailedEntry, buildMessage, createFakeMessageServer, encodeEvent } from "./fake-message-server";
import { type RenderedMessages, renderMessages, sendText, typeText } from "./render-messages";

const QUESTION = buildMessage(1, { sender: "tutor", text: "Tu as cuisiné ?", translation: "Did you cook?" });
const UNANSWERED_MESSAGE = buildMessage(1, { isAwaitingReply: true });
const REPLY_ROUTE = `POST /messages/${UNANSWERED_MESSAGE.id}/reply`;
const PARTIAL_TEXT_EVENT = encodeEvent({ type: "text", fr: "Un bel", en: "" });
const ERROR_EVENT = encodeEvent({ type: "error", code: "ai_unavailable" });
const DONE_EVENT = encodeEvent({
  type: "done",
  message: { ...UNANSWERED_MESSAGE, isAwaitingReply: false },
  reply: buildMessage(2, { sender: "tutor", text: "Un bel été", translation: "A lovely summer" }),
});
const LAPSED_ACCOUNT = buildSubscriberAccount({ entitlement: { active: false } });
const OVERSIZED_FILE = { size: 5 * 1024 * 1024 + 1 } as Blob;

function createStreamResponse(chunks: Uint8Array[], { staysOpen = false } = {}): Response {
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(chunk));
      if (!staysOpen) {
        controller.close();
      }
    },
  });
  return new Response(body);
}

function listSentTexts({ server }: RenderedMessages): (string | null)[] {
  return server.messages.filter(({ sender }) => sender === "user").map(({ text }) => text);
}

function buildMessagesAt(timestamps: string[]): Message[] {
  return timestamps.map((createdAt, index) => buildMessage(index + 1, { createdAt }));
}

/** The labels are sorted, because FlashList does not mount its rows in order. */
function listSeparatorLabels(): string[] {
  return screen
    .getAllByText(/, \d+:\d\d/)
    .map((label) => label.children.join("").replace(/\s/g, " "))
    .sort();
}

function renderWithMediaFiles(overrides: Partial<MediaFiles>): Promise<RenderedMessages> {
  return renderMessages({ services: { mediaFiles: { ...createFakeMediaFiles(), ...overrides } } });
}

async function attachPhoto(source: "Camera" | "Library" = "Library"): Promise<void> {
  await pressButton("Add a photo");
  await pressButton(source);
}

async function recordVoice(durationMs: number): Promise<void> {
  await pressGuardedButton("Record your voice");
  await advanceTime(durationMs);
}

describe("the thread", () => {
  it("sends a starter from the empty state", async () => {
    await renderMessages();

    await pressButton("Ask me about my day");

    expect(await screen.findByText("Réponse à Ask me about my day")).toBeOnTheScreen();
  });

  it("labels days in the device's time zone", async () => {
    const timestamps = ["2026-12-31T12:00:00Z", "2027-01-10T12:00:00Z", "2027-01-12T22:59:00Z", "2027-01-12T23:01:00Z"];

    await renderMessages({ messages: buildMessagesAt(timestamps) });

    expect(listSeparatorLabels()).toEqual([
      "Dec 31, 2026, 1:00 PM",
      "Sunday, 1:00 PM",
      "Today, 12:01 AM",
      "Yesterday, 11:59 PM",
    ]);
  });

  it("shows the time again after an hour without messages", async () => {
    const timestamps = ["2027-01-12T08:00:00Z", "2027-01-12T08:59:00Z", "2027-01-12T09:59:00Z"];

    await renderMessages({ messages: buildMessagesAt(timestamps) });

    expect(listSeparatorLabels()).toEqual(["Yesterday, 10:59 AM", "Yesterday, 9:00 AM"]);
  });

  it("shows no earlier day under today's messages for an old failed message", async () => {
    await writeOutboxEntries([buildFailedEntry("Salut")]);

    await renderMessages({ messages: buildMessagesAt(["2027-01-13T08:00:00Z"]) });

    expect(screen.getByText("Salut")).toBeOnTheScreen();
    expect(listSeparatorLabels()).toEqual(["Today, 9:00 AM"]);
  });

  it("loads the earlier page at the top", async () => {
    await renderMessages({
      routes: {
        "GET /messages": ({ query }) =>
          query.get("cursor") === "2"
            ? { messages: [buildMessage(1)], nextCursor: null }
            : { messages: [buildMessage(2)], nextCursor: "2" },
      },
    });

    expect(await screen.findByText("Message 1")).toBeOnTheScreen();
  });

  it("shows a fix under the learner's message", async () => {
    await renderMessages({ messages: [buildMessage(1, { fix: { said: "je suis faim", better: "j’ai faim" } })] });

    expect(screen.getByLabelText(/Better: j’ai faim/)).toBeOnTheScreen();
  });

  it("reads a reply aloud when it is tapped", async () => {
    const { api } = await renderMessages({ messages: [QUESTION] });

    await pressButton(/Did you cook/);

    expect(api.getRequests("POST /speech")).toMatchObject([{ body: { text: "Tu as cuisiné ?", speaker: "tutor" } }]);
  });

  it("reports a tutor's message", async () => {
    const { api } = await renderMessages({ messages: [QUESTION], routes: { "POST /reports": {} } });
    await pressButton("Report message");
    fireEvent.press(screen.getByRole("radio", { name: "Offensive or hurtful" }));

    await pressButton("Send report");

    expect(api.getRequests("POST /reports")).toMatchObject([
      { body: { target: { messageId: QUESTION.id }, reason: "offensive" } },
    ]);
    expect(screen.getByText("Report sent. Thank you.")).toBeOnTheScreen();
  });
});

describe("a reply", () => {
  function renderWithReplies(...responses: Response[]): Promise<RenderedMessages> {
    return renderMessages({ messages: [UNANSWERED_MESSAGE], routes: { [REPLY_ROUTE]: () => responses.shift() ?? {} } });
  }

  it("shows the typing indicator until it has text", async () => {
    await renderWithReplies(createStreamResponse([], { staysOpen: true }));

    expect(screen.getByLabelText("Camille is typing")).toBeOnTheScreen();
  });

  it("shows its text while it streams", async () => {
    await renderWithReplies(createStreamResponse([PARTIAL_TEXT_EVENT], { staysOpen: true }));

    expect(await screen.findByText("Un bel")).toBeOnTheScreen();
  });

  it("is announced to a screen reader once its French is complete", async () => {
    const event = encodeEvent({ type: "text", fr: "Un bel été", en: "A" });

    await renderWithReplies(createStreamResponse([event], { staysOpen: true }));
    await screen.findByText("Un bel été");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Un bel été");
  });

  it("replaces the text of a failed attempt with a notice", async () => {
    await renderWithReplies(
      createStreamResponse([PARTIAL_TEXT_EVENT, ERROR_EVENT]),
      createStreamResponse([], { staysOpen: true }),
    );

    expect(await screen.findByText("This is taking a while. Trying again…")).toBeOnTheScreen();
    expect(screen.queryByText("Un bel")).toBeNull();
  });

  it("is intact when a chunk ends inside é", async () => {
    const splitIndex = DONE_EVENT.indexOf(0xc3) + 1;

    await renderWithReplies(createStreamResponse([DONE_EVENT.slice(0, splitIndex), DONE_EVENT.slice(splitIndex)]));

    expect(await screen.findByText("Un bel été")).toBeOnTheScreen();
  });

  it.each([
    { name: "breaks", chunk: PARTIAL_TEXT_EVENT },
    { name: "reports an error", chunk: ERROR_EVENT },
  ])("appears whole and once after its stream $name", async ({ chunk }) => {
    await renderWithReplies(createStreamResponse([chunk]), createStreamResponse([DONE_EVENT]));

    await screen.findByText("Un bel été");

    expect(screen.getAllByText(/Un bel/)).toHaveLength(1);
  });
});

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

describe("a photo", () => {
  it("is uploaded and sent with its caption", async () => {
    const { api } = await renderMessages();
    await attachPhoto();

    await sendText("Mon chat");

    expect(api.getRequests("POST /messages")).toMatchObject([{ body: { text: "Mon chat", mediaKey: MEDIA_KEY } }]);
  });

  it("shows the retry icon when its upload fails", async () => {
    await renderMessages({ routes: { "POST /media": () => Promise.reject(new TypeError("Connection reset")) } });
    await attachPhoto();

    await pressButton("Send");

    expect(screen.getByRole("button", { name: "Retry sending" })).toBeOnTheScreen();
  });

  it("is not uploaded again when only its message failed", async () => {
    const { api } = await renderMessages({ routes: { "POST /messages": createErrorResponse(500, "internal_error") } });
    await attachPhoto();
    await pressButton("Send");

    await pressButton("Retry sending");

    expect(api.getRequests("POST /media")).toHaveLength(1);
  });

  it("is deleted with its failed message", async () => {
    const { services } = await renderMessages({
      routes: { "POST /media": createErrorResponse(413, "file_too_large") },
    });
    await attachPhoto();
    await pressButton("Send");

    await pressButton("Delete");

    expect(screen.queryByRole("button", { name: "Open photo" })).toBeNull();
    expect(services.mediaFiles.deleteFile).toHaveBeenCalledWith("file:///documents/photo.jpeg");
  });

  it("is uploaded again when the server has deleted its upload", async () => {
    const { api, server } = await renderMessages();
    const refusals = [createErrorResponse(404, "not_found")];
    api.routes["POST /messages"] = (request) => refusals.shift() ?? server.storeMessage(request, api.routes);
    await attachPhoto();

    await pressButton("Send");

    expect(api.getRequests("POST /media")).toHaveLength(2);
    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  it("leaves full screen while an incoming call is shown", async () => {
    const attachment = { kind: "photo" as const, widthPx: 400, heightPx: 300 };
    const { navigation } = await renderMessages({
      messages: [buildMessage(1, { mediaKind: "photo", mediaKey: MEDIA_KEY, attachment })],
    });
    await pressButton("Open photo");

    await act(async () => navigation.dispatch(StackActions.push("IncomingCall")));

    expect(screen.queryByLabelText("Your photo, full screen", { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    { mimeType: "image/jpeg", expectedFormat: "jpeg" },
    { mimeType: "image/heic", expectedFormat: "jpeg" },
    { mimeType: "image/png", expectedFormat: "webp" },
    { mimeType: "image/avif", expectedFormat: "webp" },
    { mimeType: undefined, expectedFormat: "webp" },
  ])("of type $mimeType is downscaled to $expectedFormat", async ({ mimeType, expectedFormat }) => {
    const { services } = await renderWithMediaFiles({
      pickPhoto: async () => ({ status: "picked", photo: { uri: "file:///cache/picked", mimeType } }),
    });

    await attachPhoto();

    expect(services.mediaFiles.downscalePhoto).toHaveBeenCalledWith("file:///cache/picked", expectedFormat);
  });

  it("is refused when it is over 5 MB after downscaling", async () => {
    await renderWithMediaFiles({ openFile: async () => OVERSIZED_FILE });

    await attachPhoto();

    expect(screen.getByText("File too large.")).toBeOnTheScreen();
  });

  it.each([
    { file: OVERSIZED_FILE, expected: "File too large." },
    { file: new Blob([]), expected: "That file is empty." },
    { file: new Blob(["text"]), expected: "That file isn’t a photo we can open." },
  ])("that cannot be decoded is refused with: $expected", async ({ file, expected }) => {
    await renderWithMediaFiles({
      downscalePhoto: () => Promise.reject(new Error("Decoding failed")),
      openFile: async () => file,
    });

    await attachPhoto();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("offers the settings when the camera is refused", async () => {
    const { services } = await renderWithMediaFiles({ pickPhoto: async () => ({ status: "denied" }) });
    await attachPhoto("Camera");

    await pressButton("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("is attached after Android killed the app during the pick", async () => {
    await renderWithMediaFiles({
      recoverPickedPhoto: async () => ({ status: "picked", photo: { uri: "file:///cache/picked.jpg" } }),
    });

    expect(await screen.findByText("Photo ready")).toBeOnTheScreen();
  });
});

describe("a voice note", () => {
  it("is uploaded and sent with its waveform", async () => {
    const { api } = await renderMessages();
    await recordVoice(1_000);

    await pressButton("Send recording");

    expect(api.getRequests("POST /messages")).toMatchObject([
      { body: { mediaKey: MEDIA_KEY, waveform: Array(32).fill(0) } },
    ]);
  });

  it("is deleted when the recording is cancelled", async () => {
    const { services } = await renderMessages();
    await recordVoice(1_000);

    await pressButton("Cancel recording");

    expect(services.mediaFiles.deleteFile).toHaveBeenCalledWith("file:///cache/recording.m4a");
  });

  it("stops at 60 s and is kept", async () => {
    await renderMessages({ routes: { "POST /media": createPendingResponse } });
    await recordVoice(1_000);
    jest.setSystemTime(Date.now() + 58_000);
    await advanceTime(3_000);

    await pressButton("Send recording");

    expect(screen.getByRole("button", { name: "Play voice note" })).toBeOnTheScreen();
    expect(screen.getByText("1:00")).toBeOnTheScreen();
  });

  it("stops and is kept when the app enters the background", async () => {
    const { services } = await renderMessages();
    await recordVoice(1_000);

    await setAppState("background");

    expect(services.mediaAudio.isRecording).toBe(false);
    expect(screen.getByRole("button", { name: "Send recording" })).toBeEnabled();
  });

  it("is not started by a double tap on a text's Send button", async () => {
    const { services } = await renderMessages();
    await typeText("Salut");
    await pressButton("Send");

    await pressButton("Record your voice");

    expect(services.mediaAudio.isRecording).toBe(false);
  });

  it("is not followed by a new recording after a double tap on Send", async () => {
    const startRecording = jest.fn(async () => ({ stopRecording: () => new Promise<never>(() => {}) }));
    await renderMessages({ services: { mediaAudio: { ...createFakeMediaAudio(), startRecording } } });
    await recordVoice(1_000);
    await pressButton("Send recording");

    await pressButton("Record your voice");

    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  it("plays from the server with the learner's token", async () => {
    const attachment = { kind: "voice" as const, durationMs: 4_000, waveform: [] };
    const { services } = await renderMessages({
      messages: [buildMessage(1, { mediaKind: "voice", mediaKey: MEDIA_KEY, attachment })],
    });

    await pressButton("Play voice note");

    const source = { uri: `http://api.test/media/${MEDIA_KEY}`, headers: { Authorization: "Bearer test-token" } };
    expect(services.mediaAudio.players).toMatchObject([{ state: "playing", source }]);
  });
});

describe("without microphone access", () => {
  async function attemptRecording(): Promise<RenderedMessages> {
    const app = await renderMessages({ services: { mediaAudio: createFakeMediaAudio({ permission: "denied" }) } });
    await pressGuardedButton("Record your voice");
    return app;
  }

  it("offers the settings", async () => {
    const { services } = await attemptRecording();

    await pressButton("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("still sends a text", async () => {
    const app = await attemptRecording();

    await sendText("Salut");

    expect(listSentTexts(app)).toEqual(["Salut"]);
  });
});

describe("useUnreadCount", () => {
  function UnreadCount(): ReactElement {
    return <AppText>{useUnreadCount()} unread</AppText>;
  }

  async function renderUnreadCount(messages: Message[]): Promise<void> {
    await renderScreen("Tabs", UnreadCount, { routes: { "GET /messages": createFakeMessageServer(messages).getPage } });
    await flushUpdates();
  }

  it("counts the tutor's messages after the learner's last one", async () => {
    await renderUnreadCount([QUESTION, buildMessage(2), buildMessage(3, { sender: "tutor" })]);

    expect(screen.getByText("1 unread")).toBeOnTheScreen();
  });

  it("does not count messages that the screen has shown", async () => {
    await renderMessages({ messages: [QUESTION] });
    screen.unmount();

    await renderUnreadCount([QUESTION, buildMessage(2, { sender: "tutor" })]);

    expect(screen.getByText("1 unread")).toBeOnTheScreen();
  });
});
