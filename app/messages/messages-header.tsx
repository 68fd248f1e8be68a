import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Avatar } from "@/components/characters/avatar";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { useStartCall } from "@/hooks/use-start-call";
import { useTheme } from "@/hooks/use-theme";

export function MessagesHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { tutor } = useLearner();
  const { isCallDisabled, startCall } = useStartCall();
  return (
    <View style={[styles.header, { borderBottomColor: colors.borderDefault }]}>
      <Touchable
        accessibilityHint={`Opens ${tutor.name}’s room`}
        onPress={() => navigation.navigate("Room")}
        pressedScale={1}
        style={styles.tutor}
      >
        <Avatar characterId={tutor.id} size={42} />
        <View style={styles.text}>
          <TextWithAiBadge variant="navigationTitle" numberOfLines={1} isScaleLimited>
            {tutor.name}
          </TextWithAiBadge>
          <AppText variant="caption" weight="medium" color="textSecondary" numberOfLines={1} isScaleLimited>
            Your tutor in {tutor.city}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="call"
        label={`Call ${tutor.name}`}
        variant="tinted"
        isDisabled={isCallDisabled}
        onPress={startCall}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  tutor: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
