import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { HomeScreen } from "@/app/home/home-screen";
import { MessagesScreen } from "@/app/messages/messages-screen";
import { YouScreen } from "@/app/you/you-screen";
import type { TabParams } from "@/lib/routes";

import { TabBar } from "./tab-bar";

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="You" component={YouScreen} />
    </Tabs.Navigator>
  );
}
