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
export function PagedList<Item>({ query, contentContainerStyle, ...props }: Props<Item>) {
  const bottomInset = useBottomContentInset();
  const isEmpty = props.data?.length === 0;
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
      contentContainerStyle={StyleSheet.flatten([contentContainerStyle, isEmpty && styles.fill])}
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
  fill: { flexGrow: 1 },
  spinner: { padding: spacing.lg },
});
