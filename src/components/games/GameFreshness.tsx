import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { spacing } from "@/constants/theme";
import { useGameFreshness } from "@/hooks/useGames";
import { formatTimeWithSeconds } from "@/utils/dateTime";

type Props = { gameId: string };

export function GameLastUpdated({ gameId }: Props) {
  return <LastUpdatedStrip {...useGameFreshness(gameId)} style={styles.strip} />;
}

export function GameUpdateTime({ gameId }: Props) {
  const { t } = useTranslation();
  const { updatedAt } = useGameFreshness(gameId);
  if (!updatedAt) return null;
  return (
    <AppText compact variant="caption" color="textSecondary" align="right" style={styles.time}>
      {t("games.updatedAt", { time: formatTimeWithSeconds(updatedAt) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  time: { flex: 1, fontVariant: ["tabular-nums"] },
});
