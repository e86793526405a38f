import { StarIcon } from "@solar-icons/react-native/bold/star";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { useTeamName } from "@/hooks/useTeamName";
import type { DiaryGame } from "@/types/diary";
import { describeDiaryGame, describeDiaryGameStatus } from "@/utils/diaryText";
import { hasScore } from "@/utils/gameState";
import { FieldArtwork } from "./FieldArtwork";
import { GameScore } from "./GameScore";

type Props = { game: DiaryGame; coverPhotoKey: string | undefined; onCoverPress?: () => void };

/** The upper part of an entry's ticket: a photo or a drawing, above the score. */
export function TicketFace({ game, coverPhotoKey, onCoverPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View>
      <TeamGradient teamId={game.away_team_id} homeTeamId={game.home_team_id} />
      {coverPhotoKey ? (
        <View>
          <PhotoImage photo={{ key: coverPhotoKey }} size="full" style={styles.cover} />
          {onCoverPress && (
            <Touchable
              aria-label={t("diary.fields.photos")}
              onPress={onCoverPress}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      ) : (
        <FieldArtwork style={styles.artwork} />
      )}
      {game.theme_day !== null && (
        <Tag tone="overlay" icon={StarIcon} label={game.theme_day} style={styles.themeDay} />
      )}
      <Row accessible aria-label={describeDiaryGame(t, game, language)} style={styles.scoreboard}>
        <TeamColumn teamId={game.away_team_id} />
        <View>
          <GameScore game={game} variant="numeralLarge" />
          {hasScore(game) && (
            <AppText compact variant="caption" color="textOnGradient" align="center">
              {describeDiaryGameStatus(t, game)}
            </AppText>
          )}
        </View>
        <TeamColumn teamId={game.home_team_id} />
      </Row>
    </View>
  );
}

function TeamColumn({ teamId }: { teamId: string }) {
  const getTeamName = useTeamName();
  return (
    <View style={styles.team}>
      <TeamBadge teamId={teamId} size={38} />
      <AppText compact variant="secondaryBold">
        {getTeamName(teamId)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3, borderRadius: 0 },
  artwork: { height: 132, marginTop: spacing.xl },
  themeDay: { position: "absolute", top: spacing.md, left: spacing.md, right: spacing.md },
  scoreboard: { padding: spacing.md },
  team: { flex: 1, alignItems: "center", gap: spacing.xs },
});
