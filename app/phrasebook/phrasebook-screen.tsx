import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { CallNowEmptyState } from "@/components/call-now-empty-state";
import { EmptyState } from "@/components/empty-state";
import { IconButton } from "@/components/icon-button";
import { OfflineBanner } from "@/components/offline-banner";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenContent } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Skeleton } from "@/components/skeleton";
import { SkeletonRows } from "@/components/skeleton-rows";
import { TextField } from "@/components/text-field";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import { MAX_SEARCH_LENGTH, type Phrase } from "@/shared/api/phrases";

import { PhraseList } from "./phrase-list";
import { usePhrasebook } from "./phrase-queries";
import { PhraseSheet } from "./phrase-sheet";

function NoPhrases(): ReactElement {
  return (
    <CallNowEmptyState
      art="menu-book"
      title="No phrases yet"
      description="Your fixes, whiteboard notes and practiced phrases are saved here."
    />
  );
}

/** The wrapper keeps the message at the top, clear of the keyboard. */
function NoMatches(): ReactElement {
  const { tutor } = useLearner();
  return (
    <View>
      <EmptyState
        art="search-off"
        title="No matches"
        description={`Try another word, or ask ${tutor.name} how to say it in your next call.`}
      />
    </View>
  );
}

function SearchField({ value, onChangeText }: { value: string; onChangeText(text: string): void }): ReactElement {
  return (
    <View style={styles.searchField}>
      <TextField
        label="Search phrases"
        isLabelHidden
        placeholder="Search in French or English"
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        autoFocus
      />
    </View>
  );
}

export function PhrasebookScreen(): ReactElement {
  // Undefined while the search field is closed.
  const [search, setSearch] = useState<string>();
  const [selectedPhrase, setSelectedPhrase] = useState<Phrase>();
  const query = usePhrasebook(search ?? "");
  const phrasebook = query.data;
  const hasPhrases = Boolean(phrasebook?.phrases.length);
  const isSearchResult = Boolean(search?.trim());

  function selectPhrase(phrase: Phrase): void {
    Keyboard.dismiss();
    setSelectedPhrase(phrase);
  }

  const searchButton =
    search === undefined ? (
      hasPhrases && <IconButton icon="search" label="Search" onPress={() => setSearch("")} />
    ) : (
      <IconButton icon="close" label="Close search" onPress={() => setSearch(undefined)} />
    );

  return (
    <Screen edges={["top"]}>
      <ScreenHeader title="Phrasebook" action={searchButton} />
      {search !== undefined && <SearchField value={search} onChangeText={setSearch} />}
      {phrasebook && hasPhrases && (
        <PhraseList
          key={isSearchResult ? "matches" : "all"}
          query={query}
          phrasebook={phrasebook}
          isSearchResult={isSearchResult}
          onSelect={selectPhrase}
        />
      )}
      {phrasebook && !hasPhrases && (
        <ScreenContent>
          <OfflineBanner />
          {isSearchResult ? <NoMatches /> : <NoPhrases />}
        </ScreenContent>
      )}
      {!phrasebook && (
        <ScreenContent>
          <QueryFallback query={query}>
            {!isSearchResult && <SkeletonRows rowCount={2} hasAvatar />}
            <Skeleton height={16} width={120} />
            <SkeletonRows rowCount={4} hasAvatar />
          </QueryFallback>
        </ScreenContent>
      )}
      {selectedPhrase && <PhraseSheet phrase={selectedPhrase} onClose={() => setSelectedPhrase(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
});
