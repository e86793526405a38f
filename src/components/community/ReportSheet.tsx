import { CheckCircleIcon } from "@solar-icons/react-native/bold/check-circle";
import { RecordIcon } from "@solar-icons/react-native/linear/record";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { FieldError } from "@/components/ui/TextField";
import { sizes, spacing } from "@/constants/theme";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useCreateReport } from "@/hooks/useReports";
import { showSnackbar } from "@/stores/snackbarStore";
import type { ReportReason, TargetType } from "@/types/moderation";

const REASONS: readonly ReportReason[] = [
  "abuse",
  "hate",
  "sexual",
  "gambling_or_scam",
  "tickets_or_sales",
  "spam",
  "other",
];

type Props = { targetType: TargetType; targetId: string; onClose: () => void };

export function ReportSheet({ targetType, targetId, onClose }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { mutate: createReport, isPending, isError, error } = useCreateReport();

  function handleSuccess(): void {
    onClose();
    showSnackbar(t("community.report.done"));
  }

  function submitReport(): void {
    if (!reason) return;
    const request = { target_type: targetType, target_id: targetId, reason };
    createReport(request, { onSuccess: handleSuccess });
  }

  return (
    <Sheet
      visible
      padded={false}
      title={t(`community.report.title.${targetType}`)}
      onClose={onClose}
    >
      <ListGroup role="radiogroup">
        {REASONS.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === reason}
            title={t(`community.reasons.${option}`)}
            chevron={false}
            trailing={
              <Icon
                icon={option === reason ? CheckCircleIcon : RecordIcon}
                color={option === reason ? "accent" : "neutral"}
                size={sizes.iconLarge}
              />
            }
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
      <View style={styles.footer}>
        {isError && <FieldError message={getErrorMessage(error)} />}
        <Button
          label={t("community.report.submit")}
          disabled={!reason}
          loading={isPending}
          onPress={submitReport}
        />
        <AppText variant="caption" color="textMuted" align="center">
          {t("community.report.privacy")}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
