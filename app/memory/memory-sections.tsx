import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import type { IconName } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsOffline } from "@/hooks/use-is-offline";
import { type MemoryItem, type MemoryKind, memoryKindSchema } from "@/shared/api/memory";

import { describeSource } from "./describe-source";

const HEADER_BY_KIND: Record<MemoryKind, { title: string; icon: IconName }> = {
  person: { title: "People", icon: "people" },
  week: { title: "Your week", icon: "event" },
  goal: { title: "Goal", icon: "flag" },
  preference: { title: "Preferences", icon: "tune" },
};

function MemoryRow({ item, now, onDelete }: { item: MemoryItem; now: Date; onDelete(): void }): ReactElement {
  const isOffline = useIsOffline();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="rowLabel">{item.text}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeSource(item, now)}
        </AppText>
      </View>
      <IconButton
        icon="delete-outline"
        tone="neutral"
        label={`Delete “${item.text}”`}
        isDisabled={isOffline}
        onPress={onDelete}
      />
    </View>
  );
}

type MemorySectionsProps = { items: MemoryItem[]; onDelete(item: MemoryItem): void };

/** One section for each kind that has items. */
export function MemorySections({ items, onDelete }: MemorySectionsProps): ReactElement[] {
  const now = useCurrentTime();
  const sections = memoryKindSchema.options
    .map((kind) => ({ kind, sectionItems: items.filter((item) => item.kind === kind) }))
    .filter(({ sectionItems }) => sectionItems.length > 0);
  return sections.map(({ kind, sectionItems }, index) => (
    <FadeIn key={kind} index={index} style={styles.section}>
      <SectionHeader {...HEADER_BY_KIND[kind]} />
      <RowGroup>
        {sectionItems.map((item) => (
          <MemoryRow key={item.id} item={item} now={now} onDelete={() => onDelete(item)} />
        ))}
      </RowGroup>
    </FadeIn>
  ));
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 16, paddingRight: 4 },
  text: { flex: 1, gap: 1, paddingVertical: 10 },
});
