import { InfoCircleIcon } from "@solar-icons/react-native/linear/info-circle";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SuspendedNotice } from "@/components/moderation/SuspendedNotice";
import { AppText } from "@/components/ui/AppText";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { Icon } from "@/components/ui/Icon";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { QueryState } from "@/components/ui/QueryState";
import { Row } from "@/components/ui/Row";
import { sizes, spacing } from "@/constants/theme";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useSuspendedUntil } from "@/hooks/useSuspension";
import { useListings } from "@/hooks/useSwap";
import { useSwapGate } from "@/hooks/useSwapGate";
import type { ListingSearch } from "@/types/swap";
import { ListingGrid, ListingGridSkeleton } from "./ListingGrid";
import { ListingSearchBar } from "./ListingSearchBar";
import { NoListings } from "./NoListings";

const SEARCH_DEBOUNCE_MS = 300;

export function SwapTab() {
  const { t } = useTranslation();
  const suspendedUntil = useSuspendedUntil();
  const runIfPro = useSwapGate();
  const [input, setInput] = useState<ListingSearch>({ query: "", filter: null });
  const search = { ...input, query: useDebouncedValue(input.query.trim(), SEARCH_DEBOUNCE_MS) };
  const query = useListings(search);
  const openForm = () => runIfPro(() => router.push("/swap/new"));

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <ListingSearchBar value={input} onChange={setInput} />
        {suspendedUntil ? (
          <SuspendedNotice suspendedUntil={suspendedUntil} />
        ) : (
          <Row>
            <Icon icon={InfoCircleIcon} color="textSecondary" size={sizes.iconSmall} />
            <AppText variant="secondary" color="textSecondary" style={styles.container}>
              {t("swap.rule")}
            </AppText>
          </Row>
        )}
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
      {!suspendedUntil && <FloatingButton showLabel label={t("swap.post")} onPress={openForm} />}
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
