import { createFakeChatModel, type FakeChatModel } from "./fake-chat-model";
import { createFakeControls, type FakeControls } from "./fake-controls";
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from "./fake-speech-synthesizer";
import { createFakeTranscriber, type FakeTranscriber } from "./fake-transcriber";

export type FakeAi = {
  aiControls: FakeControls;
  transcriber: FakeTranscriber;
  chatModel: FakeChatModel;
  speechSynthesizer: FakeSpeechSynthesizer;
};

export function createFakeAi(): FakeAi {
  const aiControls = createFakeControls();
  return {
    aiControls,
    transcriber: createFakeTranscriber(aiControls),
    chatModel: createFakeChatModel(aiControls),
    speechSynthesizer: createFakeSpeechSynthesizer(aiControls),
  };
}
