import { randomUUID } from "expo-crypto";
import type { NewComment } from "@/types/swap";
import { createAccountScopedStore } from "./accountScopedStore";

/** The unsent comments by listing id. They outlive a listing's screen. */
export const useCommentDraftStore = createAccountScopedStore<NewComment | undefined>();

/** The id changes only with the text, so the server recognizes a retry of the same comment. */
export function setCommentDraft(listingId: string, text: string): void {
  useCommentDraftStore.setState({ [listingId]: text ? { id: randomUUID(), text } : undefined });
}

/** Keeps a draft that was edited while the comment `commentId` was being sent. */
export function clearSentCommentDraft(listingId: string, commentId: string): void {
  if (useCommentDraftStore.getState()[listingId]?.id === commentId) setCommentDraft(listingId, "");
}
