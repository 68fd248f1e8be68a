import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { Toggle } from "@/components/toggle";
import { Touchable } from "@/components/touchable";
import { RADII } from "@/constants/theme";
import type { Slot } from "@/shared/api/schedule";

import { formatLocalTime, formatWeekday } from "../format-schedule";

type SlotCardProps = {
  slot: Slot;
  onEdit(): void;
  onToggle(enabled: boolean): void;
  onDelete(): void;
  isDisabled: boolean;
};

export function SlotCard({ slot, onEdit, onToggle, onDelete, isDisabled }: SlotCardProps): ReactElement {
  const weekday = formatWeekday(slot.weekday);
  const time = formatLocalTime(slot.localTime);
  const name = `${weekday} at ${time}`;
  return (
    <Card accentColor={slot.enabled ? "brandPrimary" : "borderDefault"} style={styles.card}>
      <Touchable
        aria-label={`Edit ${name}`}
        disabled={isDisabled}
        onPress={onEdit}
        pressedScale={1}
        style={styles.text}
      >
        <AppText variant="title" color={slot.enabled ? "textPrimary" : "textSecondary"}>
          {time}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Every {weekday}
          {!slot.enabled && " · Off"}
        </AppText>
      </Touchable>
      <Toggle label={name} isOn={slot.enabled} onChange={onToggle} isDisabled={isDisabled} />
      <IconButton
        icon="delete-outline"
        tone="neutral"
        label={`Delete ${name}`}
        onPress={onDelete}
        isDisabled={isDisabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 4, padding: 0, paddingRight: 4, borderRadius: RADII.row },
  text: { flex: 1, paddingVertical: 16, paddingLeft: 20 },
});
