import { CheckCircleIcon } from "@solar-icons/react-native/linear/check-circle";
import { ConfettiMinimalisticIcon } from "@solar-icons/react-native/linear/confetti-minimalistic";
import { DocumentTextIcon } from "@solar-icons/react-native/linear/document-text";
import { EyeClosedIcon } from "@solar-icons/react-native/linear/eye-closed";
import { FlagIcon } from "@solar-icons/react-native/linear/flag";
import { LockKeyholeIcon } from "@solar-icons/react-native/linear/lock-keyhole";
import { UserCrossIcon } from "@solar-icons/react-native/linear/user-cross";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { IconComponent } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import type { Tone } from "@/components/ui/tones";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { isUndoable } from "@/hooks/useModerator";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useTeamName } from "@/hooks/useTeamName";
import type { ActionKind, Author, ModeratorAction } from "@/types/moderation";
import { formatMonthDay } from "@/utils/dateTime";
import { QuotedText } from "./QuotedText";

const ICONS: Record<ActionKind, { icon: IconComponent; tone: Tone }> = {
  dismiss: { icon: FlagIcon, tone: "success" },
  approve: { icon: CheckCircleIcon, tone: "success" },
  hide: { icon: EyeClosedIcon, tone: "danger" },
  reset_name: { icon: UserCrossIcon, tone: "danger" },
  suspend: { icon: LockKeyholeIcon, tone: "danger" },
  publish_news: { icon: DocumentTextIcon, tone: "accent" },
  set_theme_days: { icon: ConfettiMinimalisticIcon, tone: "accent" },
  remove_theme_day: { icon: ConfettiMinimalisticIcon, tone: "danger" },
};

type Props = { action: ModeratorAction; onUndo: (action: ModeratorAction) => void };

export function ActionCard({ action, onUndo }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAge = useRelativeTime();
  const getTeamName = useTeamName();
  const { icon, tone } = ICONS[action.kind];
  const isUndone = action.undone_at !== null;
  const getName = (user: Author | null) => user?.display_name ?? t("community.deletedAccount");

  function getCaption(): string | undefined {
    if (action.target_type) return getName(action.author);
    if (!action.team_id) return undefined;
    const dates = action.dates.map((date) => formatMonthDay(date, language));
    return [getTeamName(action.team_id), ...dates].join(" · ");
  }

  return (
    <Card role="article" style={styles.card}>
      <Row gap={spacing.md}>
        <IconCircle icon={icon} tone={isUndone ? "neutral" : tone} />
        <View style={styles.heading}>
          <AppText
            variant="bodyBold"
            color={isUndone ? "textMuted" : "text"}
            style={isUndone && styles.undone}
          >
            {t(`moderator.actions.${action.kind}`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t("moderator.history.byline", {
              name: getName(action.moderator),
              time: formatAge(action.created_at),
            })}
          </AppText>
        </View>
        {!isUndone && isUndoable(action.kind) && (
          <Button
            small
            variant="secondary"
            label={t("moderator.history.undo")}
            onPress={() => onUndo(action)}
          />
        )}
      </Row>
      <QuotedText
        caption={getCaption()}
        text={action.text ?? t("moderator.item.removed")}
        muted={isUndone || action.text === null}
        numberOfLines={3}
      />
      {action.undone_at && (
        <AppText variant="caption" color="textSecondary">
          {t("moderator.history.undoneByline", {
            name: getName(action.undone_by),
            time: formatAge(action.undone_at),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md },
  heading: { flex: 1 },
  undone: { textDecorationLine: "line-through" },
});
