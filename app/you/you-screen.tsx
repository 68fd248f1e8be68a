import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { ListRow } from "@/components/list-row";
import { OfflineBanner } from "@/components/offline-banner";
import { RowGroup } from "@/components/row-group";
import { Screen, ScreenContent } from "@/components/screen";
import { StatisticsStrip } from "@/components/statistics-strip";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";

import { AccountSection } from "./account/account-section";
import { PrivacySection } from "./account/privacy-section";
import { HistorySection } from "./history-section";
import { CallPreferencesSection } from "./profile/call-preferences-section";
import { LearningSection } from "./profile/learning-section";
import { ProfileCard } from "./profile/profile-card";
import { useStatistics } from "./use-statistics";

function SignInCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup tone="brand">
      <ListRow
        leading="login"
        label="Sign in"
        description="Keep your progress on any phone"
        onPress={() => navigation.navigate("SignIn")}
      />
    </RowGroup>
  );
}

export function YouScreen(): ReactElement {
  const { user } = useLearner();
  const { data: statistics } = useStatistics();
  return (
    <Screen edges={["top"]}>
      <ScreenContent>
        <AppText role="heading" variant="heading" style={styles.title}>
          You
        </AppText>
        <OfflineBanner />
        <ProfileCard />
        {user.isGuest && <SignInCard />}
        <StatisticsStrip
          statistics={[
            { label: "Calls", value: statistics?.callCount, color: "textBrand" },
            { label: "Minutes spoken", value: statistics?.spokenMinutes, color: "textBrand" },
            { label: "Phrases", value: statistics?.phraseCount, color: "textBrand" },
          ]}
        />
        <LearningSection />
        <HistorySection statistics={statistics} />
        <CallPreferencesSection />
        <PrivacySection />
        <AccountSection />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4 },
});
