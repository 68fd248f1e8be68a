import type { Page } from "@playwright/test";

export async function openMessagesTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Messages" }).click();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

export async function attachPhoto(page: Page, buffer: Buffer, format: "jpeg" | "png" = "jpeg"): Promise<void> {
  await page.getByRole("button", { name: "Add a photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Library" }).click();
  await (await fileChooser).setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
}
