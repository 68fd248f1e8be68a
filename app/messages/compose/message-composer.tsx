import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/banner";
import { Composer } from "@/components/chat/composer";
import type { VoiceClip } from "@/components/chat/voice-recorder";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { useToast } from "@/hooks/use-toast";
import type { PhotoSource } from "@/lib/services/media-files";
import { messageTextSchema } from "@/shared/api/fields";

import { useOutbox } from "../outbox/use-outbox";
import { usePlanGate } from "../use-plan-gate";
import { PhotoDraftPreview } from "./photo-draft-preview";
import { PhotoSourceMenu } from "./photo-source-menu";
import { usePhotoDraft } from "./use-photo-draft";
import { useTextDraft } from "./use-text-draft";

export function MessageComposer(): ReactElement {
  const { colors } = useTheme();
  const { mediaFiles } = useServices();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const outbox = useOutbox();
  const runWithPlan = usePlanGate();
  const photoDraft = usePhotoDraft();
  const [text, setText] = useTextDraft();
  const [isMenuRequested, setIsMenuRequested] = useState(false);
  const isMenuOpen = isMenuRequested && !isOffline;
  const parsedText = messageTextSchema.nullable().safeParse(text.trim() || null);

  function sendDraft(): void {
    void outbox.enqueueMessage({ text: parsedText.data ?? null, media: photoDraft.photo });
    setText("");
    photoDraft.clearDraft();
    setIsMenuRequested(false);
  }

  async function sendVoiceNote({ uri, durationMs, waveform }: VoiceClip): Promise<void> {
    const fileId = await mediaFiles.persistFile(uri);
    await outbox.enqueueMessage({ text: null, media: { fileId, attachment: { kind: "voice", durationMs, waveform } } });
  }

  function pickPhoto(source: PhotoSource): void {
    setIsMenuRequested(false);
    photoDraft.pickPhoto(source);
  }

  return (
    <View style={[styles.bar, { borderTopColor: colors.borderDefault }]}>
      <PhotoDraftPreview {...photoDraft} />
      {parsedText.error?.issues.map(({ message }) => (
        <Banner key={message} tone="error" title={message} />
      ))}
      {isMenuOpen && <PhotoSourceMenu onSelect={pickPhoto} />}
      <Composer
        label="Message"
        placeholder={photoDraft.photo ? "Add a caption" : "Write in French or English"}
        multiline
        // An English keyboard would correct French words into English ones.
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSend={() => runWithPlan(sendDraft)}
        onSendClip={(clip) => sendVoiceNote(clip).catch(() => showToast("We couldn’t save that voice note."))}
        leadingAction={{
          icon: isMenuOpen ? "close" : "add-photo-alternate",
          label: isMenuOpen ? "Close photo options" : "Add a photo",
          onPress: () => setIsMenuRequested(!isMenuOpen),
          isDisabled: isOffline,
          isBusy: photoDraft.isPreparing,
        }}
        hasAttachment={photoDraft.photo !== null}
        isVoiceDisabled={isOffline}
        isSendDisabled={!parsedText.success || photoDraft.isPreparing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: 12, paddingVertical: 8, borderTopWidth: 1 },
});
