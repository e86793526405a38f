import { DangerTriangleIcon } from "@solar-icons/react-native/linear/danger-triangle";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { useSignOut } from "@/hooks/useAccount";
import { useUnsyncedEntryCount } from "@/hooks/useDiary";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { showSnackbar } from "@/stores/snackbarStore";

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const unsyncedCount = useUnsyncedEntryCount();
  const signOut = useSignOut(() => {
    onClose();
    showSnackbar(t("account.signOut.done"));
  });
  return (
    <ConfirmDialog
      visible
      title={t("account.signOut.title")}
      message={t("account.signOut.message")}
      confirmLabel={t("account.signOut.action")}
      loading={signOut.isPending}
      error={signOut.error ? getErrorMessage(signOut.error) : undefined}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <NoticeStrip
          tone="accent"
          icon={DangerTriangleIcon}
          message={t("account.signOut.pendingEntries", { count: unsyncedCount })}
        />
      )}
    </ConfirmDialog>
  );
}
