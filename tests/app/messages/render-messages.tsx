import { fireEvent, screen } from "@testing-library/react-native";

import { MessagesProvider } from "@/app/messages/messages-provider";
import { MessagesScreen } from "@/app/messages/messages-screen";
import type { Message } from "@/shared/api/messages";
import { advanceTime, flushUpdates } from "@/tests/app/support/device-state";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

import { createFakeMessageServer, type FakeMessageServer } from "./fake-message-server";

export type RenderedMessages = RenderedScreen & { server: FakeMessageServer };

export async function renderMessages({
  messages,
  routes,
  ...options
}: AppOptions & { messages?: Message[] } = {}): Promise<RenderedMessages> {
  const server = createFakeMessageServer(messages);
  const rendering: Promise<RenderedScreen> = renderScreen("Tabs", MessagesScreen, {
    ...options,
    wrapper: MessagesProvider,
    routes: {
      "GET /messages": server.getPage,
      "POST /messages": async (request) => server.storeMessage(request, (await rendering).api.routes),
      ...routes,
    },
  });
  const rendered = await rendering;
  await flushUpdates();
  return { ...rendered, server };
}

export async function typeText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await advanceTime(0);
}

export async function sendText(text: string): Promise<void> {
  await typeText(text);
  await pressButton("Send");
}

export function listSentTexts({ server }: RenderedMessages): (string | null)[] {
  return server.messages.filter(({ sender }) => sender === "user").map(({ text }) => text);
}

export async function attachPhoto(source: "Camera" | "Library" = "Library"): Promise<void> {
  await pressButton("Add a photo");
  await pressButton(source);
}
