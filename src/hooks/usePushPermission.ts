import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { PushPermission } from "@/adapters/push";
import { useAdapters } from "./useAdapters";

const PERMISSION_KEY = ["push-permission"];

/** Is read again on foreground, because the fan can change it in the phone's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: "always",
    staleTime: 0,
  }).data;
}

export function useRequestPushPermission() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}
