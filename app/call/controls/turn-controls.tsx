import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
import { useTint } from "@/hooks/use-theme";

import { useCallController, useCallSetting, useCallState } from "../call-context";
import { selectIsConversing } from "../state/selectors";

type TurnButtonProps = {
  icon: IconName;
  label: string;
  /** When defined, the control is a switch instead of a button. */
  isOn?: boolean;
  isDisabled: boolean;
  onPress(): void;
};

function TurnButton({ icon, label, isOn, isDisabled, onPress }: TurnButtonProps): ReactElement {
  const tint = useTint("brand");
  const color = isOn ? "textBrand" : "textSecondary";
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.content, isOn && { backgroundColor: tint.border }, isDisabled && styles.disabled]}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="caption" weight="semiBold" color={color} isScaleLimited>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function TurnControls(): ReactElement {
  const { store } = useCallController();
  const isDisabled = !useCallState(selectIsConversing);
  const canReplay = useCallState((state) => state.turnState !== "thinking");
  const [isSlower, toggleSlower] = useCallSetting("isSlower");
  const [isPaused, togglePause] = useCallSetting("isPaused");
  const [, toggleTyping] = useCallSetting("isTyping");

  function requestReplay(): void {
    store.dispatch({ type: "replay_requested" });
  }

  function handleSlowerPress(): void {
    toggleSlower();
    if (!isSlower && canReplay) {
      requestReplay();
    }
  }

  /** A card does not fit above the keyboard. */
  function startTyping(): void {
    toggleTyping();
    store.dispatch({ type: "card_closed" });
  }

  return (
    <View style={styles.row}>
      <TurnButton icon="replay" label="Repeat" isDisabled={isDisabled || !canReplay} onPress={requestReplay} />
      <TurnButton
        icon="slow-motion-video"
        label="Slower"
        isOn={isSlower}
        isDisabled={isDisabled}
        onPress={handleSlowerPress}
      />
      <TurnButton icon="keyboard" label="Type" isDisabled={isDisabled} onPress={startTyping} />
      <TurnButton
        icon={isPaused ? "play-arrow" : "pause"}
        label={isPaused ? "Resume" : "Pause"}
        isDisabled={isDisabled}
        onPress={togglePause}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  content: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: RADII.round,
  },
  disabled: { opacity: 0.4 },
});
