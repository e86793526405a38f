import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { COMMUNITY_QUERY_KEY } from "@/constants/community";
import { blockUser, fetchBlockedUsers, unblockUser } from "@/services/blockService";
import type { Author } from "@/types/moderation";
import { useIsGuest } from "./useCurrentUser";

const BLOCKS_QUERY_KEY = ["blocks"];

export function useBlockedUsers() {
  const isGuest = useIsGuest();
  return useQuery({ queryKey: BLOCKS_QUERY_KEY, queryFn: fetchBlockedUsers, enabled: !isGuest });
}

/** The server omits blocked users' content. This set hides what was loaded before the block. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const { data: blockedUsers } = useBlockedUsers();
  return useMemo(() => new Set(blockedUsers?.map((user) => user.id)), [blockedUsers]);
}

export function useSetBlocked() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ user, isBlocked }: { user: Author; isBlocked: boolean }) =>
      isBlocked ? blockUser(user.id) : unblockUser(user.id),
    onSuccess: (_result, { user, isBlocked }) => {
      queryClient.setQueryData<Author[]>(BLOCKS_QUERY_KEY, (blockedUsers = []) => {
        const otherUsers = blockedUsers.filter(({ id }) => id !== user.id);
        return isBlocked ? [user, ...otherUsers] : otherUsers;
      });
      void queryClient.invalidateQueries({ queryKey: BLOCKS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
    },
  });
}

export function useUnblockedItems<Item extends { author: Author }>(items: Item[]): Item[] {
  const blockedUserIds = useBlockedUserIds();
  return useMemo(
    () => items.filter(({ author }) => !blockedUserIds.has(author.id)),
    [items, blockedUserIds],
  );
}
