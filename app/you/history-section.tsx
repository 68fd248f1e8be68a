import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import type { Statistics } from "@/shared/api/account";

export function HistorySection({ statistics }: { statistics: Statistics | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const { tutor } = useLearner();
  return (
    <>
      <SectionHeader title="From your calls" />
      <RowGroup>
        <ListRow
          leading="menu-book"
          label="Phrasebook"
          value={statistics?.phraseCount.toString()}
          onPress={() => navigation.navigate("Phrasebook")}
        />
        <ListRow
          leading="graphic-eq"
          label="Recordings"
          value={statistics?.callCount.toString()}
          onPress={() => navigation.navigate("Recordings")}
        />
        <ListRow
          leading="psychology"
          label={`What ${tutor.name} remembers`}
          hasAiBadge
          onPress={() => navigation.navigate("Memory")}
        />
      </RowGroup>
    </>
  );
}
