import { getExpectedAnswer } from "./expected-answer";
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
  const chatModel = createFakeChatModel(aiControls);
  return {
    aiControls,
    transcriber: createFakeTranscriber(aiControls, () => getExpectedAnswer(chatModel)),
    chatModel,
    speechSynthesizer: createFakeSpeechSynthesizer(aiControls),
  };
}
