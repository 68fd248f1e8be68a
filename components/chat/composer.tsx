import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppTextInput, type AppTextInputProps } from "@/components/app-text-input";
import { DoubleTapGuard } from "@/components/double-tap-guard";
import { IconButton, type IconButtonProps } from "@/components/icon-button";
import { MicrophoneBanner } from "@/components/microphone-banner";
import { MIN_TOUCH_SIZE } from "@/constants/theme";

import { InputPill } from "./input-pill";
import { RecordingMeter } from "./recording-meter";
import { useVoiceRecorder } from "./use-voice-recorder";
import type { VoiceClip } from "./voice-recorder";

type ComposerProps = Omit<AppTextInputProps, "style"> & {
  /** The field's accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSend(): void;
  /** The receiver owns the clip's file, and deletes it through `MediaFiles`. */
  onSendClip(clip: VoiceClip): void;
  leadingAction?: Pick<IconButtonProps, "icon" | "label" | "onPress" | "isDisabled" | "isBusy">;
  /** Shows Send while the field is empty. */
  hasAttachment?: boolean;
  isVoiceDisabled?: boolean;
  isSendDisabled?: boolean;
};

function ComposerPill({
  label,
  onSend,
  onSendClip,
  leadingAction,
  hasAttachment,
  isVoiceDisabled,
  isSendDisabled,
  onPermissionDenied,
  ...inputProps
}: ComposerProps & { onPermissionDenied(): void }): ReactElement {
  const recorder = useVoiceRecorder({ onSendClip, onPermissionDenied });
  const hasContent = hasAttachment || inputProps.value.trim() !== "";

  if (recorder.state.status !== "idle") {
    return (
      <InputPill>
        <IconButton icon="delete-outline" label="Cancel recording" tone="error" onPress={recorder.discardClip} />
        <RecordingMeter {...recorder.state} />
        <IconButton
          icon="arrow-upward"
          label="Send recording"
          variant="gradient"
          isDisabled={isSendDisabled || !recorder.canSendClip}
          onPress={recorder.sendClip}
        />
      </InputPill>
    );
  }
  return (
    <InputPill>
      {leadingAction && <IconButton tone="brand" {...leadingAction} />}
      <AppTextInput
        aria-label={label}
        returnKeyType={inputProps.multiline ? "default" : "send"}
        onSubmitEditing={hasContent && !isSendDisabled ? onSend : undefined}
        {...inputProps}
        style={[styles.input, !leadingAction && styles.inputAtEdge]}
      />
      {hasContent ? (
        <IconButton icon="arrow-upward" label="Send" variant="gradient" isDisabled={isSendDisabled} onPress={onSend} />
      ) : (
        <DoubleTapGuard>
          <IconButton
            icon="mic"
            label="Record your voice"
            variant="tinted"
            isDisabled={isVoiceDisabled}
            onPress={recorder.startRecording}
          />
        </DoubleTapGuard>
      )}
    </InputPill>
  );
}

/** A pill with a text field. It offers the microphone while the field is empty, and Send otherwise. */
export function Composer({ onChangeText, ...pillProps }: ComposerProps): ReactElement {
  const [isBannerVisible, setIsBannerVisible] = useState(false);

  function changeText(text: string): void {
    setIsBannerVisible(false);
    onChangeText(text);
  }

  return (
    <>
      {isBannerVisible && <MicrophoneBanner description="You can still type." />}
      <ComposerPill {...pillProps} onChangeText={changeText} onPermissionDenied={() => setIsBannerVisible(true)} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, maxHeight: 124, paddingVertical: 12, paddingHorizontal: 0 },
  inputAtEdge: { marginLeft: 14 },
});
