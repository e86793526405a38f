import { RankingIcon } from "@solar-icons/react-native/bold/ranking";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";

export function NoSeasonStats({ season }: { season: number }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={RankingIcon}
      tone="neutral"
      title={t("stats.standingsOnly.title", { season })}
      message={t("stats.standingsOnly.message")}
    />
  );
}
