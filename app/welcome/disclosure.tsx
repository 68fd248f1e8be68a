import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { TextLink } from "@/components/text-link";
import { useOpenPage } from "@/hooks/use-open-page";

/** What Start consents to. A change of meaning needs a new `CONSENT_VERSION`. */
export function Disclosure(): ReactElement {
  const openPage = useOpenPage();
  return (
    <View>
      <RowGroup>
        <ListRow
          leading="auto-awesome"
          label="Your tutor and host are AI"
          description="They are characters, not real people."
        />
        <ListRow
          leading="cloud"
          label="We use outside AI services"
          description="They process your calls, texts, voice notes and photos."
        />
        <ListRow leading="mic" label="Calls are recorded" description="You can listen back any time." />
      </RowGroup>
      <View style={styles.consent}>
        <AppText variant="caption" color="textSecondary">
          By tapping Start, you agree to this ·
        </AppText>
        <TextLink label="Privacy" onPress={() => openPage("privacy")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  consent: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 4,
    marginTop: 2,
  },
});
