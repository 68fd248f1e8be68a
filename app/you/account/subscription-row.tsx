import { type ReactElement, useState } from "react";

import { PLAN_LABELS } from "@/app/paywall/plans/plan-labels";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { Sheet } from "@/components/sheet";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { formatDate } from "@/lib/format";

import { useOpenStoreSubscriptions } from "./use-open-store-subscriptions";

type SubscriptionSheetProps = { status: string; expiresAt: string; onClose(): void };

function SubscriptionSheet({ status, expiresAt, onClose }: SubscriptionSheetProps): ReactElement {
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const footer = <Button label="Manage subscription" icon="open-in-new" onPress={openStoreSubscriptions} />;
  return (
    <Sheet title="Subscription" onClose={onClose} footer={footer}>
      <RowGroup tone="brand">
        <ListRow
          leading="workspace-premium"
          label={status}
          description={`Until ${formatDate(expiresAt, { month: "long", day: "numeric", year: "numeric" })}`}
        />
      </RowGroup>
      <AppText color="textSecondary">
        A plan bought in the store renews until you cancel it there. If it ends, you keep your recordings, messages and
        progress.
      </AppText>
    </Sheet>
  );
}

export function SubscriptionRow(): ReactElement {
  const navigation = useAppNavigation();
  const { plan, active, inTrial, expiresAt } = useLearner().entitlement;
  const [isOpen, setIsOpen] = useState(false);
  const rowProps = { leading: "workspace-premium", label: "Subscription" } as const;
  const openPaywall = (): void => navigation.navigate("Paywall", {});

  if (plan === "none" || expiresAt === null) {
    return <ListRow {...rowProps} value="No plan" onPress={openPaywall} />;
  }
  if (!active) {
    return <ListRow {...rowProps} value={`${PLAN_LABELS[plan].name} · Ended`} onPress={openPaywall} />;
  }
  const status = `${PLAN_LABELS[plan].name} · ${inTrial ? "Free trial" : "Active"}`;
  return (
    <>
      <ListRow {...rowProps} value={status} onPress={() => setIsOpen(true)} />
      {isOpen && <SubscriptionSheet status={status} expiresAt={expiresAt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
