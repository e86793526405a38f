import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useDiaryEntries } from "@/hooks/useDiary";
import { filterBySeason } from "@/utils/diaryList";
import { SeasonFigures } from "./SeasonFigures";

/** The fan's latest season, for Today on a day without games. An empty diary renders nothing. */
export function SeasonRecap() {
  const { t } = useTranslation();
  const entries = useDiaryEntries();
  const season = entries[0]?.game.season;
  if (season === undefined) return null;

  return (
    <>
      <SectionHeader
        title={t("diary.recap.title", { season })}
        action={{
          label: t("diary.recap.open"),
          onPress: () => router.push({ pathname: "/diary/insights", params: { season } }),
        }}
      />
      <SeasonFigures entries={filterBySeason(entries, season)} />
    </>
  );
}
