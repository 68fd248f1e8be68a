import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const DEVICES = [
  { name: "compact", viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { name: "regular", viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ["dark", "light"] as const;
/** A change of size reaches the art through several layout passes, each of which takes a frame. */
const LAYOUT_FRAME_COUNT = 10;

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    const visibleImages = [...document.images].filter((image) => image.checkVisibility());
    visibleImages.forEach((image) => (image.loading = "eager"));
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
  }, LAYOUT_FRAME_COUNT);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // A phone scrolls by touch, so the rule about keyboard access to scrolling regions does not apply.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules("scrollable-region-focusable")
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`));
}

/** Saves the page as `screenshots/NAME.DEVICE-SCHEME.png` in both sizes and themes, and checks each theme with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  // A component that is still mounting would miss the change of color scheme.
  await waitForLayout(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const device of DEVICES) {
      await page.setViewportSize(device.viewport);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: device.insets });
      await waitForLayout(page);
      await page.screenshot({ path: `screenshots/${name}.${device.name}-${colorScheme}.png` });
    }
    expect.soft(await findSeriousViolations(page), `accessibility of ${name}, ${colorScheme}`).toEqual([]);
  }
}
