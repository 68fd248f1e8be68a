import type { Page } from "@playwright/test";

import { pressButton } from "./user-actions";

export async function openMessagesTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Messages" }).click();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await pressButton(page, "Send");
}

export async function attachPhoto(page: Page, buffer: Buffer, format: "jpeg" | "png" = "jpeg"): Promise<void> {
  await pressButton(page, "Add a photo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Library");
  await (await fileChooser).setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
}
