import { BellIcon } from "@solar-icons/react-native/linear/bell";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card, type CardProps } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { colors, spacing } from "@/constants/theme";
import type { ReceivedAlert } from "@/types/alerts";

type Props = CardProps & { alert: Pick<ReceivedAlert, "title" | "body" | "team_id"> };

export function AlertCard({ alert: { title, body, team_id }, style, ...cardProps }: Props) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {team_id ? <TeamBadge teamId={team_id} size={36} /> : <IconCircle icon={BellIcon} />}
      <View style={styles.text}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        {body !== "" && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {body}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
});
