import { openURL } from "expo-linking";

import { useServices } from "./use-services";
import { useToast } from "./use-toast";

/** Returns a function that opens one of the server's public pages in the system's browser. */
export function useOpenPage(): (page: "privacy" | "terms") => void {
  const { apiUrl } = useServices();
  const showToast = useToast();
  return (page) => {
    const url = `${apiUrl}/${page}`;
    openURL(url).catch(() => showToast(`We couldn’t open ${url}`));
  };
}
