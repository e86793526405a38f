import type { Author, ModeratorAction, ReviewItem } from "@/types/moderation";

export function buildAuthor(overrides: Partial<Author> = {}): Author {
  return {
    id: "author-1",
    display_name: "府城路人",
    favorite_team_id: "ADD011",
    is_pro: false,
    is_moderator: false,
    ...overrides,
  };
}

export function buildReviewItem(overrides: Partial<ReviewItem> = {}): ReviewItem {
  return {
    target_type: "message",
    target_id: "message-1",
    revision: "revision-1",
    location: "lounge",
    author: buildAuthor(),
    author_suspended_until: null,
    text: "Two seats for Saturday",
    reported_text: null,
    photos: [],
    state: "visible",
    reasons: [{ reason: "spam", count: 1 }],
    queued_at: "2026-09-12T11:00:00Z",
    ...overrides,
  };
}

export function buildModeratorAction(overrides: Partial<ModeratorAction> = {}): ModeratorAction {
  return {
    id: "action-1",
    kind: "hide",
    moderator: buildAuthor({ id: "moderator-1", display_name: "值班管理員", is_moderator: true }),
    target_type: "message",
    author: buildAuthor(),
    text: "Two seats for Saturday",
    team_id: null,
    dates: [],
    created_at: "2026-09-12T11:00:00Z",
    undone_at: null,
    undone_by: null,
    ...overrides,
  };
}
