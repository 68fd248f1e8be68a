export type AiStage = "transcription" | "chat" | "speech";

type AiErrorOptions = { isRetryable: boolean; serviceCode?: string; retryAfterMs?: number; cause?: unknown };

export class AiError extends Error {
  readonly stage: AiStage;
  readonly isRetryable: boolean;
  /** The `error.code` that the service sent, such as `insufficient_quota`. */
  readonly serviceCode: string | undefined;
  readonly retryAfterMs: number;

  constructor(stage: AiStage, message: string, options: AiErrorOptions) {
    super(message, { cause: options.cause });
    this.stage = stage;
    this.isRetryable = options.isRetryable;
    this.serviceCode = options.serviceCode;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}
