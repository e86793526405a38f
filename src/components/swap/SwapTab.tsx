import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SuspendedNotice } from "@/components/community/SuspendedNotice";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { QueryState } from "@/components/ui/QueryState";
import { spacing } from "@/constants/theme";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useGatedAction, useProGate } from "@/hooks/useGatedAction";
import { useSuspendedUntil } from "@/hooks/useSuspension";
import { useListings } from "@/hooks/useSwap";
import type { ListingSearch } from "@/types/swap";
import { ListingGrid, ListingGridSkeleton } from "./ListingGrid";
import { ListingSearchBar } from "./ListingSearchBar";
import { NoListings } from "./NoListings";
import { SwapRuleHint } from "./SwapRuleHint";

const SEARCH_DEBOUNCE_MS = 300;

export function SwapTab() {
  const { t } = useTranslation();
  const suspendedUntil = useSuspendedUntil();
  const [input, setInput] = useState<ListingSearch>({ query: "", filter: null });
  const search = { ...input, query: useDebouncedValue(input.query.trim(), SEARCH_DEBOUNCE_MS) };
  const query = useListings(search);
  // The empty and error states have their own button, which the floating one would cover.
  const hasListings = Boolean(query.data?.length);
  const openForm = useGatedAction(useProGate("swap"), () => router.push("/swap/new"));

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <ListingSearchBar value={input} onChange={setInput} />
        {suspendedUntil ? <SuspendedNotice suspendedUntil={suspendedUntil} /> : <SwapRuleHint />}
        <LastUpdatedStrip updatedAt={query.dataUpdatedAt} isStale={query.isRefetchError} />
      </View>
      <QueryState query={query} skeleton={<ListingGridSkeleton />}>
        {(listings) => (
          <ListingGrid
            query={query}
            listings={listings}
            emptyState={
              <NoListings search={search} onPost={suspendedUntil ? undefined : openForm} />
            }
          />
        )}
      </QueryState>
      {hasListings && !suspendedUntil && (
        <FloatingButton showLabel label={t("swap.post")} onPress={openForm} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
