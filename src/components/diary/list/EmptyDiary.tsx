import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useOpenDiaryEditor } from "@/hooks/useOpenDiaryEditor";
import { FieldArtwork } from "../FieldArtwork";
import { OutcomeStamp } from "../OutcomeStamp";
import { Perforation } from "../Perforation";

export function EmptyDiary() {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  const openDiaryEditor = useOpenDiaryEditor();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.drawing}>
        <Card padded={false} style={styles.ticket}>
          <View>
            <TeamGradient teamId={favoriteTeamId} />
            <FieldArtwork style={styles.artwork} />
          </View>
          <Perforation vertical />
          <View style={styles.stub}>
            <Icon icon={TicketIcon} color="accent" size={28} />
          </View>
        </Card>
        <View style={styles.stamp}>
          <OutcomeStamp large outcome="win" />
        </View>
      </View>
      <AppText role="heading" variant="subtitle" align="center">
        {t("diary.empty.title")}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t("diary.empty.message")}
      </AppText>
      <Button
        label={t("diary.empty.action")}
        onPress={() => openDiaryEditor()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  drawing: { marginBottom: spacing.xxl, transform: [{ rotate: "-6deg" }] },
  ticket: { flexDirection: "row" },
  artwork: { width: 128, height: 88, margin: spacing.lg },
  stub: { justifyContent: "center", padding: spacing.lg },
  stamp: { position: "absolute", right: -spacing.xl, bottom: -spacing.lg },
  message: { maxWidth: 300 },
  button: { minWidth: 160, marginTop: spacing.md },
});
