import type {
  ActionReceipt,
  ContextEntry,
  DecisionRequest,
  ModeratorActionPage,
  NewsPublication,
  ReviewCounts,
  ReviewItem,
  ReviewQueueName,
  TargetType,
  ThemeDayDraft,
} from "@/types/moderation";
import { apiClient } from "./apiClient";

export async function fetchReviewCounts(): Promise<ReviewCounts> {
  return (await apiClient.get<ReviewCounts>("/moderation/counts")).data;
}

export async function fetchReviewQueue(name: ReviewQueueName): Promise<ReviewItem[]> {
  return (await apiClient.get<ReviewItem[]>(`/moderation/${name}`)).data;
}

export async function fetchReviewContext(
  targetType: TargetType,
  targetId: string,
): Promise<ContextEntry[]> {
  return (
    await apiClient.get<ContextEntry[]>("/moderation/context", {
      params: { target_type: targetType, target_id: targetId },
    })
  ).data;
}

export async function applyDecision(request: DecisionRequest): Promise<ActionReceipt> {
  return (await apiClient.post<ActionReceipt>("/moderation/decisions", request)).data;
}

export async function publishNews(publication: NewsPublication): Promise<void> {
  await apiClient.post("/moderation/news", publication);
}

export async function publishThemeDays(draft: ThemeDayDraft): Promise<void> {
  await apiClient.post("/moderation/theme-days", draft);
}

export async function removeThemeDay({
  teamId,
  date,
}: {
  teamId: string;
  date: string;
}): Promise<void> {
  await apiClient.delete(`/moderation/theme-days/${teamId}/${date}`);
}

export async function fetchActions(cursor: string | null): Promise<ModeratorActionPage> {
  const params = { cursor };
  return (await apiClient.get<ModeratorActionPage>("/moderation/actions", { params })).data;
}

export async function undoAction(actionId: string): Promise<void> {
  await apiClient.post(`/moderation/actions/${actionId}/undo`);
}
