import { CloudCrossIcon } from "@solar-icons/react-native/linear/cloud-cross";
import { CloudUploadIcon } from "@solar-icons/react-native/linear/cloud-upload";
import { DangerTriangleIcon } from "@solar-icons/react-native/linear/danger-triangle";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import { useDiaryEntries, useDiaryStatus } from "@/hooks/useDiary";
import { useDiaryActions } from "@/hooks/useDiaryActions";
import { useDiaryErrorMessage } from "@/hooks/useDiaryErrorMessage";
import { useRefreshDiary } from "@/hooks/useDiarySync";

/** One strip for each reason why a part of the diary is not backed up. */
export function DiaryNotices() {
  const { t } = useTranslation();
  const getErrorMessage = useDiaryErrorMessage();
  const isSignedIn = useCurrentUserId() !== null;
  const entries = useDiaryEntries();
  const { syncError, unreadableCount } = useDiaryStatus();
  const refreshDiary = useRefreshDiary();
  const refusedEntries = entries.filter((entry) => entry.refusal);
  const [firstRefusedEntry] = refusedEntries;

  return (
    <>
      {unreadableCount > 0 && <UnreadableEntriesNotice count={unreadableCount} />}
      {isSignedIn && syncError !== null && (
        <NoticeStrip
          tone="danger"
          icon={CloudCrossIcon}
          message={t("diary.notices.syncFailed", { reason: getErrorMessage(syncError) })}
          action={{ label: t("common.retry"), onPress: refreshDiary }}
        />
      )}
      {firstRefusedEntry && (
        <NoticeStrip
          tone="danger"
          icon={CloudCrossIcon}
          message={t("diary.notices.refused", { count: refusedEntries.length })}
          action={{
            label: t("diary.notices.review"),
            onPress: () => router.push(`/diary/${firstRefusedEntry.id}`),
          }}
        />
      )}
      {!isSignedIn && entries.length > 0 && (
        <NoticeStrip
          tone="accent"
          icon={CloudUploadIcon}
          message={t("diary.notices.signedOut")}
          action={{ label: t("common.signIn"), onPress: () => router.push("/sign-in") }}
        />
      )}
    </>
  );
}

function UnreadableEntriesNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  const getErrorMessage = useDiaryErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: useDiaryActions().discardUnreadableEntries });
  return (
    <>
      <NoticeStrip
        tone="danger"
        icon={DangerTriangleIcon}
        message={t("diary.notices.unreadable", { count })}
        action={{ label: t("common.remove"), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        danger
        visible={isConfirming}
        title={t("diary.notices.removeUnreadable.title")}
        message={t("diary.notices.removeUnreadable.message")}
        confirmLabel={t("common.remove")}
        loading={removal.isPending}
        error={removal.isError ? getErrorMessage(removal.error) : undefined}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
