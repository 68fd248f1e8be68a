import { DARK_COLORS, FONT_FAMILIES, PALETTE } from "@/constants/theme";
import { type ReactElement, useEffect, useState } from "react";
import { createPortal } from "react-dom";

import { useAiStatus } from "./use-ai-status";

const WIDE_WINDOW_QUERY = "(min-width: 800px)";

const NOTICE_CSS = `
  .ai-notice {
    display: none; width: 310px; margin-left: 56px; gap: 14px;
    color: ${DARK_COLORS.textSecondary}; font: 14px/1.5 ${FONT_FAMILIES.regular}, system-ui;
    @media ${WIDE_WINDOW_QUERY} { display: grid; }
    & * { margin: 0; }
    & h2, & strong { color: ${DARK_COLORS.textPrimary}; font: 20px/1.3 ${FONT_FAMILIES.bold}, system-ui; }
    & h3 { font: 12px ${FONT_FAMILIES.semiBold}, system-ui; letter-spacing: 0.8px; text-transform: uppercase; }
    & h3, & a, & code { color: ${DARK_COLORS.textBrand}; }
    & section { display: grid; gap: 8px; margin: 6px 0; padding: 18px; border-radius: 20px; background: ${PALETTE.night}; }
    & section p { color: ${DARK_COLORS.textPrimary}; }
    & [role="alert"] { color: ${DARK_COLORS.textWarning}; }
  }`;

/** Returns an element beside the body, which the phone frame clips. */
function useBodySibling(): HTMLElement {
  const [element] = useState(() => document.createElement("div"));
  useEffect(() => {
    document.body.after(element);
    return () => element.remove();
  }, [element]);
  return element;
}

/** Says, beside the phone frame, that the AI is scripted and which line the script expects next. */
export function FakeAiNotice({ apiUrl }: { apiUrl: string }): ReactElement | null {
  const container = useBodySibling();
  const status = useAiStatus(apiUrl, WIDE_WINDOW_QUERY);
  if (!status?.isFake) {
    return null;
  }

  return createPortal(
    <aside className="ai-notice" aria-label="About this preview">
      <style>{NOTICE_CSS}</style>
      <h2>This tutor is scripted</h2>
      <p>
        No AI service is connected, so the voice is robotic and the tutor can’t hear your words. In a call, whatever you
        say aloud is taken as the line below.
      </p>
      <section>
        <h3>Say next</h3>
        <strong>{status.learnerLine}</strong>
        <p>{status.tip}</p>
      </section>
      {status.failingStage && <p role="alert">The {status.failingStage} stage is set to fail in the dev panel.</p>}
      <p>
        For a real conversation, set <code>AI_BASE_URL</code>, a key and the model names in <code>.env</code>, as{" "}
        <code>docs/ai-services.md</code> shows, and restart.
      </p>
      <p>
        Billing, email and push are fakes too. The{" "}
        <a href={`${apiUrl}/dev`} target="_blank" rel="noreferrer">
          dev panel
        </a>{" "}
        shows sign-in codes, rings you and moves the clock.
      </p>
    </aside>,
    container,
  );
}
