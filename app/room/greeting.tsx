import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { formatSalutation } from "@/lib/format-salutation";

type GreetingProps = { displayName: string; hasCalledBefore: boolean };

function getGreetingText({ displayName, hasCalledBefore }: GreetingProps): { fr: string; en: string } {
  if (hasCalledBefore) {
    return {
      fr: `${formatSalutation("Te revoilà", displayName)} !\nOn discute un peu ?`,
      en: `${formatSalutation("You’re back", displayName)}! Shall we chat for a bit?`,
    };
  }
  return {
    fr: `${formatSalutation("Entre", displayName)} !\nOn fait connaissance ?`,
    en: `${formatSalutation("Come in", displayName)}! Shall we get acquainted?`,
  };
}

/** The tutor's invitation to call. */
export function Greeting(props: GreetingProps): ReactElement {
  const { fr, en } = getGreetingText(props);
  return (
    <View style={styles.greeting}>
      <AppText variant="heading" isFrench isScaleLimited>
        {fr}
      </AppText>
      <AppText color="textSecondary">{en}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 4 },
});
