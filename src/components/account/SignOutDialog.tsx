import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useSignOut } from "@/hooks/useAccount";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { showSnackbar } from "@/stores/snackbarStore";

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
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
    />
  );
}
