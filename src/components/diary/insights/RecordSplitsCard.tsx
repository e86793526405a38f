import { MapPointIcon } from "@solar-icons/react-native/linear/map-point";
import { UserIcon } from "@solar-icons/react-native/linear/user";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { IconCircle } from "@/components/ui/IconCircle";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { getTeam } from "@/constants/teams";
import { useLanguage } from "@/hooks/useLanguage";
import type { DiaryEntry } from "@/types/diary";
import type { Language } from "@/types/language";
import {
  splitRecordByCompanion,
  splitRecordByOpponent,
  splitRecordByVenue,
} from "@/utils/diaryInsights";
import { RecordSplitRow, type RecordSplitRowProps } from "./RecordSplitRow";
import { TitledCard } from "./TitledCard";

const DIMENSIONS = ["opponent", "venue", "companion"] as const;
const COLLAPSED_ROW_COUNT = 6;
const BADGE_SIZE = 26;

type Dimension = (typeof DIMENSIONS)[number];

export function RecordSplitsCard({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [dimension, setDimension] = useState<Dimension>("opponent");
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = buildRows(entries, dimension, language);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <TitledCard title={t("diary.insights.record")} detail={t("diary.figures.record")}>
      <ChipRow bleed>
        {DIMENSIONS.map((value) => (
          <Chip
            key={value}
            label={t(`diary.insights.splits.${value}`)}
            selected={value === dimension}
            onPress={() => setDimension(value)}
          />
        ))}
      </ChipRow>
      {visibleRows.map((row, index) => (
        <RecordSplitRow key={index} {...row} />
      ))}
      {rows.length > visibleRows.length && (
        <Button
          small
          variant="link"
          label={t("diary.insights.showMore")}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {rows.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {dimension === "companion"
            ? t("diary.insights.noCompanions")
            : t("diary.insights.noOpponents")}
        </AppText>
      )}
    </TitledCard>
  );
}

function buildRows(
  entries: readonly DiaryEntry[],
  dimension: Dimension,
  language: Language,
): RecordSplitRowProps[] {
  switch (dimension) {
    case "opponent":
      return splitRecordByOpponent(entries).map(({ subject: teamId, record }) => ({
        label: getTeam(teamId).name[language],
        leading: <TeamBadge teamId={teamId} size={BADGE_SIZE} />,
        record,
      }));
    case "venue":
      return splitRecordByVenue(entries).map(({ subject: venue, record }) => ({
        label: venue.short_name[language],
        leading: <IconCircle icon={MapPointIcon} size={BADGE_SIZE} />,
        record,
      }));
    case "companion":
      return splitRecordByCompanion(entries).map(({ subject: name, record }) => ({
        label: name,
        leading: <IconCircle icon={UserIcon} size={BADGE_SIZE} />,
        record,
      }));
  }
}
