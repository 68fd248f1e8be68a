import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { PermissionStatus } from "@/lib/services/media-audio";

/**
 * Returns the status, undefined until it has been read, and its setter. The status is read again on each foreground,
 * so a change in the system settings applies at once.
 */
export function usePermissionStatus(
  permissionName: "microphone" | "notifications",
  readStatus: () => Promise<PermissionStatus>,
): [PermissionStatus | undefined, (status: PermissionStatus) => void] {
  const queryClient = useQueryClient();
  const queryKey = ["permission", permissionName];
  const { data } = useQuery({ queryKey, queryFn: readStatus, networkMode: "always", staleTime: 0 });
  return [data, (status) => queryClient.setQueryData(queryKey, status)];
}
