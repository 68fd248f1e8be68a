import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Character } from "@/components/characters/character";
import { Confetti } from "@/components/confetti";
import { StatisticsStrip } from "@/components/statistics-strip";
import type { TextVariant } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import { useTheme } from "@/hooks/use-theme";
import { formatDuration, formatLongDate } from "@/lib/format";
import { formatSalutation } from "@/lib/format-salutation";
import type { CallSummary } from "@/shared/api/call-summary";
import type { Call } from "@/shared/api/calls";
import { TUTORS } from "@/shared/characters";

/** Returns the largest size at which the name in `salutation` fits on one line beside the tutor. */
function selectHeadingVariant(salutation: string): TextVariant {
  if (salutation.length <= 13) {
    return "display";
  }
  return salutation.length <= 17 ? "heading" : "title";
}

type SummaryHeaderProps = { call: Call; summary: CallSummary; isAfterCall: boolean };

export function SummaryHeader({ call, summary, isAfterCall }: SummaryHeaderProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { displayName } = useLearner().user;
  const isCutShort = call.state === "cut_short";
  const salutation = formatSalutation(isCutShort ? "Merci" : "Bravo", displayName);

  return (
    <View>
      <View style={styles.hero}>
        {!isCutShort && <Confetti />}
        <View style={styles.text}>
          <TextWithAiBadge variant="caption" weight="semiBold" color="textSecondary" isScaleLimited>
            Call with {TUTORS[call.tutorPersonaId].name}
          </TextWithAiBadge>
          <AppText role="heading" isFrench variant={selectHeadingVariant(salutation)} isScaleLimited>
            {salutation} !
          </AppText>
          <AppText color="textSecondary" isScaleLimited>
            {isAfterCall ? "You’re one call closer." : formatLongDate(call.startedAt)}
          </AppText>
        </View>
        <View style={styles.tutor}>
          <Character characterId={call.tutorPersonaId} width={172} expression={isCutShort ? "smiling" : "happy"} />
        </View>
      </View>
      <StatisticsStrip
        style={!isDark && { backgroundColor: colors.controlBackground }}
        statistics={[
          { label: "Duration", value: call.durationSec, formatValue: formatDuration },
          { label: "You spoke", value: summary.learnerSpeechSec, formatValue: formatDuration },
          { label: "Points", value: summary.pointsEarned, formatValue: (points) => `+${points}`, color: "textWarning" },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 2, paddingLeft: 4, paddingVertical: 24 },
  tutor: { alignSelf: "flex-end", alignItems: "center", width: 140, height: 172, marginRight: 6, overflow: "hidden" },
});
