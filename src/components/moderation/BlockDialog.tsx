import { useTranslation } from "react-i18next";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { useSetBlocked } from "@/hooks/useBlocks";
import { showSnackbar } from "@/stores/snackbarStore";
import type { Author } from "@/types/moderation";

export function BlockDialog({ user, onClose }: { user: Author; onClose: () => void }) {
  const { t } = useTranslation();
  const mutation = useSetBlocked();
  const name = user.display_name;
  return (
    <MutationDialog
      danger
      title={t("moderation.block.title", { name })}
      message={t("moderation.block.message")}
      confirmLabel={t("moderation.menu.block")}
      mutation={mutation}
      variables={{ user, isBlocked: true }}
      onSuccess={() => showSnackbar(t("moderation.block.done", { name }))}
      onClose={onClose}
    />
  );
}
