import { BoltIcon } from "@solar-icons/react-native/bold/bolt";
import { CalendarIcon } from "@solar-icons/react-native/bold/calendar";
import { CupStarIcon } from "@solar-icons/react-native/bold/cup-star";
import { StarIcon } from "@solar-icons/react-native/bold/star";
import { UsersGroupRoundedIcon } from "@solar-icons/react-native/bold/users-group-rounded";
import { router } from "expo-router";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { colors, sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { useRunHaptics } from "@/hooks/useRunHaptics";
import type { GameOverview } from "@/types/games";
import type { Language } from "@/types/language";
import { formatShortDate } from "@/utils/dateTime";
import { describeGame, formatGameNumber } from "@/utils/gameText";
import { describeScoringPlay } from "@/utils/playText";
import { LiveTag } from "./LiveTag";
import { Scoreboard } from "./Scoreboard";

export function FeaturedGameCard({ game }: { game: GameOverview }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const highlight = getHighlight(t, game, language);
  useRunHaptics(game);

  return (
    <GradientCard
      teamId={game.away_team.id}
      homeTeamId={game.home_team.id}
      padded={false}
      aria-label={describeGame(t, game, language)}
      accessibilityHint={highlight?.text}
      onPress={() => router.push(`/games/${game.id}`)}
    >
      <View aria-hidden style={styles.body}>
        <Row style={styles.heading}>
          {game.status === "live" && <LiveTag />}
          {game.theme_day && (
            <Tag icon={StarIcon} label={game.theme_day} tone="overlay" style={styles.shrink} />
          )}
          {game.status !== "live" && !game.theme_day && (
            <AppText compact variant="secondary" color="textOnGradient" style={styles.shrink}>
              {formatGameNumber(t, game)}
            </AppText>
          )}
          <AppText compact variant="secondary" align="right" style={styles.venue}>
            {(game.theme_day ? game.venue.short_name : game.venue.name)[language]}
          </AppText>
        </Row>
        <Scoreboard game={game} />
      </View>
      {highlight && (
        <Row style={styles.highlight}>
          <Icon icon={highlight.icon} color="accent" size={sizes.iconSmall} />
          <AppText variant="secondary" style={styles.shrink}>
            {highlight.text}
          </AppText>
        </Row>
      )}
    </GradientCard>
  );
}

function getHighlight(t: TFunction, game: GameOverview, language: Language) {
  if (game.rescheduled_date) {
    const date = formatShortDate(game.rescheduled_date, language);
    return { icon: CalendarIcon, text: t("games.movedTo", { date }) };
  }
  if (game.status === "scheduled" && game.away_starter && game.home_starter) {
    const starters = { away: game.away_starter.name, home: game.home_starter.name };
    return { icon: UsersGroupRoundedIcon, text: t("games.today.starters", starters) };
  }
  if (game.status === "final" && game.winning_pitcher && game.losing_pitcher) {
    const pitchers = { winner: game.winning_pitcher.name, loser: game.losing_pitcher.name };
    return { icon: CupStarIcon, text: t("games.today.decisions", pitchers) };
  }
  return (
    game.last_scoring_play && {
      icon: BoltIcon,
      text: describeScoringPlay(t, game.last_scoring_play),
    }
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: 14 },
  heading: { paddingHorizontal: spacing.sm },
  venue: { flexGrow: 1, flexShrink: 0 },
  shrink: { flexShrink: 1 },
  highlight: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.overlayDark,
  },
});
