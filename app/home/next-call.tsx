import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useNextCall } from "@/app/schedule/use-next-call";
import { AppText } from "@/components/app-text";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { Skeleton } from "@/components/skeleton";
import { Touchable } from "@/components/touchable";
import { TYPOGRAPHY } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";

/** The next call beside the Call button. */
export function NextCallLink(): ReactElement {
  const navigation = useAppNavigation();
  const { status, text, warning } = useNextCall();
  return (
    <Touchable onPress={() => navigation.navigate("Schedule")} style={styles.link}>
      <AppText variant="caption" color="textSecondary">
        Next call
      </AppText>
      {status === "loading" ? (
        <Skeleton width={130} height={TYPOGRAPHY.title.lineHeight} />
      ) : (
        <AppText variant="title" color={status === "empty" ? "textBrand" : "textPrimary"}>
          {status === "empty" ? "Pick a time" : text}
        </AppText>
      )}
      {warning !== undefined && (
        <AppText variant="caption" weight="semiBold" color="textWarning">
          {warning}
        </AppText>
      )}
    </Touchable>
  );
}

/** The next call as a row of its own, while the tutor's card offers the free call. */
export function NextCallRow(): ReactElement {
  const navigation = useAppNavigation();
  const { status, text, warning } = useNextCall();
  const isScheduled = status === "scheduled" || status === "notifications_off";
  return (
    <RowGroup>
      <ListRow
        leading="event"
        label={isScheduled ? `Next call: ${text}` : "Let your tutor call you"}
        description={
          isScheduled ? (warning ?? "It rings like a real phone call.") : "Pick the days and times that suit you."
        }
        onPress={() => navigation.navigate("Schedule")}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The large factor leaves the Call button at its own width, unless large text wraps it to the next line.
  link: { flexGrow: 100, flexBasis: 130 },
});
