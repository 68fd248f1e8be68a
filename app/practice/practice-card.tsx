import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";

import { HoldButton } from "./hold-button";
import { PracticePhrase } from "./practice-phrase";
import { ResultPanel } from "./result-panel";
import { ScoreRing } from "./score-ring";
import { type PracticeOptions, usePractice } from "./use-practice";

type PracticeCardProps = PracticeOptions & {
  translation: string;
  /** Adds a header with a close button. Omit it inside a sheet, which has its own. */
  title?: string;
  isCompact?: boolean;
  /** Called by the close button, and by Continue after a score. */
  onClose(): void;
};

/** A phrase to listen to, say back and get a match score for. Give it a new `key` when `phrase` changes. */
export function PracticeCard({
  translation,
  title,
  isCompact = false,
  onClose,
  ...options
}: PracticeCardProps): ReactElement {
  const { colors, isDark } = useTheme();
  const practice = usePractice(options);
  const { activity, result, errorMessage } = practice;
  const isPlayingPhrase = activity === "playing_phrase";
  const darkSurface = {
    backgroundColor: applyOpacity(colors.brandPrimary, 0.14),
    borderColor: applyOpacity(colors.brandPrimary, 0.5),
  };
  useAnnouncement(errorMessage ?? undefined);

  return (
    <Card tone="brand" style={[styles.card, isDark && darkSurface, isCompact && styles.compactCard]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Icon name="lightbulb" size={16} color="textBrand" />
          <AppText role="heading" variant="caption" weight="semiBold" color="textBrand" isScaleLimited>
            {title}
          </AppText>
        </View>
      )}
      <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.phraseRow}>
        <View style={styles.phrase}>
          <PracticePhrase phrase={options.phrase} result={result} isCompact={isCompact} />
          <AppText variant={isCompact ? "caption" : "body"} color="textSecondary">
            {translation}
          </AppText>
        </View>
        {result ? (
          <ScoreRing score={result.score} size={isCompact ? 68 : 74} />
        ) : (
          <IconButton
            variant="tinted"
            size={52}
            icon={isPlayingPhrase ? "stop" : "play-arrow"}
            label={isPlayingPhrase ? "Stop" : "Listen"}
            isDisabled={activity === "recording"}
            onPress={isPlayingPhrase ? practice.stopActivity : practice.playPhrase}
            style={styles.listenButton}
          />
        )}
      </ScrollView>
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" weight="medium" color="textWarning" isScaleLimited>
          {errorMessage}
        </AppText>
      )}
      {result ? (
        <ResultPanel result={result} practice={practice} onContinue={onClose} />
      ) : (
        <HoldButton practice={practice} isCompact={isCompact} />
      )}
      {title !== undefined && (
        <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} style={styles.closeButton} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 14 },
  compactCard: { gap: 10, padding: 12 },
  header: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: -4 },
  closeButton: { position: "absolute", top: 0, right: 2 },
  scroll: { flexGrow: 0 },
  phraseRow: { flexDirection: "row", gap: 10 },
  phrase: { flex: 1, gap: 4, justifyContent: "center" },
  listenButton: { marginTop: 8 },
});
