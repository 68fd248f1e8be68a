import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ReportSheet } from "@/app/reports/report-sheet";
import { SCREEN_MARGIN } from "@/constants/theme";
import { loadNextPage } from "@/lib/api/pagination";

import { useThread } from "../message-queries";
import { DaySeparator } from "./day-separator";
import { LearnerMessage } from "./learner-message";
import { OlderMessagesStatus } from "./older-messages-status";
import { PendingReply } from "./pending-reply";
import { ScrollToEndButton } from "./scroll-to-end-button";
import type { ThreadItem } from "./thread-items";
import { TutorMessage } from "./tutor-message";
import { useAutoScroll } from "./use-auto-scroll";
import { useReplySpeech } from "./use-reply-speech";

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

export function ThreadList({ items }: { items: ThreadItem[] }): ReactElement {
  const { listProps, isFarFromEnd, resumeAutoScroll } = useAutoScroll();
  const threadQuery = useThread();
  const speech = useReplySpeech(items.findLast((item) => item.type === "tutor")?.id);
  const [reportedId, setReportedId] = useState<string>();

  function renderRow(item: ThreadItem): ReactElement {
    switch (item.type) {
      case "day_separator":
        return <DaySeparator timestamp={item.createdAt} />;
      case "learner":
        return <LearnerMessage item={item} />;
      case "tutor":
        return <TutorMessage item={item} speech={speech} onReport={() => setReportedId(item.id)} />;
      case "pending_reply":
        return <PendingReply />;
    }
  }

  return (
    <>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={() => loadNextPage(threadQuery)}
        onStartReachedThreshold={1}
        ListHeaderComponent={OlderMessagesStatus}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isFarFromEnd && <ScrollToEndButton onPress={resumeAutoScroll} />}
      {reportedId && <ReportSheet target={{ messageId: reportedId }} onClose={() => setReportedId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 6 },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
