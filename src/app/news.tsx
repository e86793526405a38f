import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { NewsList } from "@/components/news/NewsList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

export default function NewsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();

  return (
    <Screen edgeToEdge>
      <StackHeader title={t("news.title")} />
      <NewsList key={id} featuredId={id} />
    </Screen>
  );
}
