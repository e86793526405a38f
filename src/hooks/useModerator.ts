import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { COMMUNITY_QUERY_KEY } from "@/constants/community";
import * as moderatorService from "@/services/moderatorService";
import { showSnackbar } from "@/stores/snackbarStore";
import type { ActionKind, NewsDraft, ReviewItem, ReviewQueueName } from "@/types/moderation";
import { createPaginationOptions } from "@/utils/pagination";
import { useCurrentUser } from "./useCurrentUser";
import { useErrorSnackbar } from "./useErrorMessage";
import { refreshProfileAfterRefusal } from "./useSuspension";

const MODERATION_KEY = [...COMMUNITY_QUERY_KEY, "moderation"];

export function useIsModerator(): boolean {
  return useCurrentUser()?.role === "moderator";
}

/** The server does not keep a display name that was reset. */
export function isUndoable(kind: ActionKind): boolean {
  return kind !== "reset_name";
}

export function useReviewCounts() {
  return useQuery({
    queryKey: [...MODERATION_KEY, "counts"],
    queryFn: moderatorService.fetchReviewCounts,
  });
}

/** The queue is not polled, because a reordering could move another item under a press. */
export function useReviewQueue(name: ReviewQueueName) {
  return useQuery({
    queryKey: [...MODERATION_KEY, "queue", name],
    queryFn: () => moderatorService.fetchReviewQueue(name),
  });
}

export function useRefreshModeration(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
}

export function useReviewContext({ target_type, target_id }: ReviewItem) {
  return useQuery({
    queryKey: [...MODERATION_KEY, "context", target_type, target_id],
    queryFn: () => moderatorService.fetchReviewContext(target_type, target_id),
  });
}

export function useModeratorActions() {
  return useInfiniteQuery({
    queryKey: [...MODERATION_KEY, "actions"],
    ...createPaginationOptions(moderatorService.fetchActions),
  });
}

/** Reports the result in a snackbar with Undo, which outlives the card of the decided item. */
export function useDecision() {
  const { t } = useTranslation();
  const onSettled = useActionSettledHandler();
  const onError = useErrorSnackbar();
  const { mutate: undoAction } = useMutation({
    mutationFn: moderatorService.undoAction,
    onSuccess: () => showSnackbar(t("moderator.history.undone")),
    onError,
    onSettled,
  });
  return useMutation({
    mutationFn: moderatorService.applyDecision,
    onSuccess: ({ action_id }, { decision }) => {
      const action = { label: t("moderator.history.undo"), onPress: () => undoAction(action_id) };
      showSnackbar(t(`moderator.actions.${decision}`), isUndoable(decision) ? { action } : {});
    },
    onError,
    onSettled,
  });
}

export function useUndoAction() {
  return useMutation({
    mutationFn: moderatorService.undoAction,
    onSettled: useActionSettledHandler(),
  });
}

/** Every attempt from one form has the same id, because a failed one may have been published. */
export function usePublishNews() {
  const [actionId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (draft: NewsDraft) =>
      moderatorService.publishNews({ ...draft, action_id: actionId }),
    onSettled: useActionSettledHandler(),
  });
}

export function usePublishThemeDays() {
  return useMutation({
    mutationFn: moderatorService.publishThemeDays,
    onSettled: useActionSettledHandler(),
  });
}

export function useRemoveThemeDay() {
  return useMutation({
    mutationFn: moderatorService.removeThemeDay,
    onSettled: useActionSettledHandler(),
  });
}

/** An action can change chat, Swap, news and the schedule; a refusal means that a queue is stale. */
function useActionSettledHandler(): (result: unknown, error: unknown) => void {
  const queryClient = useQueryClient();
  return (_result, error) => {
    void queryClient.invalidateQueries();
    refreshProfileAfterRefusal(error);
  };
}
