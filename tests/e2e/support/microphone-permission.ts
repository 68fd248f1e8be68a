import type { Page } from "@playwright/test";

/** Sets the state of the microphone permission. Headless Chromium refuses a request in the `prompt` state. */
export async function setMicrophonePermission(page: Page, setting: "prompt" | "denied"): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const { browserContextId } = (await devTools.send("Target.getTargetInfo")).targetInfo;
  await devTools.send("Browser.setPermission", { permission: { name: "microphone" }, setting, browserContextId });
}
