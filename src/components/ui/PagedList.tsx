import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "@/constants/theme";
import { Button } from "./Button";
import { PullToRefresh } from "./PullToRefresh";
import { useBottomContentInset } from "./Screen";

type Props<Item> = FlashListProps<Item> & { query: UseInfiniteQueryResult };

/** A list that refetches `query` on a pull, and fetches its next page near the end. */
export function PagedList<Item>({ query, ...props }: Props<Item>) {
  const bottomInset = useBottomContentInset();
  return (
    <FlashList
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      // The default would keep a new first item scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={{ paddingBottom: bottomInset }}
      {...props}
    />
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return <Button variant="link" label={t("common.retry")} onPress={() => query.fetchNextPage()} />;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
