import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";

import type { StackParams } from "@/lib/routes";

export const Stack = createNativeStackNavigator<StackParams>();

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, animation: "slide_from_right" };
