import { EyeClosedIcon } from "@solar-icons/react-native/bold/eye-closed";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { contentStyles } from "@/components/ui/ScrollContent";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/constants/theme";
import { useIsListingUnavailable } from "@/hooks/useSwap";
import type { Listing } from "@/types/swap";
import { goBack } from "@/utils/navigation";

type Props = { query: UseQueryResult<Listing>; children?: (listing: Listing) => ReactNode };

/** `QueryState` for one listing. Cached data is not shown once the server withholds the listing. */
export function ListingQueryState({ query, children = () => null }: Props) {
  const { t } = useTranslation();
  const isUnavailable = useIsListingUnavailable(query);
  if (isUnavailable) {
    return (
      <EmptyState
        icon={EyeClosedIcon}
        tone="neutral"
        title={t("swap.detail.unavailableTitle")}
        message={t("swap.detail.unavailableMessage")}
        action={{ label: t("swap.detail.backToSwap"), onPress: goBack }}
      />
    );
  }
  return (
    <QueryState query={query} skeleton={<ListingSkeleton />}>
      {children}
    </QueryState>
  );
}

function ListingSkeleton() {
  return (
    <Skeleton style={contentStyles.container}>
      <SkeletonBlock height={260} radius={radii.card} />
      <SkeletonBlock height={200} radius={radii.card} />
    </Skeleton>
  );
}
