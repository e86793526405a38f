import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { sizes, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useLanguage } from "@/hooks/useLanguage";
import type { NewsItem } from "@/types/news";
import { formatNumericDate } from "@/utils/dateTime";
import { CATEGORY_ICONS } from "./categoryIcons";

type Props = { item: NewsItem; isFeatured: boolean };

export function NewsCard({ item, isFeatured }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const favoriteTeamId = useFavoriteTeamId();
  const isAboutFavorite = item.team_id !== null && item.team_id === favoriteTeamId;
  const secondaryColor = isAboutFavorite ? "textOnGradient" : "textSecondary";

  return (
    <Card
      variant={isFeatured ? "selected" : "filled"}
      onPress={item.game_id ? () => router.push(`/games/${item.game_id}`) : undefined}
      style={styles.card}
    >
      {isAboutFavorite && <TeamGradient teamId={item.team_id} />}
      <Row gap={spacing.md}>
        <IconCircle
          icon={CATEGORY_ICONS[item.category]}
          tone={isAboutFavorite ? "solid" : "accent"}
        />
        <View style={styles.labels}>
          <AppText variant="secondaryBold">{t(`news.categories.${item.category}`)}</AppText>
          <AppText variant="caption" color={secondaryColor}>
            {formatNumericDate(item.published_at, language)}
          </AppText>
        </View>
        {item.team_id && <TeamBadge teamId={item.team_id} />}
      </Row>
      <AppText role="heading" variant={isFeatured ? "subtitle" : "heading"}>
        {item.title[language]}
      </AppText>
      {item.body && <AppText color={secondaryColor}>{item.body[language]}</AppText>}
      {item.game_id && (
        <Row gap={spacing.xxs} justify="flex-end">
          <AppText variant="secondaryBold" color="accent">
            {t("news.openGame")}
          </AppText>
          <Icon icon={AltArrowRightIcon} color="accent" size={sizes.iconSmall} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  labels: { flex: 1 },
});
