import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { createCheckIn, fetchAchievements, fetchCheckedInGameIds } from "@/services/checkInService";
import { useAdapters } from "./useAdapters";
import { useIsGuest } from "./useCurrentUser";

const CHECK_INS_KEY = "check-ins";

/** Empty for a guest, and until loaded. */
export function useCheckedInGameIds(season: number): string[] {
  const { data = [] } = useQuery({
    queryKey: [CHECK_INS_KEY, season],
    queryFn: () => fetchCheckedInGameIds(season),
    enabled: !useIsGuest(),
  });
  return data;
}

export function useAchievements() {
  return useQuery({ queryKey: [CHECK_INS_KEY, "achievements"], queryFn: fetchAchievements });
}

export function useCreateCheckIn() {
  const { locationProvider } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (gameId: string) =>
      createCheckIn(gameId, await locationProvider.getCurrentPosition()),
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    // A failure can also mean that the check-in exists: a duplicate, or a lost response.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [CHECK_INS_KEY] }),
  });
}
