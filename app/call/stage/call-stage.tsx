import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { PALETTE } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useTheme } from "@/hooks/use-theme";

import { useCallController, useCallState } from "../call-context";
import { CallHeader } from "./call-header";
import { CallRoom } from "./call-room";
import { CallTimer } from "./call-timer";
import { calculateRoomFraming } from "./room-framing";
import { Scrim } from "./scrim";
import { TimeWarning } from "./time-warning";
import { selectOpenCall, selectVisibleBoardEntry } from "../state/selectors";

/** The space under the header that the tutor's face keeps. Text scrolls instead of taking it. */
const MIN_FACE_HEIGHT = 104;

/** The header and the room. It takes the height that the captions, the card and the controls leave. */
export function CallStage(): ReactElement {
  const { colors } = useTheme();
  const { store } = useCallController();
  const openCard = useCallState((state) => state.openCard);
  const hasBoardEntry = useCallState((state) => selectVisibleBoardEntry(state) !== undefined);
  const isNearTimeLimit = useCallState((state) => state.isNearTimeLimit);
  const call = useCallState(selectOpenCall);
  const [stageSize, handleStageLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();

  return (
    <View
      onLayout={handleStageLayout}
      style={[styles.stage, { minHeight: (headerSize?.height ?? 0) + MIN_FACE_HEIGHT }]}
    >
      {stageSize && headerSize && (
        <CallRoom {...calculateRoomFraming(stageSize, headerSize.height, openCard !== null)} />
      )}
      <Scrim color={colors.screenBackground} opaqueEdge="bottom" bottom={-1} height="13%" />
      <View onLayout={handleHeaderLayout}>
        <CallHeader>
          {hasBoardEntry && openCard !== "board" && (
            <IconButton
              icon="co-present"
              label="Show whiteboard"
              onPress={() => store.dispatch({ type: "card_opened", card: "board" })}
            />
          )}
          <CallTimer />
        </CallHeader>
        {call && isNearTimeLimit && <TimeWarning call={call} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, overflow: "hidden", backgroundColor: PALETTE.night },
});
