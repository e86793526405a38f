import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListingDetail } from "@/components/swap/ListingDetail";
import { ListingMenuButton } from "@/components/swap/ListingMenuButton";
import { ListingQueryState } from "@/components/swap/ListingQueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useIsListingUnavailable, useListing } from "@/hooks/useSwap";

export default function ListingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const isAvailable = !useIsListingUnavailable(query);
  return (
    <Screen>
      <StackHeader
        title={t("swap.detail.title")}
        actions={isAvailable && query.data && <ListingMenuButton listing={query.data} />}
      />
      <ListingQueryState query={query}>
        {(listing) => <ListingDetail listing={listing} query={query} />}
      </ListingQueryState>
    </Screen>
  );
}
