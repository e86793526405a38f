import { MoonStarsIcon } from "@solar-icons/react-native/bold/moon-stars";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { GradientCard } from "@/components/ui/GradientCard";
import { Medal } from "@/components/ui/Medal";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameOverview } from "@/types/games";
import { countDaysBetween, formatDateTime } from "@/utils/dateTime";
import { getTeamName } from "@/utils/gameText";

type Props = { date: string; nextGame: GameOverview | undefined };

export function NoGamesCard({ date, nextGame }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const favoriteTeamId = useFavoriteTeamId();

  if (!nextGame) {
    return (
      <GradientCard teamId={favoriteTeamId} style={styles.card}>
        <Medal icon={MoonStarsIcon} size={72} />
        <AppText variant="heading" style={styles.spaced}>
          {t("games.today.noGames")}
        </AppText>
        <AppText variant="secondary" color="textOnGradient" align="center">
          {t("games.today.offSeason")}
        </AppText>
        <Button
          small
          label={t("games.today.browseSeason")}
          onPress={() => router.navigate("/schedule")}
          style={styles.spaced}
        />
      </GradientCard>
    );
  }

  const dayCount = countDaysBetween(date, nextGame.date);
  return (
    <GradientCard
      teamId={favoriteTeamId ?? nextGame.home_team.id}
      onPress={() => router.push(`/games/${nextGame.id}`)}
      style={styles.card}
    >
      <AppText variant="heading">{t("games.today.noGames")}</AppText>
      <Row align="baseline" gap={spacing.xs}>
        <AppText variant="numeralHero">{dayCount}</AppText>
        <AppText variant="secondary" color="textOnGradient">
          {t("games.today.days", { count: dayCount })}
        </AppText>
      </Row>
      <AppText variant="secondary" color="textOnGradient" align="center">
        {t("games.today.nextGame", { date: formatDateTime(nextGame.start_time, language) })}
      </AppText>
      <Row gap={6} style={styles.spaced}>
        <TeamBadge teamId={nextGame.away_team.id} size={32} />
        <AppText compact variant="bodyBold" style={styles.teamName}>
          {getTeamName(nextGame.away_team, language)}
        </AppText>
        <AppText compact variant="secondary" color="textOnGradient">
          {t("games.at")}
        </AppText>
        <AppText compact variant="bodyBold" style={styles.teamName}>
          {getTeamName(nextGame.home_team, language)}
        </AppText>
        <TeamBadge teamId={nextGame.home_team.id} size={32} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 20,
  },
  spaced: { marginTop: spacing.sm },
  teamName: { flexShrink: 1 },
});
