import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ContentMenu } from "@/components/community/ContentMenu";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { QueryState } from "@/components/ui/QueryState";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { useUnblockedItems } from "@/hooks/useBlocks";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useDeleteComment } from "@/hooks/useSwap";
import { showSnackbar } from "@/stores/snackbarStore";
import type { ContentMenuRequest } from "@/types/moderation";
import type { Listing, ListingComment } from "@/types/swap";
import { CommentRow } from "./CommentRow";

type Props = { listing: Listing; query: UseInfiniteQueryResult<ListingComment[]> };

export function CommentSection({ listing, query }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("swap.comments.title")} detail={String(listing.comment_count)} />
      {query.hasNextPage && (
        <Button
          small
          variant="link"
          label={t("swap.comments.earlier")}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <QueryState query={query} skeleton={<SkeletonRows count={2} />}>
        {(comments) => <CommentList comments={comments} ownerId={listing.author.id} />}
      </QueryState>
    </>
  );
}

function CommentList({ comments, ownerId }: { comments: ListingComment[]; ownerId: string }) {
  const { t } = useTranslation();
  const formatAge = useRelativeTime();
  const deletion = useDeleteComment();
  const [menuRequest, setMenuRequest] = useState<ContentMenuRequest | null>(null);
  const [commentIdToDelete, setCommentIdToDelete] = useState<string | null>(null);
  const oldestFirst = [...useUnblockedItems(comments)].reverse();
  return (
    <>
      {oldestFirst.length === 0 && (
        <Card variant="outline">
          <AppText color="textMuted" align="center">
            {t("swap.comments.empty")}
          </AppText>
        </Card>
      )}
      {oldestFirst.map((comment) => (
        <CommentRow
          key={comment.id}
          comment={comment}
          age={formatAge(comment.created_at)}
          isByOwner={comment.author.id === ownerId}
          onOpenMenu={setMenuRequest}
          onDelete={() => setCommentIdToDelete(comment.id)}
        />
      ))}
      <ContentMenu request={menuRequest} onChange={setMenuRequest} />
      {commentIdToDelete && (
        <MutationDialog
          danger
          title={t("swap.comments.deleteTitle")}
          confirmLabel={t("common.delete")}
          mutation={deletion}
          variables={commentIdToDelete}
          onSuccess={() => showSnackbar(t("swap.comments.deleted"))}
          onClose={() => setCommentIdToDelete(null)}
        />
      )}
    </>
  );
}
