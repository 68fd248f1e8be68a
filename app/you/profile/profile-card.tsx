import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { InitialAvatar } from "@/components/initial-avatar";
import { useLearner } from "@/hooks/use-learner";

import { NameSheet } from "./name-sheet";

export function ProfileCard(): ReactElement {
  const { user } = useLearner();
  const [isEditing, setIsEditing] = useState(false);
  const [draftName, setDraftName] = useState<string>();

  function finishEditing(): void {
    setIsEditing(false);
    setDraftName(undefined);
  }

  return (
    <>
      <Card style={styles.card}>
        <InitialAvatar name={user.displayName} size={64} />
        <View style={styles.text}>
          <AppText variant="title" isScaleLimited>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" isScaleLimited>
            {user.email ?? "Guest"}
          </AppText>
        </View>
        <IconButton icon="edit" label="Edit name" tone="brand" onPress={() => setIsEditing(true)} />
      </Card>
      {isEditing && (
        <NameSheet
          name={draftName ?? user.displayName}
          onChangeName={setDraftName}
          onSaved={finishEditing}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14, paddingRight: 8 },
  text: { flex: 1 },
});
