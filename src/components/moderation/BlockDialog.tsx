import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useSetBlocked } from "@/hooks/useBlocks";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { showSnackbar } from "@/stores/snackbarStore";
import type { Author } from "@/types/moderation";

export function BlockDialog({ user, onClose }: { user: Author; onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: setBlocked, isPending, error } = useSetBlocked();
  const name = user.display_name;

  function handleSuccess(): void {
    onClose();
    showSnackbar(t("moderation.block.done", { name }));
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t("moderation.block.title", { name })}
      message={t("moderation.block.message")}
      confirmLabel={t("moderation.menu.block")}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => setBlocked({ user, isBlocked: true }, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
