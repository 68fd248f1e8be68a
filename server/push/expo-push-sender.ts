import pRetry from "p-retry";
import { z } from "zod";

import type { Environment } from "@/server/config/parse-environment";
import type { Dependencies } from "@/server/dependencies";

import { createExpoPushApi, ExpoPushError, receiptsResponseSchema, ticketsResponseSchema } from "./expo-push-api";
import type { PushMessage, PushSender, PushTicket } from "./push-sender";

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 8_000;

const tokensByProjectSchema = z.record(z.string(), z.array(z.string()));

/** Expo refuses a request that mixes the tokens of several projects, and lists each project's tokens. */
function splitByProject(messages: PushMessage[], error: ExpoPushError): PushMessage[][] {
  const tokenGroups = Object.values(tokensByProjectSchema.parse(error.details));
  return tokenGroups.map((pushTokens) => messages.filter((message) => pushTokens.includes(message.to)));
}

export function createExpoPushSender(
  environment: Environment,
  { clock, logger }: Dependencies<"clock" | "logger">,
): PushSender {
  const api = createExpoPushApi(environment);

  async function requestTickets(messages: PushMessage[]): Promise<PushTicket[]> {
    const { data: tickets } = await api.postJson("/send", messages, ticketsResponseSchema);
    return messages.map((message, index) => ({
      pushToken: message.to,
      ...(tickets[index] ?? { status: "error", errorCode: "MissingTicket" }),
    }));
  }

  function sendWithRetries(messages: PushMessage[], retryUntil: Date): Promise<PushTicket[]> {
    return pRetry(() => requestTickets(messages), {
      retries: Infinity,
      minTimeout: MIN_RETRY_DELAY_MS,
      maxTimeout: MAX_RETRY_DELAY_MS,
      randomize: true,
      maxRetryTime: Math.max(0, retryUntil.getTime() - clock.now().getTime()),
      shouldRetry: ({ error }) => !(error instanceof ExpoPushError) || error.isRetryable,
      onFailedAttempt: ({ error, attemptNumber }) => logger.warn({ error, attemptNumber }, "push request failed"),
    });
  }

  return {
    async sendMessages(messages, retryUntil) {
      try {
        return await sendWithRetries(messages, retryUntil);
      } catch (error) {
        if (!(error instanceof ExpoPushError && error.code === "PUSH_TOO_MANY_EXPERIENCE_IDS")) {
          throw error;
        }
        const batches = splitByProject(messages, error);
        return (await Promise.all(batches.map((batch) => sendWithRetries(batch, retryUntil)))).flat();
      }
    },
    async fetchReceipts(ticketIds) {
      return (await api.postJson("/getReceipts", { ids: ticketIds }, receiptsResponseSchema)).data;
    },
  };
}
