import { FireIcon } from "@solar-icons/react-native/bold/fire";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { StatFigure } from "@/components/ui/StatFigure";
import type { DiaryEntry } from "@/types/diary";
import { getLongestStreakLength, listStreaks } from "@/utils/diaryInsights";
import { TitledCard } from "./TitledCard";

export function StreaksCard({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const streaks = listStreaks(entries);
  const [latest] = streaks;
  if (!latest) return null;

  return (
    <TitledCard
      title={t("diary.insights.streaks.title")}
      leading={<Icon icon={FireIcon} color="accent" />}
    >
      <Row justify="space-around" align="flex-start">
        <StatFigure
          value={latest.length}
          label={t(`diary.insights.streaks.latest.${latest.result}`)}
        />
        <Divider vertical />
        <StatFigure
          value={getLongestStreakLength(streaks, "win")}
          label={t("diary.insights.streaks.longest.win")}
        />
        <Divider vertical />
        <StatFigure
          value={getLongestStreakLength(streaks, "loss")}
          label={t("diary.insights.streaks.longest.loss")}
        />
      </Row>
    </TitledCard>
  );
}
