import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Avatar } from "@/components/characters/avatar";
import { EmptyState } from "@/components/empty-state";
import { OfflineBanner } from "@/components/offline-banner";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenContent } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Skeleton } from "@/components/skeleton";
import { useLearner } from "@/hooks/use-learner";
import { useStartCall } from "@/hooks/use-start-call";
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
  const { isCallDisabled, startCall } = useStartCall();
  return (
    <EmptyState
      art={<Avatar characterId={tutor.id} size={104} />}
      title="No notes yet"
      description={`What you tell ${tutor.name} about your week and the people in it will appear here.`}
      action={{ label: "Call now", icon: "call", onPress: startCall, isDisabled: isCallDisabled }}
    />
  );
}

export function MemoryScreen(): ReactElement {
  const { tutor } = useLearner();
  const memoryQuery = useMemoryItems();
  const [itemToDelete, setItemToDelete] = useState<MemoryItem | null>(null);
  const items = memoryQuery.data;

  return (
    <Screen>
      <ScreenHeader title={`What ${tutor.name} remembers`} hasAiBadge />
      <ScreenContent>
        {items ? (
          <>
            <OfflineBanner />
            {items.length > 0 ? <MemoryIntroduction /> : <NoMemory />}
            <MemorySections items={items} onDelete={setItemToDelete} />
          </>
        ) : (
          <QueryFallback query={memoryQuery}>
            <Skeleton height={78} />
            <Skeleton height={16} width={90} />
            <Skeleton height={120} />
            <Skeleton height={16} width={110} />
            <Skeleton height={120} />
          </QueryFallback>
        )}
      </ScreenContent>
      {itemToDelete && <DeleteMemorySheet item={itemToDelete} onClose={() => setItemToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12, paddingHorizontal: 14 },
  introductionText: { flex: 1, fontSize: 14, lineHeight: 20 },
});
