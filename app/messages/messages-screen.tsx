import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Screen } from "@/components/screen";

import { MessageComposer } from "./compose/message-composer";
import { useThread } from "./message-queries";
import { MessagesBanner } from "./messages-banner";
import { MessagesHeader } from "./messages-header";
import { Thread } from "./thread/thread";
import { usePaywallOnRefusal } from "./use-plan-gate";
import { useMarkAsRead } from "./use-unread-count";

export function MessagesScreen(): ReactElement {
  const { refetch } = useThread();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useMarkAsRead();
  usePaywallOnRefusal();
  return (
    <Screen edges={["top"]}>
      {/* The padding is the keyboard's overlap with this view, which leaves out the tab bar. The view measures itself
          against its parent, so that parent must start at the top of the window. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <MessagesHeader />
        <MessagesBanner />
        <View style={styles.thread}>
          <Thread />
        </View>
        <MessageComposer />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  thread: { flex: 1, overflow: "hidden" },
});
