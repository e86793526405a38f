import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListingForm } from "@/components/swap/ListingForm";
import { ListingQueryState } from "@/components/swap/ListingQueryState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useListing } from "@/hooks/useSwap";
import { goBack } from "@/utils/navigation";

export default function EditListingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  if (query.data) return <ListingForm listing={query.data} onSaved={goBack} />;
  return (
    <Screen>
      <StackHeader modal title={t("swap.form.edit.title")} />
      <ListingQueryState query={query} />
    </Screen>
  );
}
