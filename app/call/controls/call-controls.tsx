import { type ReactElement, useContext } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/app-text";
import { DoubleTapGuard } from "@/components/double-tap-guard";
import { Icon, type IconName } from "@/components/icon";
import { Touchable, type TouchableProps } from "@/components/touchable";
import { type ColorToken, DARK_COLORS, PALETTE, RADII } from "@/constants/theme";
import { applyOpacity } from "@/lib/colors";

import { useCallController, useCallSetting, useCallState } from "../call-context";
import { IsCompactContext } from "../call-layout";
import { selectIsConversing } from "../state/selectors";

const APPEARANCES = {
  off: { surface: { backgroundColor: DARK_COLORS.controlBackground }, iconColor: "textPrimary" },
  on: { surface: { backgroundColor: DARK_COLORS.textPrimary }, iconColor: "screenBackground" },
  brand: { surface: { backgroundColor: PALETTE.indigo }, iconColor: "textOnFill" },
  brandOpen: {
    surface: {
      backgroundColor: applyOpacity(PALETTE.indigo, 0.25),
      borderColor: DARK_COLORS.textBrand,
      borderWidth: 2,
    },
    iconColor: "textBrand",
  },
  destructive: { surface: { backgroundColor: PALETTE.destructive }, iconColor: "textOnFill" },
} satisfies Record<string, { surface: ViewStyle; iconColor: ColorToken }>;

type RoundButtonProps = TouchableProps & { icon: IconName; label: string; appearance: keyof typeof APPEARANCES };

function RoundButton({ icon, label, appearance, ...touchableProps }: RoundButtonProps): ReactElement {
  const size = useContext(IsCompactContext) ? 48 : 60;
  const { surface, iconColor } = APPEARANCES[appearance];
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <View style={[styles.circle, { width: size, height: size }, surface, touchableProps.disabled && styles.disabled]}>
        <Icon name={icon} size={26} color={iconColor} />
      </View>
      <AppText variant="caption" weight="semiBold" isCentered isScaleLimited style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CallControls({ onEndPress }: { onEndPress(): void }): ReactElement {
  const { store } = useCallController();
  const [isMuted, toggleMute] = useCallSetting("isMuted");
  const [isSpeakerOn, toggleSpeaker] = useCallSetting("isSpeakerOn");
  const isHintOpen = useCallState((state) => state.openCard === "hint");
  const hasHint = useCallState((state) => selectIsConversing(state) && state.hint !== null);

  return (
    <View style={styles.row}>
      <RoundButton
        role="switch"
        aria-checked={isMuted}
        icon="mic-off"
        label="Mute"
        appearance={isMuted ? "on" : "off"}
        onPress={toggleMute}
      />
      <RoundButton
        role="switch"
        aria-checked={isSpeakerOn}
        icon="volume-up"
        label="Speaker"
        appearance={isSpeakerOn ? "on" : "off"}
        onPress={toggleSpeaker}
      />
      <RoundButton
        aria-expanded={isHintOpen}
        icon="lightbulb"
        label="Say it like this"
        appearance={isHintOpen ? "brandOpen" : "brand"}
        disabled={!hasHint}
        onPress={() => store.dispatch(isHintOpen ? { type: "card_closed" } : { type: "card_opened", card: "hint" })}
      />
      {/* End replaces the ring's Accept button and the text field's Send button. */}
      <DoubleTapGuard style={styles.guard}>
        <RoundButton icon="call-end" label="End" appearance="destructive" onPress={onEndPress} />
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  button: { flex: 1, alignItems: "center", gap: 5 },
  guard: { flex: 1, flexDirection: "row" },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.round },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
  disabled: { opacity: 0.4 },
});
