import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { OptionRow, type OptionRowProps } from "@/components/option-row";
import { Sheet } from "@/components/sheet";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { type ReportReason, reportReasonSchema, type ReportRequest, type ReportTarget } from "@/shared/api/reports";

const REASON_OPTIONS: Record<ReportReason, Pick<OptionRowProps, "label" | "icon">> = {
  offensive: { label: "Offensive or hurtful", icon: "sentiment-dissatisfied" },
  unsafe: { label: "Unsafe or inappropriate", icon: "gpp-maybe" },
  incorrect: { label: "Wrong French or wrong facts", icon: "spellcheck" },
  other: { label: "Something else", icon: "more-horiz" },
};

/** Reports a tutor's message or transcript line to the operator. */
export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose(): void }): ReactElement {
  const { api } = useServices();
  const showToast = useToast();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const report = useMutation({
    mutationFn: (body: ReportRequest) => api.sendRequest("POST", "/reports", { body }),
    onSuccess: () => {
      onClose();
      showToast("Report sent. Thank you.");
    },
  });

  const footer = (
    <Button
      label="Send report"
      isDisabled={!selectedReason}
      isBusy={report.isPending}
      onPress={() => selectedReason && report.mutate({ target, reason: selectedReason })}
    />
  );
  return (
    <Sheet title={"messageId" in target ? "Report this message" : "Report this line"} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">Your tutor is an AI and can get things wrong. What’s the problem?</AppText>
      <ErrorBanner error={report.error} />
      <View role="radiogroup" aria-label="Problem" style={styles.options}>
        {reportReasonSchema.options.map((reason) => (
          <OptionRow
            key={reason}
            {...REASON_OPTIONS[reason]}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
