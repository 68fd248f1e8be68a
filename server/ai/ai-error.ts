export type AiStage = "transcription" | "chat" | "speech";

export class AiError extends Error {
  readonly stage: AiStage;
  readonly isRetryable: boolean;

  constructor(stage: AiStage, message: string, options: { isRetryable: boolean; cause?: unknown }) {
    super(message, { cause: options.cause });
    this.stage = stage;
    this.isRetryable = options.isRetryable;
  }
}
