import { StarIcon } from "@solar-icons/react-native/bold/star";
import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScheduleGame } from "@/types/schedule";
import { formatShortDate } from "@/utils/dateTime";
import { describeGame } from "@/utils/gameText";
import { LeagueDaySummary, TeamDaySummary } from "./DaySummaries";

export const DAY_CELL_MIN_HEIGHT = 61;
const MARK_SIZE = 10;

type Props = {
  date: string;
  games?: readonly ScheduleGame[];
  /** With a team, the cell shows its opponent and result; without, every matchup. */
  teamId: string | null;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
};

export const DayCell = memo(function DayCell({
  date,
  games = [],
  teamId,
  isToday,
  isSelected,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasDiaryEntry = games.some((game) => game.hasDiaryEntry);
  const hasThemeDay = games.some((game) => game.theme_day);
  const dayColor = games.length > 0 ? "text" : "textMuted";
  const labelParts = [
    formatShortDate(date, language),
    isToday && t("common.today"),
    ...games.map((game) => describeGame(t, game, language)),
    games.length === 0 && t("schedule.noGames"),
    hasDiaryEntry && t("schedule.inDiary"),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(t("games.separator"))}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <Row gap={1}>
        <View style={styles.mark}>
          {hasDiaryEntry && <Icon icon={TicketIcon} color="win" size={MARK_SIZE} />}
        </View>
        <AppText variant="numeralSmall" color={isToday ? "accent" : dayColor} style={styles.day}>
          {Number(date.slice(-2))}
        </AppText>
        <View style={styles.mark}>
          {hasThemeDay && <Icon icon={StarIcon} color="accent" size={MARK_SIZE} />}
        </View>
      </Row>
      {teamId ? (
        <TeamDaySummary games={games} teamId={teamId} />
      ) : (
        <LeagueDaySummary games={games} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: DAY_CELL_MIN_HEIGHT,
    alignItems: "center",
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: "transparent",
  },
  today: { borderColor: colors.borderStrong },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  day: { flexShrink: 0, fontSize: 16, lineHeight: 18 },
  mark: { width: MARK_SIZE },
});
