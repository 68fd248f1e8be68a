import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import { useLearner } from "@/hooks/use-learner";

import { DeleteAccountSheet } from "./delete-account-sheet";
import { SignOutSheet } from "./sign-out-sheet";
import { SubscriptionRow } from "./subscription-row";

export function AccountSection(): ReactElement {
  const { user } = useLearner();
  const [openSheet, setOpenSheet] = useState<"sign_out" | "delete_account">();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <SubscriptionRow />
        {/* A guest could not sign back in. */}
        {!user.isGuest && (
          <ListRow leading="logout" label="Sign out" hasChevron={false} onPress={() => setOpenSheet("sign_out")} />
        )}
        <ListRow
          leading="delete"
          label="Delete account"
          isDestructive
          hasChevron={false}
          onPress={() => setOpenSheet("delete_account")}
        />
      </RowGroup>
      {openSheet === "sign_out" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "delete_account" && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
