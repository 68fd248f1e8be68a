import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, TextSpan } from "@/components/app-text";
import type { TextVariant } from "@/constants/theme";
import { bindPunctuation } from "@/lib/bind-punctuation";
import type { PracticeResult } from "@/shared/api/practice";

const MAX_SHORT_PHRASE_LENGTH = 60;

type PracticePhraseProps = { phrase: string; result: PracticeResult | undefined; isCompact: boolean };

function selectPhraseVariant(phrase: string, isCompact: boolean): TextVariant {
  if (phrase.length > MAX_SHORT_PHRASE_LENGTH) {
    return "navigationTitle";
  }
  return isCompact ? "title" : "frenchCall";
}

/** The target phrase. After an attempt with speech, its missed words are marked. */
export function PracticePhrase({ phrase, result, isCompact }: PracticePhraseProps): ReactElement {
  const text = bindPunctuation(phrase);
  const separators = text.match(/\s+/g) ?? [];
  return (
    <AppText variant={selectPhraseVariant(phrase, isCompact)} weight="bold" isFrench isScaleLimited={isCompact}>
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
