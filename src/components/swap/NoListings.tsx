import { MagnifierIcon } from "@solar-icons/react-native/bold/magnifier";
import { TShirtIcon } from "@solar-icons/react-native/bold/t-shirt";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import type { ListingSearch } from "@/types/swap";

export function NoListings({ search, onPost }: { search: ListingSearch; onPost?: () => void }) {
  const { t } = useTranslation();
  if (search.query) {
    return (
      <EmptyState
        icon={MagnifierIcon}
        tone="neutral"
        title={t("swap.empty.searchTitle", { query: search.query })}
        message={t("swap.empty.searchMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon={TShirtIcon}
      title={t(search.filter === "own" ? "swap.empty.ownTitle" : "swap.empty.title")}
      message={t("swap.empty.message")}
      action={onPost && { label: t("swap.empty.action"), onPress: onPost }}
    />
  );
}
