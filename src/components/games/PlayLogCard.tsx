import { useRecyclingState } from "@shopify/flash-list";
import { AltArrowDownIcon } from "@solar-icons/react-native/linear/alt-arrow-down";
import { AltArrowUpIcon } from "@solar-icons/react-native/linear/alt-arrow-up";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import type { PlateAppearance } from "@/types/games";
import { hasPlateAppearanceEnded, isHit } from "@/utils/gameState";
import { summarizePlateAppearance } from "@/utils/playText";
import { PlayEventList } from "./PlayEventList";

type Props = { appearance: PlateAppearance; battingTeamId: string };

/** A result that expands to its pitches. A plate appearance in progress shows its pitches alone. */
export const PlayLogCard = memo(function PlayLogCard({ appearance, battingTeamId }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [appearance.id]);
  const { batter, pitcher, result, events } = appearance;
  const hasScored = appearance.runs_scored > 0;
  const variant = hasScored ? "highlight" : "filled";

  if (!batter || !hasPlateAppearanceEnded(appearance)) {
    return (
      <Card variant={variant} padded={false} style={styles.card}>
        <PlayEventList events={events} />
      </Card>
    );
  }

  return (
    <Card variant={variant} padded={false} style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <TeamBadge teamId={battingTeamId} />
        <View style={styles.text}>
          <Row gap={6} style={styles.titleLine}>
            <AppText variant="bodyBold">{batter.name}</AppText>
            {result && isHit(appearance) ? (
              <Tag label={t(`plays.results.${result}`)} />
            ) : (
              <AppText variant="caption" color="textMuted">
                {t("games.outs", { count: appearance.outs })}
              </AppText>
            )}
          </Row>
          <AppText variant="secondary" color="textSecondary">
            {summarizePlateAppearance(t, appearance)}
          </AppText>
        </View>
        {hasScored && (
          <AppText variant="numeralMedium" color="accent">
            {appearance.away_score}-{appearance.home_score}
          </AppText>
        )}
        <Icon
          icon={isExpanded ? AltArrowUpIcon : AltArrowDownIcon}
          color="textSecondary"
          size={sizes.iconSmall}
        />
      </Touchable>
      {isExpanded && (
        <>
          <Divider inset />
          <PlayEventList events={events} />
          {pitcher && (
            <AppText variant="caption" color="textMuted" style={styles.footer}>
              {t("plays.facing", { pitcher: pitcher.name })}
            </AppText>
          )}
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  titleLine: { flexWrap: "wrap" },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxs, paddingBottom: spacing.md },
});
