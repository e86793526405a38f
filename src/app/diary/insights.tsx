import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { RecordSplitsCard } from "@/components/diary/insights/RecordSplitsCard";
import { SpendingCard } from "@/components/diary/insights/SpendingCard";
import { StreaksCard } from "@/components/diary/insights/StreaksCard";
import { WinRateCard } from "@/components/diary/insights/WinRateCard";
import { EmptyDiary } from "@/components/diary/list/EmptyDiary";
import { LoadedDiary } from "@/components/diary/LoadedDiary";
import { SeasonFigures } from "@/components/diary/SeasonFigures";
import { SeasonShareCard } from "@/components/diary/share/SeasonShareCard";
import { ShareCardButton } from "@/components/diary/share/ShareCardButton";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StackHeader } from "@/components/ui/StackHeader";
import { useDiarySeason } from "@/hooks/useDiarySeason";
import { findMainTeamId } from "@/utils/diaryInsights";

export default function DiaryInsightsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ season?: string }>();
  const { entries, season, seasons, selectSeason } = useDiarySeason(Number(params.season));
  const teamId = findMainTeamId(entries);
  const hasEntries = entries.length > 0;

  return (
    <Screen edgeToEdge>
      <StackHeader
        title={t("diary.insights.title")}
        actions={
          hasEntries && (
            <ShareCardButton fileName={`homestand-${season ?? "seasons"}.png`}>
              <SeasonShareCard entries={entries} />
            </ShareCardButton>
          )
        }
      />
      <LoadedDiary>
        {hasEntries ? (
          <ScrollContent>
            <ChipRow bleed>
              {[null, ...seasons].map((value) => (
                <Chip
                  key={value}
                  label={String(value ?? t("common.all"))}
                  selected={value === season}
                  onPress={() => selectSeason(value)}
                />
              ))}
            </ChipRow>
            <SeasonFigures entries={entries} />
            {teamId && <WinRateCard entries={entries} teamId={teamId} />}
            <RecordSplitsCard entries={entries} />
            <StreaksCard entries={entries} />
            <SpendingCard entries={entries} />
          </ScrollContent>
        ) : (
          <EmptyDiary />
        )}
      </LoadedDiary>
    </Screen>
  );
}
