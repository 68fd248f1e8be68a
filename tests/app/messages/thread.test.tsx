import { fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { writeOutboxEntries } from "@/app/messages/outbox/outbox-storage";
import { useUnreadCount } from "@/app/messages/use-unread-count";
import { AppText } from "@/components/app-text";
import type { Message } from "@/shared/api/messages";
import { flushUpdates } from "@/tests/app/support/device-state";
import { renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

import { buildFailedEntry, buildMessage, createFakeMessageServer, encodeEvent } from "./fake-message-server";
import { type RenderedMessages, renderMessages } from "./render-messages";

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
