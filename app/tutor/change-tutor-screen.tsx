import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { OfflineBanner } from "@/components/offline-banner";
import { Screen, ScreenContent, ScreenFooter } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { ScrollFade } from "@/components/scroll-fade";
import { useUpdateAccount } from "@/hooks/account-queries";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useLearner } from "@/hooks/use-learner";
import { useToast } from "@/hooks/use-toast";
import { playHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/lib/routes";

import { Globe } from "./globe/globe";
import { NightSky } from "./night-sky";
import { TutorPicker } from "./tutor-picker";
import { TutorProfile } from "./tutor-profile";

const INITIAL_SPIN_DEGREES = 90;

export function ChangeTutorScreen({ navigation }: ScreenProps<"ChangeTutor">): ReactElement {
  const { tutor: currentTutor } = useLearner();
  const [selectedTutor, setSelectedTutor] = useState(currentTutor);
  const accountUpdate = useUpdateAccount();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const isCurrentTutor = selectedTutor.id === currentTutor.id;

  function confirmChange(): void {
    playHaptic("success");
    showToast(`${selectedTutor.name} is now your tutor.`);
    navigation.goBack();
  }

  return (
    <Screen background={<NightSky />}>
      <ScreenHeader title="Change tutor" />
      <ScreenContent contentContainerStyle={styles.content}>
        <OfflineBanner description="Connect to change your tutor." />
        <Globe tutor={selectedTutor} initialSpinDegrees={INITIAL_SPIN_DEGREES} />
        <TutorPicker selectedTutor={selectedTutor} onSelect={setSelectedTutor} />
        <TutorProfile tutor={selectedTutor} />
      </ScreenContent>
      <ScrollFade />
      <ScreenFooter style={styles.footer}>
        <ErrorBanner error={accountUpdate.error} />
        <Button
          variant="main"
          label={isCurrentTutor ? `${selectedTutor.name} is your tutor` : `Switch to ${selectedTutor.name}`}
          isDisabled={isCurrentTutor || isOffline}
          isBusy={accountUpdate.isPending}
          onPress={() => accountUpdate.mutate({ tutorPersonaId: selectedTutor.id }, { onSuccess: confirmChange })}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          Your progress and memories come with you.
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 10, paddingBottom: 12 },
  footer: { paddingTop: 2 },
});
