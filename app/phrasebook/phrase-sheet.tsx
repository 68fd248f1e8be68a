import { type ReactElement, useState } from "react";

import { usePracticeAudio } from "@/app/practice/practice-audio";
import { PracticeCard } from "@/app/practice/practice-card";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { MicrophoneBanner } from "@/components/microphone-banner";
import { OfflineBanner } from "@/components/offline-banner";
import { Sheet } from "@/components/sheet";
import { TextLink } from "@/components/text-link";
import type { Phrase } from "@/shared/api/phrases";

import { PhraseDetails } from "./phrase-details";
import { useDeletePhrase } from "./phrase-queries";

/** Both steps return a `Sheet`, so the modal stays mounted: iOS cannot present one modal while it dismisses another. */
export function PhraseSheet({ phrase, onClose }: { phrase: Phrase; onClose(): void }): ReactElement {
  const audio = usePracticeAudio();
  const deletion = useDeletePhrase();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (isConfirmingDeletion) {
    const footer = (
      <>
        <Button
          variant="destructive"
          label="Delete"
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate(phrase.id, { onSuccess: onClose })}
        />
        <Button variant="text" label="Keep it" onPress={() => setIsConfirmingDeletion(false)} />
      </>
    );
    return (
      <Sheet title="Delete this phrase?" onClose={onClose} footer={footer}>
        <AppText color="textSecondary">It leaves your phrasebook and won’t come up for review.</AppText>
        <Card>
          <AppText variant="frenchList" isFrench>
            {phrase.phrase}
          </AppText>
        </Card>
        <ErrorBanner error={deletion.error} />
      </Sheet>
    );
  }

  const deleteLink = <TextLink label="Delete phrase" color="textError" onPress={() => setIsConfirmingDeletion(true)} />;
  return (
    <Sheet title="Practice" onClose={onClose} footer={deleteLink}>
      <OfflineBanner description="Connect to listen and get a score." />
      <MicrophoneBanner description="Turn it on to practice." />
      <PracticeCard phrase={phrase.phrase} translation={phrase.gloss ?? ""} audio={audio} onClose={onClose} />
      <PhraseDetails phrase={phrase} />
    </Sheet>
  );
}
