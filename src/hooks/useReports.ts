import { useMutation, useQueryClient } from "@tanstack/react-query";
import { COMMUNITY_QUERY_KEY } from "@/constants/community";
import { createReport } from "@/services/reportService";
import { refreshProfileAfterRefusal } from "./useSuspension";

export function useCreateReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createReport,
    // This report may be the one that hides the item.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY }),
    onError: refreshProfileAfterRefusal,
  });
}
