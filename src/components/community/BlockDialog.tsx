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
      title={t("community.block.title", { name })}
      message={t("community.block.message")}
      confirmLabel={t("community.menu.block")}
      mutation={mutation}
      variables={{ user, isBlocked: true }}
      onSuccess={() => showSnackbar(t("community.block.done", { name }))}
      onClose={onClose}
    />
  );
}
