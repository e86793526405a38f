import type { Listing } from "@/types/swap";
import { buildAuthor } from "./moderation";

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    id: "listing-1",
    author: buildAuthor(),
    offering: "Home jersey",
    wanting: "Away cap",
    description: "",
    photos: [],
    status: "open",
    state: "visible",
    comment_count: 0,
    created_at: "2026-09-12T11:00:00Z",
    edited_at: null,
    ...overrides,
  };
}
