import AsyncStorage from "@react-native-async-storage/async-storage";

import { type OutboxEntry, outboxEntrySchema } from "./outbox-entry";

const STORAGE_KEY = "message-outbox";

export async function readOutboxEntries(): Promise<OutboxEntry[]> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? [] : outboxEntrySchema.array().parse(JSON.parse(json));
}

export function writeOutboxEntries(entries: OutboxEntry[]): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
}
