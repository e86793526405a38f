import type {
  CommentPage,
  Listing,
  ListingDraft,
  ListingPage,
  ListingSearch,
  ListingStatusUpdate,
  NewComment,
} from "@/types/swap";
import { apiClient } from "./apiClient";

export async function fetchListings(
  search: ListingSearch,
  cursor: string | null,
): Promise<ListingPage> {
  const params = { ...search, cursor };
  return (await apiClient.get<ListingPage>("/swap/listings", { params })).data;
}

export async function fetchListing(id: string): Promise<Listing> {
  return (await apiClient.get<Listing>(getListingPath(id))).data;
}

export async function createListing(id: string, draft: ListingDraft): Promise<Listing> {
  return (await apiClient.post<Listing>("/swap/listings", { id, ...draft })).data;
}

export async function editListing(id: string, draft: ListingDraft): Promise<Listing> {
  return (await apiClient.put<Listing>(getListingPath(id), draft)).data;
}

export async function setListingStatus(id: string, update: ListingStatusUpdate): Promise<Listing> {
  return (await apiClient.put<Listing>(`${getListingPath(id)}/status`, update)).data;
}

export async function removeListing(id: string): Promise<void> {
  await apiClient.delete(getListingPath(id));
}

export async function fetchComments(
  listingId: string,
  cursor: string | null,
): Promise<CommentPage> {
  const path = `${getListingPath(listingId)}/comments`;
  return (await apiClient.get<CommentPage>(path, { params: { cursor } })).data;
}

export async function createComment(listingId: string, comment: NewComment): Promise<void> {
  await apiClient.post(`${getListingPath(listingId)}/comments`, comment);
}

export async function deleteComment(id: string): Promise<void> {
  await apiClient.delete(`/swap/comments/${id}`);
}

/** `id` can come from a deep link, so it is escaped. */
function getListingPath(id: string): string {
  return `/swap/listings/${encodeURIComponent(id)}`;
}
