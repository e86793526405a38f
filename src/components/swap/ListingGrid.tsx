import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ContentMenu } from "@/components/community/ContentMenu";
import { Card } from "@/components/ui/Card";
import { PagedList } from "@/components/ui/PagedList";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { sizes, spacing } from "@/constants/theme";
import { useUnblockedItems } from "@/hooks/useBlocks";
import type { ContentMenuRequest } from "@/types/moderation";
import type { Listing } from "@/types/swap";
import { ListingCard } from "./ListingCard";

const CELL_PADDING = spacing.md / 2;
const SKELETON_CARD_COUNT = 4;

type Props = { query: UseInfiniteQueryResult; listings: Listing[]; emptyState: ReactElement };

export function ListingGrid({ query, listings, emptyState }: Props) {
  const [menuRequest, setMenuRequest] = useState<ContentMenuRequest | null>(null);
  const visibleListings = useUnblockedItems(listings);
  return (
    <>
      <PagedList
        query={query}
        data={visibleListings}
        numColumns={2}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ListingCard listing={item} onOpenMenu={setMenuRequest} />
          </View>
        )}
        ListEmptyComponent={emptyState}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <ContentMenu request={menuRequest} onChange={setMenuRequest} />
    </>
  );
}

export function ListingGridSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} padded={false} style={styles.skeletonCard}>
          <SkeletonBlock height={150} radius={0} />
          <View style={styles.skeletonText}>
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="55%" height={10} />
            <SkeletonBlock width="40%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: sizes.floatingButtonClearance,
  },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  skeleton: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.lg,
    paddingTop: CELL_PADDING,
  },
  skeletonCard: { flexBasis: "40%", flexGrow: 1 },
  skeletonText: { gap: spacing.md, padding: spacing.md },
});
