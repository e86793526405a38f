import { CloudCrossIcon } from "@solar-icons/react-native/linear/cloud-cross";
import { CloudUploadIcon } from "@solar-icons/react-native/linear/cloud-upload";
import { DangerTriangleIcon } from "@solar-icons/react-native/linear/danger-triangle";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { useIsGuest } from "@/hooks/useCurrentUser";
import { useDiaryEntries, useDiaryStatus } from "@/hooks/useDiary";
import { useDiaryActions } from "@/hooks/useDiaryActions";
import { useRefreshDiary } from "@/hooks/useDiarySync";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { openSignIn } from "@/utils/navigation";

/** One strip for each reason why a part of the diary is not backed up. */
export function DiaryNotices() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isGuest = useIsGuest();
  const entries = useDiaryEntries();
  const { syncError, unreadableCount } = useDiaryStatus();
  const refreshDiary = useRefreshDiary();
  const refusedEntries = entries.filter((entry) => entry.refusal);
  const [firstRefusedEntry] = refusedEntries;

  return (
    <>
      {unreadableCount > 0 && <UnreadableEntriesNotice count={unreadableCount} />}
      {!isGuest && syncError !== null && (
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
      {isGuest && entries.length > 0 && (
        <NoticeStrip
          tone="accent"
          icon={CloudUploadIcon}
          message={t("diary.notices.signedOut")}
          action={{ label: t("common.signIn"), onPress: openSignIn }}
        />
      )}
    </>
  );
}

function UnreadableEntriesNotice({ count }: { count: number }) {
  const { t } = useTranslation();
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
      {isConfirming && (
        <MutationDialog
          danger
          title={t("diary.notices.removeUnreadable.title")}
          message={t("diary.notices.removeUnreadable.message")}
          confirmLabel={t("common.remove")}
          mutation={removal}
          variables={undefined}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
