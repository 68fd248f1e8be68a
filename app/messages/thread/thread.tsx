import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { QueryFallback } from "@/components/query-fallback";
import { Skeleton } from "@/components/skeleton";
import { SCREEN_MARGIN } from "@/constants/theme";

import { useThread } from "../message-queries";
import { EmptyThread } from "./empty-thread";
import { buildThreadItems } from "./thread-items";
import { ThreadList } from "./thread-list";
import { useUnsentMessages } from "../outbox/use-outbox";

export function Thread(): ReactElement {
  const query = useThread();
  const unsentMessages = useUnsentMessages();
  const items = useMemo(() => buildThreadItems(query.data ?? [], unsentMessages), [query.data, unsentMessages]);
  if (items.length > 0) {
    return <ThreadList items={items} />;
  }
  if (query.data) {
    return <EmptyThread />;
  }
  return (
    <QueryFallback query={query}>
      <View style={styles.skeletons}>
        <Skeleton height={64} width="64%" />
        <Skeleton height={44} width="48%" style={styles.learnerSkeleton} />
        <Skeleton height={88} width="72%" />
        <Skeleton height={44} width="56%" style={styles.learnerSkeleton} />
      </View>
    </QueryFallback>
  );
}

const styles = StyleSheet.create({
  skeletons: { flex: 1, justifyContent: "flex-end", gap: 8, padding: SCREEN_MARGIN },
  learnerSkeleton: { alignSelf: "flex-end" },
});
