import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import { ToastContext } from "@/hooks/use-toast";

import { AppText } from "./app-text";
import { FadeIn } from "./fade-in";

const TOAST_DURATION_MS = 4_000;
const HEADER_HEIGHT = 60;

/** Shows the messages of `useToast` under the header, where the keyboard cannot cover them. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);
  useEffect(() => {
    const timeout = toast && setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <FadeIn
          key={toast.message}
          role="alert"
          riseDistance={-16}
          style={[styles.toast, { top: insets.top + HEADER_HEIGHT, backgroundColor: colors.textPrimary }]}
        >
          <AppText variant="rowLabel" color="screenBackground" isCentered>
            {toast.message}
          </AppText>
        </FadeIn>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    borderRadius: RADII.row,
    padding: 14,
    pointerEvents: "none",
  },
});
