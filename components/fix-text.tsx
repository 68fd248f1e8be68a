import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTint } from "@/hooks/use-theme";
import { bindPunctuation } from "@/lib/bind-punctuation";
import { adaptFixToText, diffFix, type FixSegment } from "@/lib/diff-fix";
import type { Fix } from "@/shared/api/call-summary";
import { findPhrase } from "@/shared/find-phrase";

import { AppText, FRENCH_LANGUAGE_TAG, TextSpan } from "./app-text";
import { Icon } from "./icon";

/** A screen reader cannot see the struck-out words, so a text that shows a fix takes this as its label. */
export function describeFix({ said, better }: Fix): string {
  return `You said: ${said} Better: ${better}`;
}

function Segments({ segments }: { segments: FixSegment[] }): ReactElement[] {
  const tint = useTint("success");
  const spanPropsByKind = {
    unchanged: {},
    removed: { color: "textError", style: styles.removed },
    added: { color: "textSuccess", weight: "bold", style: { backgroundColor: tint.fill } },
  } as const;
  return segments.map(({ kind, text }, index) => (
    <Fragment key={index}>
      {index > 0 && " "}
      <TextSpan {...spanPropsByKind[kind]}>{bindPunctuation(text)}</TextSpan>
    </Fragment>
  ));
}

/** The learner's `text` with the wrong words struck out and the better ones after them. It goes inside `AppText`. */
export function InlineFix({ text, fix }: { text: string; fix: Fix | null | undefined }): ReactElement {
  const range = fix && findPhrase(text, fix.said);
  if (!fix || !range) {
    return <>{bindPunctuation(text)}</>;
  }
  const segments = diffFix(adaptFixToText(fix, text.slice(range.start, range.end)));
  return (
    <>
      {bindPunctuation(text.slice(0, range.start))}
      <Segments segments={segments} />
      {bindPunctuation(text.slice(range.end))}
    </>
  );
}

/** Two lines: what the learner said, then an arrow and the better form. */
export function FixComparison({ fix }: { fix: Fix }): ReactElement {
  const segments = diffFix(fix);
  return (
    <View
      accessible
      role="group"
      aria-label={describeFix(fix)}
      accessibilityLanguage={FRENCH_LANGUAGE_TAG}
      style={styles.comparison}
    >
      <AppText color="textSecondary" isFrench>
        <Segments segments={segments.filter(({ kind }) => kind !== "added")} />
      </AppText>
      <View style={styles.betterLine}>
        <Icon name="arrow-forward" size={16} color="textSuccess" style={styles.arrow} />
        <AppText variant="cardTitle" isFrench style={styles.betterText}>
          <Segments segments={segments.filter(({ kind }) => kind !== "removed")} />
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: "line-through" },
  comparison: { flexShrink: 1, gap: 2 },
  betterLine: { flexDirection: "row", gap: 6 },
  arrow: { marginTop: 3 },
  betterText: { flexShrink: 1 },
});
