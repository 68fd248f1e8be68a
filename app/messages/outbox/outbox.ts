import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppServices } from "@/lib/app-services";
import type { Message } from "@/shared/api/messages";

import type { MessageContent, OutboxEntry } from "./outbox-entry";
import { convertToFailure, postMessage, uploadLocalMedia } from "./outbox-requests";
import { readOutboxEntries, writeOutboxEntries } from "./outbox-storage";

/** Covers a request that fails without the app going offline: a truncated response, or a token replaced at sign-in. */
const RETRY_INTERVAL_MS = 5_000;

/** Stores each message on the phone, then sends the stored messages one at a time, oldest first. */
export type Outbox = {
  store: StoreApi<OutboxEntry[]>;
  /** Returns a function that stops sending, after which nothing more is written to storage. */
  startSending(): () => void;
  enqueueMessage(content: MessageContent): Promise<void>;
  retryMessages(shouldRetry: (entry: OutboxEntry) => boolean): Promise<void>;
  deleteMessage(id: string): Promise<void>;
};

type OutboxListeners = {
  onSent(message: Message): Promise<void>;
  /** The outbox goes on sending from memory. */
  onStorageError(): void;
};

export function createOutbox(
  services: Pick<AppServices, "api" | "mediaFiles">,
  { onSent, onStorageError }: OutboxListeners,
): Outbox {
  const { api, mediaFiles } = services;
  const store = createStore<OutboxEntry[]>(() => []);
  const restoration = readOutboxEntries().then((entries) => store.setState(entries, true), onStorageError);
  let lastFlush = restoration;
  let isRunning = false;

  async function updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    await restoration;
    store.setState(update, true);
    if (isRunning) {
      await writeOutboxEntries(store.getState()).catch(onStorageError);
    }
  }

  function updateEntry(id: string, changes: Partial<OutboxEntry>): Promise<void> {
    return updateEntries((entries) => entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  }

  async function deleteMessage(id: string): Promise<void> {
    const media = store.getState().find((entry) => entry.id === id)?.media;
    await updateEntries((entries) => entries.filter((entry) => entry.id !== id));
    if (media) {
      mediaFiles.deleteFile(mediaFiles.getPersistedUri(media.fileId));
    }
  }

  /** Sends the entry's next request: the upload if it has a file without a key, or else the message. */
  async function sendNextRequest(entry: OutboxEntry): Promise<void> {
    if (entry.media && !entry.mediaKey) {
      await updateEntry(entry.id, { mediaKey: await uploadLocalMedia(services, entry.media) });
      return;
    }
    const result = await postMessage(api, entry);
    if (result === "upload_expired") {
      await updateEntry(entry.id, { mediaKey: null });
    } else if (isRunning) {
      await onSent(result);
      await deleteMessage(entry.id);
    }
  }

  function findSendableEntry(): OutboxEntry | undefined {
    return isRunning && onlineManager.isOnline() ? store.getState().find((entry) => !entry.failure) : undefined;
  }

  async function flushEntries(): Promise<void> {
    for (let entry = findSendableEntry(); entry; entry = findSendableEntry()) {
      try {
        await sendNextRequest(entry);
      } catch (error) {
        const failure = convertToFailure(error, entry);
        if (!failure) {
          return;
        }
        await updateEntry(entry.id, { failure });
      }
    }
  }

  function scheduleFlush(): void {
    lastFlush = lastFlush.then(flushEntries);
  }

  return {
    store,
    startSending() {
      isRunning = true;
      scheduleFlush();
      const unsubscribeFromNetwork = onlineManager.subscribe(scheduleFlush);
      const retryInterval = setInterval(scheduleFlush, RETRY_INTERVAL_MS);
      return () => {
        isRunning = false;
        unsubscribeFromNetwork();
        clearInterval(retryInterval);
      };
    },
    async enqueueMessage(content) {
      const entry = {
        ...content,
        id: randomUUID(),
        mediaKey: null,
        failure: null,
        createdAt: new Date().toISOString(),
      };
      await updateEntries((entries) => [...entries, entry]);
      scheduleFlush();
    },
    async retryMessages(shouldRetry) {
      await updateEntries((entries) =>
        entries.map((entry) => (shouldRetry(entry) ? { ...entry, failure: null } : entry)),
      );
      scheduleFlush();
    },
    deleteMessage,
  };
}
