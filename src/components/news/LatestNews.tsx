import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useLanguage } from "@/hooks/useLanguage";
import { useLatestNews } from "@/hooks/useNews";
import { formatMonthDay } from "@/utils/dateTime";
import { CATEGORY_ICONS } from "./categoryIcons";

const LATEST_ITEM_COUNT = 3;

/** A section of Today. Renders nothing until there is news. */
export function LatestNews() {
  const { t } = useTranslation();
  const language = useLanguage();
  const items = useLatestNews();
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t("news.title")}
        action={{ label: t("common.seeAll"), onPress: () => router.push("/news") }}
      />
      <ListGroup>
        {items.slice(0, LATEST_ITEM_COUNT).map(({ id, category, title, published_at }) => (
          <ListRow
            key={id}
            bold
            title={title[language]}
            subtitle={`${t(`news.categories.${category}`)} · ${formatMonthDay(published_at, language)}`}
            leading={<IconCircle icon={CATEGORY_ICONS[category]} />}
            chevron={false}
            onPress={() => router.push({ pathname: "/news", params: { id } })}
          />
        ))}
      </ListGroup>
    </>
  );
}
