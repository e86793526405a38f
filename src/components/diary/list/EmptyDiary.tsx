import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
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
  const openDiaryEditor = useOpenDiaryEditor();
  return (
    <EmptyState
      illustration={<TicketDrawing />}
      title={t("diary.empty.title")}
      message={t("diary.empty.message")}
      action={{ label: t("diary.empty.action"), onPress: () => openDiaryEditor() }}
    />
  );
}

function TicketDrawing() {
  const favoriteTeamId = useFavoriteTeamId();
  return (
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
  );
}

const styles = StyleSheet.create({
  drawing: { marginBottom: spacing.xxl, transform: [{ rotate: "-6deg" }] },
  ticket: { flexDirection: "row" },
  artwork: { width: 128, height: 88, margin: spacing.lg },
  stub: { justifyContent: "center", padding: spacing.lg },
  stamp: { position: "absolute", right: -spacing.xl, bottom: -spacing.lg },
});
