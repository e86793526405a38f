import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { colors } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";

type Props = Omit<RefreshControlProps, "refreshing" | "onRefresh"> & {
  onRefresh: () => Promise<unknown>;
};

/** A list's `refreshControl`. It spins for the fan's own pull only, never for a background poll. */
export function PullToRefresh({ onRefresh, ...props }: Props) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch is paused, so its promise stays pending until the connection returns.
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
