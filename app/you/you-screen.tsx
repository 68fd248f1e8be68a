import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { ListRow } from "@/components/list-row";
import { OfflineBanner } from "@/components/offline-banner";
import { RowGroup } from "@/components/row-group";
import { Screen, ScreenContent } from "@/components/screen";
import { type Statistic, StatisticsStrip } from "@/components/statistics-strip";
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

function buildStatistic(value: number | undefined, singularLabel: string, pluralLabel: string): Statistic {
  return { label: value === 1 ? singularLabel : pluralLabel, value, color: "textBrand" };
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
            buildStatistic(statistics?.callCount, "Call", "Calls"),
            buildStatistic(statistics?.spokenMinutes, "Minute spoken", "Minutes spoken"),
            buildStatistic(statistics?.phraseCount, "Phrase", "Phrases"),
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
