import type { ReactElement, ReactNode } from "react";

import { FakeAiNotice } from "./fake-ai-notice";

// The transform makes the body the containing block of modals, so that they stay inside the frame.
// A desktop browser reports no safe area, so the element that measures it gets one that clears the frame's corners.
const FRAME_CSS = `
  input, textarea, [tabindex="-1"] { outline: none; }
  textarea { field-sizing: content; }
  body { user-select: none; }
  * { scrollbar-width: none; }
  @media (min-width: 600px) {
    html { display: flex; align-items: center; justify-content: center; background: #17152e; }
    body {
      width: 390px; height: min(844px, 100vh - 48px); transform: translateZ(0); contain: paint;
      border-radius: 28px; box-shadow: 0 0 0 10px #000, 0 0 0 11px #3b3866;
    }
    [style*="safe-area-inset"] { padding-top: 20px !important; padding-bottom: 8px !important; }
  }`;

/** Draws a phone-sized frame around the app in a wide browser window. */
export function PreviewFrame({ apiUrl, children }: { apiUrl: string; children: ReactNode }): ReactElement {
  return (
    <>
      <style>{FRAME_CSS}</style>
      {children}
      <FakeAiNotice apiUrl={apiUrl} />
    </>
  );
}
