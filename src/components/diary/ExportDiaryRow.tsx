import { ExportIcon } from "@solar-icons/react-native/linear/export";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { useAdapters } from "@/hooks/useAdapters";
import { useDiaryEntries, useHasUnlimitedDiary } from "@/hooks/useDiary";
import { useGatedAction } from "@/hooks/useGatedAction";
import { useLanguage } from "@/hooks/useLanguage";
import { showSnackbar } from "@/stores/snackbarStore";
import { getTaipeiDate } from "@/utils/dateTime";
import { buildDiaryCsv } from "@/utils/diaryCsv";
import { openPaywall } from "@/utils/navigation";

/** Exports the phone's copy of the diary, which includes the entries that have not synced. */
export function ExportDiaryRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fileSharing } = useAdapters();
  const entries = useDiaryEntries();
  const isPro = useHasUnlimitedDiary();
  const exporting = useMutation({
    mutationFn: () =>
      fileSharing.shareFile({
        name: `homestand-diary-${getTaipeiDate()}.csv`,
        mimeType: "text/csv",
        content: buildDiaryCsv(t, entries, language),
        encoding: "utf8",
      }),
    onError: () => showSnackbar(t("diary.export.failed"), { tone: "error" }),
  });

  const exportGate = { isAllowed: isPro, openScreen: () => openPaywall("export") };
  const exportDiary = useGatedAction(exportGate, () => {
    if (entries.length === 0) showSnackbar(t("diary.export.empty"), { tone: "info" });
    else exporting.mutate();
  });

  return (
    <ListRow
      icon={ExportIcon}
      title={t("diary.export.title")}
      trailing={!isPro && <Tag label={t("common.proTag")} />}
      loading={exporting.isPending}
      onPress={exportDiary}
    />
  );
}
