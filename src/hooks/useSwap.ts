import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { COMMUNITY_QUERY_KEY } from "@/constants/community";
import { hasErrorCode } from "@/services/apiError";
import * as swapService from "@/services/swapService";
import { clearSentCommentDraft } from "@/stores/commentDraftStore";
import type {
  Listing,
  ListingFormValues,
  ListingPage,
  ListingSearch,
  ListingStatusUpdate,
  NewComment,
} from "@/types/swap";
import { createPaginationOptions } from "@/utils/pagination";
import { useBlockedUserIds } from "./useBlocks";
import { useIsOnline } from "./useIsOnline";
import { useUploadPhoto } from "./usePhotos";
import { refreshProfileAfterRefusal } from "./useSuspension";

const SWAP_KEY = [...COMMUNITY_QUERY_KEY, "swap"];
const LISTINGS_KEY = [...SWAP_KEY, "listings"];
const DETAIL_POLL_INTERVAL_MS = 30_000;

function getListingKey(id: string): string[] {
  return [...SWAP_KEY, "listing", id];
}

export function useListings(search: ListingSearch) {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: [...LISTINGS_KEY, search],
    ...createPaginationOptions((cursor) => swapService.fetchListings(search, cursor)),
    // Offline, the previous search's results would stay on screen as this one's.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useListing(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getListingKey(id),
    queryFn: () => swapService.fetchListing(id),
    initialData: () => findCachedListing(queryClient, id),
    initialDataUpdatedAt: 0,
    refetchInterval: DETAIL_POLL_INTERVAL_MS,
  });
}

/** Whether the listing of `useListing` is removed, hidden or blocked, or never existed. */
export function useIsListingUnavailable({ data, error }: UseQueryResult<Listing>): boolean {
  const blockedUserIds = useBlockedUserIds();
  const isBlocked = data !== undefined && blockedUserIds.has(data.author.id);
  return isBlocked || hasErrorCode(error, "not_found", "invalid_request");
}

/** Uploads the form's new photos, then edits `listingId` or, without one, creates a listing. */
export function useSaveListing(listingId?: string) {
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto();
  const [id] = useState(() => listingId ?? randomUUID());
  const [uploadedKeys] = useState(() => new Set<string>());

  async function saveListing({ photos, ...texts }: ListingFormValues): Promise<Listing> {
    for (const { key, uri } of photos) {
      if (!uri || uploadedKeys.has(key)) continue;
      await uploadPhoto({ key, uri });
      uploadedKeys.add(key);
    }
    const draft = { ...texts, photo_keys: photos.map(({ key }) => key) };
    return listingId ? swapService.editListing(id, draft) : swapService.createListing(id, draft);
  }

  return useMutation({
    mutationFn: saveListing,
    onSuccess: (listing) => storeListing(queryClient, listing),
    onError: (error) => {
      // An upload expires unless it is attached, so the next attempt repeats the uploads.
      if (hasErrorCode(error, "photo_not_found")) uploadedKeys.clear();
      refreshProfileAfterRefusal(error);
    },
  });
}

export function useSetListingStatus(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: ListingStatusUpdate) => swapService.setListingStatus(id, update),
    onSuccess: (listing) => storeListing(queryClient, listing),
    onError: refreshProfileAfterRefusal,
  });
}

export function useRemoveListing() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: swapService.removeListing,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: LISTINGS_KEY }),
    onError: refreshProfileAfterRefusal,
  });
}

/** `data` lists the newest comment first. */
export function useComments(listingId: string) {
  return useInfiniteQuery({
    queryKey: [...SWAP_KEY, "comments", listingId],
    ...createPaginationOptions((cursor) => swapService.fetchComments(listingId, cursor)),
    refetchInterval: DETAIL_POLL_INTERVAL_MS,
  });
}

export function useCreateComment(listingId: string) {
  return useCommentMutation(async (comment: NewComment) => {
    await swapService.createComment(listingId, comment);
    clearSentCommentDraft(listingId, comment.id);
  });
}

export function useDeleteComment() {
  return useCommentMutation(swapService.deleteComment);
}

function useCommentMutation<Variables>(mutationFn: (variables: Variables) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SWAP_KEY }),
    onError: refreshProfileAfterRefusal,
  });
}

function findCachedListing(queryClient: QueryClient, id: string): Listing | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ListingPage>>({ queryKey: LISTINGS_KEY, type: "active" })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((listing) => listing.id === id);
}

function storeListing(queryClient: QueryClient, listing: Listing): void {
  queryClient.setQueryData(getListingKey(listing.id), listing);
  void queryClient.invalidateQueries({ queryKey: LISTINGS_KEY });
}
