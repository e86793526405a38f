import { StarIcon } from "@solar-icons/react-native/bold/star";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameListing, Side } from "@/types/games";
import { formatMonthDay } from "@/utils/dateTime";
import { getActiveSituation, hasScore } from "@/utils/gameState";
import { describeGame, describeStatus, getTeamName } from "@/utils/gameText";
import { BaseDiamond } from "./BaseDiamond";
import { InningLabel } from "./InningLabel";
import { ScoreNumeral } from "./ScoreNumeral";

/** A longer theme day does not fit beside the teams on a small phone, and gets its own line. */
const MAX_INLINE_THEME_DAY_LENGTH = 4;
const NO_BREAK_SPACE = "\u00a0";

type Props = {
  game: GameListing;
  /** Defaults to opening the game. */
  onPress?: () => void;
  footer?: ReactNode;
};

export const GameCard = memo(function GameCard({
  game,
  onPress = () => router.push(`/games/${game.id}`),
  footer,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const themeTag = game.theme_day && <Tag icon={StarIcon} label={game.theme_day} />;
  const isThemeInline = (game.theme_day?.length ?? 0) <= MAX_INLINE_THEME_DAY_LENGTH;
  return (
    <Card aria-label={describeGame(t, game, language)} onPress={onPress} style={styles.card}>
      <Row gap={spacing.md}>
        <View style={styles.teams}>
          <TeamLine game={game} side="away" />
          <TeamLine game={game} side="home" />
        </View>
        <Divider vertical />
        <View style={styles.details}>
          <GameStatus game={game} />
          <AppText
            compact
            numberOfLines={2}
            variant="secondary"
            color="textSecondary"
            align="center"
          >
            {game.rescheduled_date
              ? t("games.movedTo", {
                  date: formatMonthDay(game.rescheduled_date, language).replace(
                    " ",
                    NO_BREAK_SPACE,
                  ),
                })
              : game.venue.short_name[language]}
          </AppText>
          {isThemeInline && themeTag}
        </View>
      </Row>
      {!isThemeInline && themeTag}
      {footer}
    </Card>
  );
});

function TeamLine({ game, side }: { game: GameListing; side: Side }) {
  const language = useLanguage();
  const team = game[`${side}_team`];
  return (
    <Row style={styles.teamLine}>
      <TeamBadge teamId={team.id} />
      <AppText compact variant="bodyBold" style={styles.teamName}>
        {getTeamName(team, language)}
      </AppText>
      {hasScore(game) && <ScoreNumeral game={game} side={side} variant="numeralMedium" />}
      {game.status === "scheduled" && (
        <AppText compact variant="secondary" color="textSecondary" style={styles.starter}>
          {game[`${side}_starter`]?.name}
        </AppText>
      )}
    </Row>
  );
}

function GameStatus({ game }: { game: GameListing }) {
  const { t } = useTranslation();
  const situation = getActiveSituation(game);
  if (situation) {
    return (
      <Row>
        <InningLabel short situation={situation} color="live" />
        <BaseDiamond bases={situation.bases} width={28} />
      </Row>
    );
  }
  return (
    <AppText
      compact
      variant={game.status === "scheduled" ? "numeralMedium" : "secondaryBold"}
      color={game.status === "live" ? "live" : "text"}
    >
      {describeStatus(t, game)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, paddingRight: spacing.md },
  teams: { flex: 1, gap: spacing.xs },
  teamLine: { minHeight: 31 },
  teamName: { flexGrow: 1, flexShrink: 0 },
  starter: { flexShrink: 1 },
  details: { width: "31%", alignItems: "center", gap: spacing.xxs },
});
