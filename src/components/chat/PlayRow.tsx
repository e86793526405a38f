import { BoltIcon } from "@solar-icons/react-native/bold/bolt";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { colors, radii, spacing } from "@/constants/theme";
import type { TimelinePlay } from "@/types/chat";
import { formatHalfInning } from "@/utils/gameText";
import { describeScoringPlay } from "@/utils/playText";

export const PlayRow = memo(function PlayRow({ timelinePlay }: { timelinePlay: TimelinePlay }) {
  const { t } = useTranslation();
  const { play, away_score, home_score } = timelinePlay;
  return (
    <Row accessible gap={6} style={styles.pill}>
      <Icon icon={BoltIcon} color="accent" size={14} />
      <AppText variant="captionBold" color="accent" style={styles.description}>
        {formatHalfInning(t, play)} · {describeScoringPlay(t, play)}
      </AppText>
      <AppText compact variant="numeralSmall" color="accentLight" style={styles.score}>
        {away_score} : {home_score}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    maxWidth: "100%",
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  description: { flexShrink: 1 },
  score: { flexShrink: 0, marginLeft: spacing.xs },
});
