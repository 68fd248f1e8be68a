import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { useToast } from "@/hooks/use-toast";

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions",
});

/** Returns a function that opens the store's page for changing or cancelling subscriptions. */
export function useOpenStoreSubscriptions(): () => void {
  const showToast = useToast();
  return () => {
    openURL(STORE_SUBSCRIPTIONS_URL).catch(() => showToast("Open Subscriptions in your phone’s app store."));
  };
}
