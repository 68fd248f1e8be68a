import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = { Home: undefined; Messages: undefined; You: undefined };

export type StackParams = {
  Launch: undefined;
  Welcome: undefined;
  Onboarding: undefined;
  SignIn: undefined;
  TutorReveal: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Room: undefined;
  Call: { ringingCallId?: string };
  /** `shouldAccept` is true when Accept was pressed on the notification. */
  IncomingCall: { callId: string; shouldAccept?: boolean };
  Summary: { callId: string; isAfterCall?: boolean };
  /** With `nextAction`, a purchase continues to that action instead of going back. */
  Paywall: { nextAction?: "call" };
  Schedule: undefined;
  Recordings: undefined;
  Recording: { callId: string };
  Goal: undefined;
  Phrasebook: undefined;
  Memory: undefined;
  ChangeTutor: undefined;
};

export type ScreenProps<RouteName extends keyof StackParams> = NativeStackScreenProps<StackParams, RouteName>;
