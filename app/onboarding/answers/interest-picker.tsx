import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import type { IconName } from "@/components/icon";

import { useDelayedConfirmation } from "./use-delayed-confirmation";

const SUGGESTED_INTERESTS = new Map<string, IconName>([
  ["Food", "restaurant"],
  ["Films", "movie"],
  ["Music", "music-note"],
  ["Travel", "flight"],
  ["Books", "menu-book"],
  ["Art", "palette"],
  ["Sports", "sports-soccer"],
  ["Games", "sports-esports"],
  ["Tech", "memory"],
  ["History", "account-balance"],
  ["News", "newspaper"],
  ["Nature", "terrain"],
  ["Fashion", "checkroom"],
  ["Comics", "auto-stories"],
]);

type InterestPickerProps = { selectedInterests: string[]; onChange(interests: string[]): void; onConfirm(): void };

export function InterestPicker({ selectedInterests, onChange, onConfirm }: InterestPickerProps): ReactElement {
  const [, confirmInterests] = useDelayedConfirmation(onConfirm);
  // Interests that were typed or spoken follow the suggestions.
  const interests = [...new Set([...SUGGESTED_INTERESTS.keys(), ...selectedInterests])];

  function toggleInterest(interest: string): void {
    const isSelected = selectedInterests.includes(interest);
    onChange(isSelected ? selectedInterests.filter((other) => other !== interest) : [...selectedInterests, interest]);
  }

  return (
    <>
      <View style={styles.chips}>
        {interests.map((interest) => (
          <Chip
            key={interest}
            label={interest}
            icon={SUGGESTED_INTERESTS.get(interest)}
            isSelected={selectedInterests.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </View>
      {selectedInterests.length > 0 ? (
        <Button label="Continue" onPress={confirmInterests} />
      ) : (
        <Button variant="secondary" label="A bit of everything" onPress={confirmInterests} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
