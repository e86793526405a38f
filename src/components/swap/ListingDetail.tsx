import { EyeClosedIcon } from "@solar-icons/react-native/linear/eye-closed";
import { ShieldCheckIcon } from "@solar-icons/react-native/linear/shield-check";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { contentStyles } from "@/components/ui/ScrollContent";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import { useComments } from "@/hooks/useSwap";
import type { Listing } from "@/types/swap";
import { CommentBar } from "./CommentBar";
import { CommentSection } from "./CommentSection";
import { ListingGallery } from "./ListingGallery";
import { ListingStatusButton } from "./ListingStatusButton";
import { ListingSummary } from "./ListingSummary";

export function ListingDetail({ listing, query }: { listing: Listing; query: UseQueryResult }) {
  const { t } = useTranslation();
  const isOwn = useCurrentUserId() === listing.author.id;
  const commentsQuery = useComments(listing.id);
  const scrollView = useRef<ScrollView>(null);
  // Set by sending a comment, so that it scrolls into view; cleared by the next drag.
  const shouldFollowEnd = useRef(false);

  function followEnd(): void {
    if (shouldFollowEnd.current) scrollView.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <PullToRefresh
            onRefresh={() => Promise.all([query.refetch(), commentsQuery.refetch()])}
          />
        }
        onLayout={followEnd}
        onContentSizeChange={followEnd}
        onScrollBeginDrag={() => (shouldFollowEnd.current = false)}
        contentContainerStyle={contentStyles.container}
      >
        <LastUpdatedStrip updatedAt={query.dataUpdatedAt} isStale={query.isError} />
        {listing.state !== "visible" && (
          <NoticeStrip
            tone="accent"
            icon={EyeClosedIcon}
            message={t(`community.state.${listing.state}`)}
          />
        )}
        {listing.photos.length > 0 && <ListingGallery photos={listing.photos} />}
        <ListingSummary listing={listing} />
        {isOwn && <ListingStatusButton listing={listing} />}
        {!isOwn && listing.status === "open" && (
          <NoticeStrip icon={ShieldCheckIcon} message={t("swap.detail.safety")} />
        )}
        <CommentSection listing={listing} query={commentsQuery} />
      </ScrollView>
      <CommentBar listing={listing} onSent={() => (shouldFollowEnd.current = true)} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
