import { type ReactElement, useContext } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { PracticeCard } from "@/app/practice/practice-card";
import { isGoodScore } from "@/app/practice/practice-feedback";
import { FadeIn } from "@/components/fade-in";
import type { Hint } from "@/shared/call-protocol";

import { useCallController, useCallState } from "../call-context";
import { IsCompactContext } from "../call-layout";
import { CaptionList } from "./caption-list";
import { type CaptionSize, TutorCaption } from "./captions";
import { Whiteboard } from "./whiteboard";
import { selectLastTutorLine, selectOpenCall, selectVisibleBoardEntry } from "../state/selectors";

function LatestSentence({ size }: { size: CaptionSize }): ReactElement | undefined {
  const line = useCallState(selectLastTutorLine);
  return (
    line && (
      <ScrollView key={line.seq} alwaysBounceVertical={false} indicatorStyle="white" style={styles.latestSentence}>
        <TutorCaption lines={[line]} size={size} />
      </ScrollView>
    )
  );
}

function HintCard({ hint }: { hint: Hint }): ReactElement {
  const { practiceAudio, store } = useCallController();
  const isCompact = useContext(IsCompactContext);
  const call = useCallState(selectOpenCall);
  return (
    <FadeIn style={styles.hintCard}>
      <PracticeCard
        title="Say it like this"
        phrase={hint.fr}
        translation={hint.en}
        callId={call?.id}
        audio={practiceAudio}
        isCompact={isCompact}
        onScored={({ score }) =>
          store.dispatch({ type: "practice_changed", status: isGoodScore(score) ? "passed" : "reviewing" })
        }
        onClose={() => store.dispatch({ type: "card_closed" })}
      />
    </FadeIn>
  );
}

/** The captions, or the open card with the tutor's latest sentence. */
export function Conversation(): ReactElement {
  const { store } = useCallController();
  const isCompact = useContext(IsCompactContext);
  const boardEntry = useCallState((state) => state.openCard === "board" && selectVisibleBoardEntry(state));
  const hint = useCallState((state) => state.openCard === "hint" && state.hint);
  const isPracticing = useCallState((state) => state.practiceStatus !== "none");
  const hasNotice = useCallState((state) => state.notice !== null);

  if (boardEntry) {
    return (
      <>
        <Whiteboard key={boardEntry.seq} entry={boardEntry} onClose={() => store.dispatch({ type: "card_closed" })} />
        <LatestSentence size={isCompact ? "small" : "medium"} />
      </>
    );
  }
  if (hint) {
    // A compact screen has no space for a notice, the sentence and the card together.
    const isSentenceHidden = isPracticing || (isCompact && hasNotice);
    return (
      <>
        {!isSentenceHidden && <LatestSentence size="small" />}
        <HintCard key={hint.fr} hint={hint} />
      </>
    );
  }
  return <CaptionList />;
}

const styles = StyleSheet.create({
  // When both overflow, the sentence shrinks more than the card.
  latestSentence: { flexGrow: 0, flexShrink: 20, minHeight: 44, marginHorizontal: 4 },
  hintCard: { flexShrink: 1 },
});
