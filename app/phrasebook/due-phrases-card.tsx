import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { Icon } from "@/components/icon";
import { useTint } from "@/hooks/use-theme";
import type { Phrase } from "@/shared/api/phrases";

import { PhraseRow } from "./phrase-row";

type DuePhrasesCardProps = { phrases: Phrase[]; onSelect(phrase: Phrase): void };

export function DuePhrasesCard({ phrases, onSelect }: DuePhrasesCardProps): ReactElement {
  const tint = useTint("brand");
  return (
    <Card tone="brand" style={styles.card}>
      <View style={styles.header}>
        <Icon name="phone-in-talk" size={18} color="textBrand" />
        <AppText role="heading" variant="rowLabel" color="textBrand" style={styles.title}>
          Coming up in your next call
        </AppText>
      </View>
      {phrases.map((phrase, index) => (
        <Fragment key={phrase.id}>
          {index > 0 && <Divider style={[styles.divider, { backgroundColor: tint.track }]} />}
          <PhraseRow phrase={phrase} onSelect={onSelect} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 16, paddingTop: 14 },
  title: { flex: 1 },
  divider: { marginLeft: 16 },
});
