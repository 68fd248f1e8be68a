import { useIsFocused } from "@react-navigation/native";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { TAIL_RADIUS } from "@/components/chat/bubble";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { PALETTE, RADII } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useTheme } from "@/hooks/use-theme";

import { PhotoViewer } from "./photo-viewer";
import type { MessageMedia } from "./thread-items";
import { useMediaSource } from "./use-media-source";

const LONG_EDGE = 220;
/** A panorama's thumbnail is cropped to this. */
const MIN_SHORT_EDGE = 110;

type PhotoBubbleProps = { media: MessageMedia; widthPx: number; heightPx: number };

export function PhotoBubble({ media, widthPx, heightPx }: PhotoBubbleProps): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  // The viewer is a modal, so it would cover a screen that opens over this one, such as an incoming call.
  const isScreenFocused = useIsFocused();
  const source = useMediaSource(media);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const scale = LONG_EDGE / Math.max(widthPx, heightPx);
  const size = { width: Math.max(MIN_SHORT_EDGE, widthPx * scale), height: Math.max(MIN_SHORT_EDGE, heightPx * scale) };
  // An unsent photo can have transparent pixels, which the server makes white.
  const backgroundColor = hasLoaded ? PALETTE.white : colors.borderDefault;
  return (
    <>
      <Touchable
        aria-label="Open photo"
        onPress={() => setIsViewerOpen(true)}
        pressedScale={0.98}
        style={[styles.frame, size, { backgroundColor, borderColor: colors.borderDefault }]}
      >
        {!hasLoaded && <Icon name={isOffline ? "cloud-off" : "image"} size={32} color="textSecondary" />}
        {/* The key remounts an image that has not loaded when the connection returns, which retries it. */}
        <Image
          key={String(isOffline && !hasLoaded)}
          source={source}
          accessibilityLabel="Your photo"
          onLoad={() => setHasLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && isScreenFocused && (
        <PhotoViewer source={source} aspectRatio={widthPx / heightPx} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.card,
    borderBottomRightRadius: TAIL_RADIUS,
  },
});
