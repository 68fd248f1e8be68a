import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import type { IconName } from "@/components/icon";
import { IconTile } from "@/components/icon-tile";
import { PAID_CALL_LIMIT_SEC } from "@/shared/call-limits";

import { usePlanLimits } from "../purchase-queries";

function Benefit({ icon, label, detail }: { icon: IconName; label: string; detail?: string }): ReactElement {
  return (
    <View style={styles.benefit}>
      <IconTile icon={icon} size={28} />
      <View style={styles.text}>
        <AppText variant="rowLabel" weight="medium">
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function PlanBenefits(): ReactElement {
  const { data: limits } = usePlanLimits();
  const callLimit = `Up to ${PAID_CALL_LIMIT_SEC / 60} minutes a call`;
  return (
    <View style={styles.benefits}>
      <Benefit
        icon="call"
        label="Calls on your schedule, or any time"
        detail={limits ? `${callLimit}, ${limits.callMinutesPerDay} minutes a day` : callLimit}
      />
      <Benefit icon="chat-bubble" label="Texts, voice notes and photos" />
      <Benefit icon="favorite" label="A tutor who remembers your life" />
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 8 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
