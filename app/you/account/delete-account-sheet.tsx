import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText, TextSpan } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { Icon } from "@/components/icon";
import { Sheet } from "@/components/sheet";
import { TextField } from "@/components/text-field";
import { TextLink } from "@/components/text-link";
import { FONT_FAMILIES, RADII } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import type { Plan } from "@/shared/api/entitlement";

import { useDeleteAccount } from "./account-lifecycle-queries";
import { useOpenStoreSubscriptions } from "./use-open-store-subscriptions";

const CONFIRMATION_WORD = "DELETE";

function SubscriptionWarning({ plan }: { plan: Plan }): ReactElement {
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  return (
    <Card tone="warning" style={styles.warning}>
      <Icon name="warning" size={20} color="textWarning" />
      <View style={styles.warningText}>
        <AppText variant="rowLabel" color="textWarning">
          Cancel your subscription in the store
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Deleting your account doesn’t stop the billing for your {plan} plan.
        </AppText>
        <TextLink label="Manage subscription" onPress={openStoreSubscriptions} />
      </View>
    </Card>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { entitlement } = useLearner();
  const deletion = useDeleteAccount();
  const [confirmation, setConfirmation] = useState("");
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  function deleteAccount(): void {
    Keyboard.dismiss();
    deletion.mutate();
  }

  // The field is in the footer, because the keyboard would hide the end of the scrolling content.
  const footer = (
    <>
      <View style={styles.form}>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmation}
          onChangeText={setConfirmation}
          trailing={isConfirmed && <Icon name="check" color="textSuccess" />}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.confirmation}
        />
        <ErrorBanner error={deletion.error} />
      </View>
      <Button
        variant="destructive"
        label="Delete account"
        onPress={deleteAccount}
        isDisabled={!isConfirmed}
        isBusy={deletion.isPending}
      />
      <Button variant="text" label="Keep my account" onPress={onClose} isDisabled={deletion.isPending} />
    </>
  );
  return (
    <Sheet title="Delete account" onClose={onClose} footer={footer}>
      <AppText color="textSecondary">
        You’ll be signed out now. Your calls, recordings, messages and progress will be removed within 30 days.{" "}
        <TextSpan color="textPrimary" weight="semiBold">
          This can’t be undone.
        </TextSpan>
      </AppText>
      {entitlement.active && <SubscriptionWarning plan={entitlement.plan} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: "row", gap: 10, borderRadius: RADII.row, padding: 14, paddingBottom: 0 },
  warningText: { flex: 1, alignItems: "flex-start" },
  form: { gap: 12, marginBottom: 12 },
  confirmation: { fontFamily: FONT_FAMILIES.bold, letterSpacing: 1 },
});
