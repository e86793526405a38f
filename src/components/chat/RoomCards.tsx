import { ChatRoundDotsIcon } from "@solar-icons/react-native/bold/chat-round-dots";
import { ClockCircleIcon } from "@solar-icons/react-native/linear/clock-circle";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AuthorAvatar } from "@/components/community/AuthorAvatar";
import { CompactScore } from "@/components/games/CompactScore";
import { GameCard } from "@/components/games/GameCard";
import { LiveTag } from "@/components/games/LiveTag";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { GameRoomPreview } from "@/types/chat";
import { formatTimeOrDateTime } from "@/utils/dateTime";
import { getTeamName } from "@/utils/gameText";

/** The server stops counting above this. */
const MAX_EXACT_MESSAGE_COUNT = 99;

type Props = { room: GameRoomPreview };

export function OpenRoomCard({ room: { game, schedule, activity } }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const matchup = [game.away_team, game.home_team]
    .map((team) => getTeamName(team, language))
    .join(` ${t("games.at")} `);
  const detail = schedule.closes_at
    ? t("chat.rooms.closesAt", { time: formatTimeOrDateTime(schedule.closes_at, language) })
    : game.venue.short_name[language];
  return (
    <GradientCard
      teamId={game.away_team.id}
      homeTeamId={game.home_team.id}
      onPress={() => router.push(`/rooms/${game.id}`)}
      style={styles.card}
    >
      <Row justify="space-between">
        <CompactScore game={game} />
        {game.status === "live" && <LiveTag />}
      </Row>
      <AppText variant="secondary" color="textOnGradient">
        {matchup} · {detail}
      </AppText>
      <ActivityPreview activity={activity} />
    </GradientCard>
  );
}

function ActivityPreview({ activity }: Pick<GameRoomPreview, "activity">) {
  const { t } = useTranslation();
  const { last_message: message, message_count: count } = activity;
  if (!message) {
    return (
      <Row style={styles.preview}>
        <Icon icon={ChatRoundDotsIcon} color="textOnGradient" />
        <AppText variant="secondary" style={styles.text}>
          {t("chat.empty.open.message")}
        </AppText>
      </Row>
    );
  }
  return (
    <Row style={styles.preview}>
      <AuthorAvatar author={message.author} size={28} />
      <View style={styles.text}>
        <AppText variant="caption" color="textOnGradient" numberOfLines={1}>
          {message.author?.display_name ?? t("community.deletedAccount")}
        </AppText>
        <AppText variant="secondaryBold" numberOfLines={1}>
          {message.text ?? t("chat.deleted")}
        </AppText>
      </View>
      <View>
        <Tag
          tone="overlay"
          icon={ChatRoundDotsIcon}
          label={count > MAX_EXACT_MESSAGE_COUNT ? `${MAX_EXACT_MESSAGE_COUNT}+` : String(count)}
        />
      </View>
    </Row>
  );
}

export function UpcomingRoomCard({ room: { game, schedule } }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <GameCard
      game={game}
      onPress={() => router.push(`/rooms/${game.id}`)}
      footer={
        <>
          <Divider />
          <Row gap={6}>
            <Icon icon={ClockCircleIcon} color="accent" size={sizes.iconSmall} />
            <AppText variant="secondary" color="textSecondary" style={styles.text}>
              {t("chat.composer.upcoming", {
                time: formatTimeOrDateTime(schedule.opens_at, language),
              })}
            </AppText>
          </Row>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  preview: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.overlayDark,
  },
  text: { flex: 1 },
});
