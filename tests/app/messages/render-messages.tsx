import { fireEvent, screen } from "@testing-library/react-native";

import { MessagesProvider } from "@/app/messages/messages-provider";
import { MessagesScreen } from "@/app/messages/messages-screen";
import type { Message } from "@/shared/api/messages";
import { advanceTime } from "@/tests/app/support/device-state";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";

import { createFakeMessageServer, type FakeMessageServer, MEDIA_KEY } from "./fake-message-server";

/** Long enough for a chain of requests and renders, and shorter than every retry delay. */
export const SETTLE_MS = 100;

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
      "POST /media": { mediaKey: MEDIA_KEY },
      ...routes,
    },
  });
  const rendered = await rendering;
  await advanceTime(SETTLE_MS);
  return { ...rendered, server };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(SETTLE_MS);
}

export async function typeText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await advanceTime(0);
}

export async function sendText(text: string): Promise<void> {
  await typeText(text);
  await pressButton("Send");
}
