import { CloudCrossIcon } from "@solar-icons/react-native/linear/cloud-cross";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { Row } from "@/components/ui/Row";
import { FREE_ENTRY_LIMIT, FREE_PHOTO_ENTRY_LIMIT, MAX_PHOTO_COUNT } from "@/constants/diary";
import { colors, spacing } from "@/constants/theme";
import { useDiaryActions } from "@/hooks/useDiaryActions";
import { useErrorSnackbar } from "@/hooks/useErrorMessage";
import { showSnackbar } from "@/stores/snackbarStore";
import type { DiaryEntry, DiaryRefusal } from "@/types/diary";
import { goBack, openPaywall } from "@/utils/navigation";

const LIMITS = {
  entryLimit: FREE_ENTRY_LIMIT,
  photoEntryLimit: FREE_PHOTO_ENTRY_LIMIT,
  photoLimit: MAX_PHOTO_COUNT,
};

type Props = { entry: DiaryEntry; refusal: DiaryRefusal };

/** Explains why the server refused `entry`, and offers to fix or discard it. */
export function RefusalCard(props: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row>
        <Icon icon={CloudCrossIcon} color="dangerLight" />
        <AppText role="heading" variant="bodyBold" color="dangerLight">
          {t("diary.syncStates.not_backed_up")}
        </AppText>
      </Row>
      <AppText variant="secondary">
        {t(`diary.refusal.reasons.${props.refusal.reason}`, LIMITS)}
      </AppText>
      <Row>
        <FixButton {...props} />
        <DiscardButton {...props} />
      </Row>
    </Card>
  );
}

function FixButton({ entry, refusal }: Props) {
  const { t } = useTranslation();
  const showError = useErrorSnackbar();
  const copying = useMutation({
    mutationFn: useDiaryActions().saveEntryAsNew,
    onSuccess(id) {
      router.setParams({ id });
      showSnackbar(t("diary.editor.saved"));
    },
    onError: showError,
  });

  function getAction() {
    switch (refusal.reason) {
      case "entry_limit":
        return { label: t("common.getPro"), onPress: () => openPaywall("diary_entries") };
      case "photo_limit":
        return { label: t("common.getPro"), onPress: () => openPaywall("diary_photos") };
      case "deleted":
        return { label: t("diary.refusal.saveAsNew"), onPress: () => copying.mutate(entry) };
      default:
        return {
          label: t("diary.refusal.fix"),
          onPress: () => router.push(`/diary/${entry.id}/edit`),
        };
    }
  }

  return <Button small loading={copying.isPending} style={styles.button} {...getAction()} />;
}

function DiscardButton({ entry, refusal }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const scope = refusal.server_entry ? "changes" : "entry";
  const discarding = useMutation({
    mutationFn: useDiaryActions().discardEntry,
    onSuccess() {
      if (scope === "entry") goBack();
      showSnackbar(t(`diary.refusal.discard.${scope}.done`));
    },
  });

  return (
    <>
      <Button
        small
        variant="secondary"
        label={t("common.discard")}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <MutationDialog
          danger
          title={t(`diary.refusal.discard.${scope}.title`)}
          message={t(`diary.refusal.discard.${scope}.message`)}
          confirmLabel={t("common.discard")}
          mutation={discarding}
          variables={entry.id}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md, backgroundColor: colors.dangerTint },
  button: { flex: 1 },
});
