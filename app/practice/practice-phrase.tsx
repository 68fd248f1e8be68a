import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, TextSpan } from "@/components/app-text";
import { bindPunctuation } from "@/lib/bind-punctuation";
import type { PracticeResult } from "@/shared/api/practice";

type PracticePhraseProps = { phrase: string; result: PracticeResult | undefined; isCompact: boolean };

/** The target phrase. After an attempt with speech, its missed words are marked. */
export function PracticePhrase({ phrase, result, isCompact }: PracticePhraseProps): ReactElement {
  const text = bindPunctuation(phrase);
  const separators = text.match(/\s+/g) ?? [];
  return (
    <AppText variant={isCompact ? "title" : "frenchCall"} weight="bold" isFrench>
      {result?.hasSpeech
        ? result.wordResults.map(({ word, isMatch }, index) => (
            <Fragment key={index}>
              <TextSpan color={isMatch ? undefined : "textWarning"} style={!isMatch && styles.missedWord}>
                {word}
              </TextSpan>
              {separators[index]}
            </Fragment>
          ))
        : text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  missedWord: { textDecorationLine: "underline" },
});
