import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import type { z } from "zod";

/** A value on this phone. It survives a restart and is deleted at sign-out. `schema` must accept every released shape. */
export type StoredValue<Value> = { key: string; schema: z.ZodType<Value>; defaultValue: Value };

async function readStoredValue<Value>({ key, schema, defaultValue }: StoredValue<Value>): Promise<Value> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? defaultValue : schema.catch(defaultValue).parse(JSON.parse(json));
}

/** Returns the value, undefined until it has been read, and its setter. Updates render on the next tick. */
export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): [Value | undefined, (value: Value) => Promise<void>] {
  const { key, defaultValue } = storedValue;
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: ["stored-value", key],
    queryFn: () => readStoredValue(storedValue),
    networkMode: "always",
    staleTime: "static",
  });
  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(["stored-value", key], value);
      return AsyncStorage.setItem(key, JSON.stringify(value));
    },
    [key, queryClient],
  );
  // Screens wait for the value, so a failed read must not leave it undefined.
  return [isError ? defaultValue : data, setValue];
}
