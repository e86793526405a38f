import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { useDeleteAccount } from "@/hooks/useAccount";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showSnackbar } from "@/stores/snackbarStore";
import { goBack } from "@/utils/navigation";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount(() => {
    goBack();
    showSnackbar(t("account.deletion.done"));
  });

  function closeDialog() {
    if (deletion.isPending) return;
    setIsConfirming(false);
    deletion.reset();
  }

  function openSignIn() {
    closeDialog();
    router.push("/sign-in");
  }

  if (!user) return <Button label={t("account.deletion.signInRequired")} onPress={openSignIn} />;
  return (
    <>
      <OfflineNotice message={t("account.deletion.offline")} />
      <Button
        variant="danger"
        label={t("account.deletion.action")}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        danger
        visible={isConfirming}
        title={t("account.deletion.confirmTitle")}
        message={t("account.deletion.confirmMessage", { email: user.email })}
        confirmLabel={t("account.deletion.confirm")}
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(user.id)}
        onCancel={closeDialog}
      />
    </>
  );
}
