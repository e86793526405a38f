import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { useTeamName } from "@/hooks/useTeamName";
import type { DiaryEntry } from "@/types/diary";
import { formatDateTime } from "@/utils/dateTime";
import { getOpponentId } from "@/utils/diaryInsights";
import { getOutcome } from "@/utils/diaryOutcome";
import { formatTwd } from "@/utils/numberFormat";
import { OutcomeStamp } from "../OutcomeStamp";
import { Perforation } from "../Perforation";
import { SyncStateLabel } from "../SyncStateLabel";
import { TicketFace } from "../TicketFace";
import { TicketField } from "../TicketField";

const STAMP_DELAY_MS = 200;

export function EntryTicket({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getTeamName = useTeamName();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { game } = entry;
  const supportedTeam = getOpponentId(entry)
    ? getTeamName(entry.supported_team_id)
    : t("diary.neutral");

  return (
    <Card padded={false}>
      <TicketFace
        game={game}
        coverPhotoKey={entry.photo_keys[0]}
        onCoverPress={() => setIsViewerOpen(true)}
      />
      <Perforation />
      <View style={styles.stub}>
        <Row>
          <View style={styles.venue}>
            <AppText variant="heading">{game.venue.name[language]}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {formatDateTime(game.start_time, language)}
            </AppText>
          </View>
          <Animated.View entering={ZoomIn.delay(STAMP_DELAY_MS)}>
            <OutcomeStamp large outcome={getOutcome(entry)} />
          </Animated.View>
        </Row>
        <Row align="flex-start">
          <TicketField label={t("diary.fields.seat")} value={entry.seat} />
          <TicketField
            label={t("diary.fields.spending")}
            value={entry.spend_twd > 0 ? formatTwd(entry.spend_twd) : undefined}
          />
        </Row>
        <Row align="flex-start">
          <TicketField
            label={t("diary.fields.companions")}
            value={entry.companions.join(t("diary.nameSeparator"))}
          />
          <TicketField label={t("diary.fields.supportedTeam")} value={supportedTeam} />
        </Row>
        <Divider />
        {entry.note !== "" && <AppText selectable>{entry.note}</AppText>}
        <SyncStateLabel state={entry.sync_state} />
      </View>
      {isViewerOpen && (
        <PhotoViewer
          photos={entry.photo_keys.map((key) => ({ key }))}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stub: { gap: spacing.md, padding: spacing.lg },
  venue: { flex: 1, gap: spacing.xxs },
});
