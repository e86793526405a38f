import { CheckCircleIcon } from "@solar-icons/react-native/bold/check-circle";
import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LiveTag } from "@/components/games/LiveTag";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { DiaryGame } from "@/types/diary";
import { formatShortDate, getTaipeiDate } from "@/utils/dateTime";
import { describeDiaryGame } from "@/utils/diaryText";
import { GameScore } from "../GameScore";

type Props = { game: DiaryGame; isSelected: boolean; hasEntry: boolean; onPress: () => void };

export function GamePickerRow({ game, isSelected, hasEntry, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isToday = game.date === getTaipeiDate();
  const date = isToday ? t("common.today") : formatShortDate(game.date, language);
  const venue = game.venue.short_name[language];
  const labelParts = [
    date,
    describeDiaryGame(t, game, language),
    venue,
    hasEntry && t("diary.inDiary"),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(t("games.separator"))}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Row>
          <AppText compact variant="bodyBold" color={isToday ? "accent" : "text"}>
            {date}
          </AppText>
          {game.status === "live" && <LiveTag />}
          {isSelected && <Icon icon={CheckCircleIcon} color="accent" />}
        </Row>
        <Row>
          <AppText compact variant="secondary" color="textSecondary" style={styles.venue}>
            {[venue, game.theme_day].filter(Boolean).join(" · ")}
          </AppText>
          {hasEntry && <Tag icon={TicketIcon} label={t("diary.inDiary")} />}
        </Row>
      </View>
      <TeamBadge teamId={game.away_team_id} size={30} />
      <GameScore game={game} style={styles.score} />
      <TeamBadge teamId={game.home_team_id} size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs, marginRight: spacing.xs },
  venue: { flexShrink: 1 },
  score: { minWidth: 70 },
});
