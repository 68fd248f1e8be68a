import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Divider } from "@/components/divider";
import { NextPageFooter } from "@/components/next-page-footer";
import { OfflineBanner } from "@/components/offline-banner";
import { SectionHeader } from "@/components/section-header";
import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useScrollEndPadding } from "@/hooks/use-scroll-end-padding";
import { useTheme } from "@/hooks/use-theme";
import { loadNextPage } from "@/lib/api/pagination";
import type { Phrase } from "@/shared/api/phrases";

import { DuePhrasesCard } from "./due-phrases-card";
import type { Phrasebook } from "./phrase-queries";
import { PhraseRow, type PhraseRowProps } from "./phrase-row";

/** A virtualized list cannot wrap its rows in a card, so each row draws its own part of one. */
function CardRow({
  isFirst,
  isLast,
  ...rowProps
}: PhraseRowProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.cardBackground, borderColor: colors.borderDefault };
  return (
    <View style={[styles.row, surface, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider style={styles.divider} />}
      <PhraseRow {...rowProps} />
    </View>
  );
}

type PhraseListProps = {
  query: UseInfiniteQueryResult;
  phrasebook: Phrasebook;
  isSearchResult: boolean;
  onSelect(phrase: Phrase): void;
};

export function PhraseList({ query, phrasebook, isSearchResult, onSelect }: PhraseListProps): ReactElement {
  const endPadding = useScrollEndPadding();
  const duePhrases = isSearchResult ? [] : phrasebook.duePhrases;
  const otherPhrases = phrasebook.phrases.filter((phrase) => !duePhrases.some(({ id }) => id === phrase.id));
  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      {duePhrases.length > 0 && <DuePhrasesCard phrases={duePhrases} onSelect={onSelect} />}
      {otherPhrases.length > 0 && (
        <SectionHeader
          title={isSearchResult ? "Matches" : "Saved phrases"}
          detail={String(phrasebook.totalCount - duePhrases.length)}
        />
      )}
    </View>
  );
  const footer = (
    <NextPageFooter query={query}>
      <AppText variant="caption" color="textSecondary" isCentered>
        Tap a phrase to practice it.
      </AppText>
    </NextPageFooter>
  );

  return (
    <FlashList
      data={otherPhrases}
      keyExtractor={(phrase) => phrase.id}
      renderItem={({ item, index }) => (
        <CardRow phrase={item} isFirst={index === 0} isLast={index === otherPhrases.length - 1} onSelect={onSelect} />
      )}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.list, endPadding]}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN },
  header: { gap: 12, paddingBottom: 12 },
  footer: { paddingTop: 12 },
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { marginLeft: 16 },
});
