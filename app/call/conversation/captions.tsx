import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { describeFix, InlineFix } from "@/components/fix-text";
import { RADII, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { bindPunctuation } from "@/lib/bind-punctuation";
import type { Caption, StoredCaption } from "@/shared/api/calls";

const TEXT_VARIANTS = {
  large: { french: "frenchCall", english: "body" },
  medium: { french: "title", english: "body" },
  small: { french: "frenchList", english: "caption" },
} satisfies Record<string, { french: TextVariant; english: TextVariant }>;
export type CaptionSize = keyof typeof TEXT_VARIANTS;

/** A longer caption is split into its sentences and set smaller, so that each French sentence stays beside its English. */
const MAX_SHORT_CAPTION_LENGTH = 80;
const SMALLER_SIZE: Record<CaptionSize, CaptionSize> = { large: "medium", medium: "small", small: "small" };

type TutorCaptionProps = { lines: Caption[]; size: CaptionSize };

function TranslatedText({ lines, size }: TutorCaptionProps): ReactElement {
  const { french, english } = TEXT_VARIANTS[size];
  return (
    <View style={size !== "small" && styles.spaced}>
      <View>
        {lines.map((line) => (
          <AppText key={line.seq} variant={french} weight={size === "small" ? "semiBold" : "bold"} isFrench>
            {line.fr}
          </AppText>
        ))}
      </View>
      <AppText variant={english} color="textSecondary">
        {lines.map((line) => line.en).join(" ")}
      </AppText>
    </View>
  );
}

/** The tutor's consecutive sentences in French, with their English beneath. */
export function TutorCaption({ lines, size }: TutorCaptionProps): ReactElement {
  const characterCount = lines.reduce((sum, line) => sum + line.fr.length, 0);
  if (characterCount <= MAX_SHORT_CAPTION_LENGTH) {
    return <TranslatedText lines={lines} size={size} />;
  }
  return (
    <View style={styles.sentences}>
      {lines.map((line) => (
        <TranslatedText key={line.seq} lines={[line]} size={SMALLER_SIZE[size]} />
      ))}
    </View>
  );
}

export function LearnerCaption({ line: { fr, en, fix } }: { line: StoredCaption }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.learner}>
      <View style={[styles.badge, { backgroundColor: colors.controlBackground }]}>
        <AppText variant="badge" color="textSecondary" allowFontScaling={false}>
          You
        </AppText>
      </View>
      <View style={styles.learnerText}>
        <AppText color="textSecondary" isFrench accessibilityHint={fix ? describeFix(fix) : undefined}>
          <InlineFix text={bindPunctuation(fr)} fix={fix} />
        </AppText>
        {en !== "" && en !== fr && (
          <AppText variant="caption" color="textSecondary">
            {en}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 4 },
  sentences: { gap: 10 },
  learner: { flexDirection: "row", gap: 8 },
  badge: {
    width: 34,
    height: 34,
    marginVertical: 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
  },
  learnerText: { flex: 1, justifyContent: "center" },
});
