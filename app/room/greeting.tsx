import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";

/** A longer name does not fit on the first line of a heading. */
const MAX_HEADING_NAME_LENGTH = 14;

type GreetingProps = { displayName: string; hasCalledBefore: boolean };

function getGreetingText({ displayName, hasCalledBefore }: GreetingProps): { fr: string; en: string } {
  if (hasCalledBefore) {
    return {
      fr: `Te revoilà, ${displayName}\u00A0!\nOn discute un peu\u00A0?`,
      en: `You’re back, ${displayName}! Shall we chat for a bit?`,
    };
  }
  return {
    fr: `Entre, ${displayName}\u00A0!\nOn fait connaissance\u00A0?`,
    en: `Come in, ${displayName}! Shall we get acquainted?`,
  };
}

/** The tutor's invitation to call. */
export function Greeting(props: GreetingProps): ReactElement {
  const { fr, en } = getGreetingText(props);
  const isNameLong = props.displayName.length > MAX_HEADING_NAME_LENGTH;
  return (
    <View style={styles.greeting}>
      <AppText variant={isNameLong ? "title" : "heading"} isFrench>
        {fr}
      </AppText>
      <AppText variant={isNameLong ? "caption" : "body"} color="textSecondary">
        {en}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 4 },
});
