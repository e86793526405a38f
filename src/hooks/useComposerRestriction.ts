import { useQuery } from "@tanstack/react-query";
import { QUOTA_QUERY_KEY } from "@/constants/chat";
import { fetchMessageQuota } from "@/services/chat/chatApi";
import type { ComposerRestriction, RoomSchedule } from "@/types/chat";
import { getRefetchDelay } from "@/utils/refetchDelay";
import { useCurrentUser, useIsGuest } from "./useCurrentUser";
import { useIsOnline } from "./useIsOnline";
import { useIsSocketConnected } from "./useSocket";
import { useSuspendedUntil } from "./useSuspension";

/** Returns how many messages a free user may still send today, or null if no limit is known. */
export function useRemainingMessageCount(): number | null {
  const isFreeUser = useCurrentUser()?.is_pro === false;
  const { data: quota } = useQuery({
    queryKey: QUOTA_QUERY_KEY,
    queryFn: fetchMessageQuota,
    enabled: isFreeUser,
    refetchInterval: ({ state }) => getRefetchDelay(state.data?.resets_at),
  });
  return isFreeUser && quota ? quota.remaining_count : null;
}

/** Returns null when the user can write. The lounge has no `schedule`. */
export function useComposerRestriction(schedule?: RoomSchedule): ComposerRestriction | null {
  const isGuest = useIsGuest();
  const suspendedUntil = useSuspendedUntil();
  const remainingCount = useRemainingMessageCount();
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();

  if (schedule?.status === "closed") return { type: "closed" };
  if (schedule?.status === "upcoming") return { type: "upcoming", opensAt: schedule.opens_at };
  if (!isOnline) return { type: "offline" };
  if (isGuest) return { type: "guest" };
  if (suspendedUntil) return { type: "suspended", suspendedUntil };
  if (remainingCount === 0) return { type: "limit" };
  return isConnected ? null : { type: "connecting" };
}
