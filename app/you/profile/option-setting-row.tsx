import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ErrorBanner } from "@/components/error-banner";
import type { IconName } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { OptionRow } from "@/components/option-row";
import { Sheet } from "@/components/sheet";
import type { ProfileOption } from "@/constants/profile-options";
import { useUpdateAccount } from "@/hooks/account-queries";
import { useLearner } from "@/hooks/use-learner";

type OptionSetting = {
  field: "level" | "pace" | "grammaticalGender";
  label: string;
  explanation: string;
  options: Record<string, ProfileOption>;
};

function OptionSheet({
  field,
  label,
  explanation,
  options,
  onClose,
}: OptionSetting & { onClose(): void }): ReactElement {
  const { user } = useLearner();
  const accountUpdate = useUpdateAccount();
  const selectedValue = accountUpdate.isPending ? accountUpdate.variables[field] : user[field];
  return (
    <Sheet title={label} onClose={onClose}>
      <AppText color="textSecondary">{explanation}</AppText>
      <ErrorBanner error={accountUpdate.error} />
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {Object.entries(options).map(([value, option]) => (
          <OptionRow
            key={value}
            {...option}
            isSelected={value === selectedValue}
            onPress={() => accountUpdate.mutate({ [field]: value }, { onSuccess: onClose })}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A row that opens a sheet of options for one profile field. Choosing an option saves it. */
export function OptionSettingRow({
  icon,
  value,
  ...setting
}: OptionSetting & { icon: IconName; value: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow leading={icon} label={setting.label} value={value} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...setting} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
