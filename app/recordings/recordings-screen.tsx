import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallNowEmptyState } from "@/components/call-now-empty-state";
import { NextPageFooter } from "@/components/next-page-footer";
import { OfflineBanner } from "@/components/offline-banner";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenContent } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SectionHeader } from "@/components/section-header";
import { SkeletonRows } from "@/components/skeleton-rows";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useCallList } from "@/hooks/call-queries";
import { useScrollEndPadding } from "@/hooks/use-scroll-end-padding";
import { loadNextPage } from "@/lib/api/pagination";
import { formatDate } from "@/lib/format";
import type { Call } from "@/shared/api/calls";

import { RecordingRow } from "./recording-row";

function formatMonth(call: Call): string {
  return formatDate(call.startedAt, { month: "long", year: "numeric" });
}

function RecordingListItem({ call, previousCall }: { call: Call; previousCall: Call | undefined }): ReactElement {
  const month = formatMonth(call);
  return (
    <View style={styles.item}>
      {(!previousCall || formatMonth(previousCall) !== month) && <SectionHeader title={month} />}
      <RecordingRow call={call} />
    </View>
  );
}

function NoRecordings(): ReactElement {
  return (
    <CallNowEmptyState
      art="graphic-eq"
      title="No recordings yet"
      description="After each call, you can listen back here and read along."
    />
  );
}

export function RecordingsScreen(): ReactElement {
  const endPadding = useScrollEndPadding();
  const callsQuery = useCallList();
  const calls = callsQuery.data;

  return (
    <Screen edges={["top"]}>
      <ScreenHeader title="Recordings" />
      {calls?.length ? (
        <FlashList
          data={calls}
          keyExtractor={(call) => call.id}
          renderItem={({ item, index }) => <RecordingListItem call={item} previousCall={calls[index - 1]} />}
          onEndReached={() => loadNextPage(callsQuery)}
          ListHeaderComponent={<OfflineBanner description="Connect to play a recording." style={styles.banner} />}
          ListFooterComponent={<NextPageFooter query={callsQuery} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[styles.list, endPadding]}
        />
      ) : (
        <ScreenContent>
          {calls ? (
            <NoRecordings />
          ) : (
            <QueryFallback query={callsQuery}>
              {Array.from({ length: 5 }, (_, index) => (
                <SkeletonRows key={index} rowCount={1} hasAvatar />
              ))}
            </QueryFallback>
          )}
        </ScreenContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  item: { gap: 12, paddingBottom: 8 },
  banner: { marginBottom: 8 },
});
