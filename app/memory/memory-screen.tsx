import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { CallNowEmptyState } from "@/components/call-now-empty-state";
import { Card } from "@/components/card";
import { Avatar } from "@/components/characters/avatar";
import { OfflineBanner } from "@/components/offline-banner";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenContent } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Skeleton } from "@/components/skeleton";
import { SkeletonRows } from "@/components/skeleton-rows";
import { useLearner } from "@/hooks/use-learner";
import { useScrollEndPadding } from "@/hooks/use-scroll-end-padding";
import type { MemoryItem } from "@/shared/api/memory";

import { DeleteMemorySheet } from "./delete-memory-sheet";
import { useMemoryItems } from "./memory-queries";
import { MemorySections } from "./memory-sections";

function MemoryIntroduction(): ReactElement {
  const { tutor } = useLearner();
  return (
    <Card tone="brand" style={styles.introduction}>
      <Avatar characterId={tutor.id} size={52} />
      <AppText style={styles.introductionText}>
        These notes help {tutor.gender === "feminine" ? "her" : "him"} pick up where you left off. Delete any you like.
      </AppText>
    </Card>
  );
}

function NoMemory(): ReactElement {
  const { tutor } = useLearner();
  return (
    <CallNowEmptyState
      art={<Avatar characterId={tutor.id} size={104} />}
      title="No notes yet"
      description={`What you tell ${tutor.name} about your week and the people in it will appear here.`}
    />
  );
}

export function MemoryScreen(): ReactElement {
  const { tutor } = useLearner();
  const endPadding = useScrollEndPadding();
  const memoryQuery = useMemoryItems();
  const [itemToDelete, setItemToDelete] = useState<MemoryItem>();
  const items = memoryQuery.data;

  return (
    <Screen edges={["top"]}>
      <ScreenHeader title={`What ${tutor.name} remembers`} hasAiBadge />
      <ScreenContent contentContainerStyle={endPadding}>
        {items ? (
          <>
            <OfflineBanner />
            {items.length > 0 ? <MemoryIntroduction /> : <NoMemory />}
            <MemorySections items={items} onDelete={setItemToDelete} />
          </>
        ) : (
          <QueryFallback query={memoryQuery}>
            <SkeletonRows rowCount={1} hasAvatar />
            <Skeleton height={16} width={90} />
            <SkeletonRows rowCount={2} />
            <Skeleton height={16} width={110} />
            <SkeletonRows rowCount={2} />
          </QueryFallback>
        )}
      </ScreenContent>
      {itemToDelete && <DeleteMemorySheet item={itemToDelete} onClose={() => setItemToDelete(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12, paddingHorizontal: 14 },
  introductionText: { flex: 1, fontSize: 14, lineHeight: 20 },
});
