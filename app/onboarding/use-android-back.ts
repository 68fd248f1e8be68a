import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's back button call `onBack` instead of closing the app. */
export function useAndroidBack(onBack: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, []);
}
