import type { ApiClient } from "./api-client";
import { hasErrorCode } from "./request-errors";

/** Deletes `path`. A 404 is a success: another device, or a request whose response was lost, has already deleted it. */
export async function deleteResource(api: ApiClient, path: string): Promise<void> {
  try {
    await api.sendRequest("DELETE", path);
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) {
      throw error;
    }
  }
}
