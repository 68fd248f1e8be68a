import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import { useOpenPage } from "@/hooks/use-open-page";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";

import { useExportData } from "./account-lifecycle-queries";

export function PrivacySection(): ReactElement {
  const openPage = useOpenPage();
  const showToast = useToast();
  const dataExport = useExportData();

  function exportData(): void {
    if (!dataExport.isPending) {
      dataExport.mutate(undefined, { onError: (error) => showToast(describeError(error)) });
    }
  }

  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <ListRow
          leading="file-download"
          label="Export my data"
          value={dataExport.isPending ? "Preparing…" : undefined}
          hasChevron={false}
          onPress={exportData}
        />
        <ListRow leading="privacy-tip" label="Privacy" onPress={() => openPage("privacy")} />
        <ListRow leading="description" label="Terms" onPress={() => openPage("terms")} />
      </RowGroup>
    </>
  );
}
