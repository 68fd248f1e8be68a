import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { AppTextInput, type AppTextInputProps } from "./app-text-input";

export type TextFieldProps = Omit<AppTextInputProps, "onFocus" | "onBlur"> & {
  label: string;
  /** Keeps `label` as the accessible name only, where a heading already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const validBorderColor = isFocused ? colors.brandPrimary : colors.borderDefault;
  const borderColor = errorMessage ? colors.statusError : validBorderColor;
  const helpText = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="rowLabel">{label}</AppText>}
      <View style={[styles.frame, { backgroundColor: colors.cardBackground, borderColor }]}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {helpText !== undefined && (
        <AppText
          role={errorMessage ? "alert" : undefined}
          variant="caption"
          color={errorMessage ? "textError" : "textSecondary"}
        >
          {helpText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderRadius: RADII.row,
    borderWidth: 2,
    paddingHorizontal: 14,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingVertical: 12, paddingHorizontal: 0 },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: "top" },
});
