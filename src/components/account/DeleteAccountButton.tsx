import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { useDeleteAccount } from "@/hooks/useAccount";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showSnackbar } from "@/stores/snackbarStore";
import { goBack, openSignIn } from "@/utils/navigation";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount(() => {
    goBack();
    showSnackbar(t("account.deletion.done"));
  });

  function handleSignInPress() {
    // The session can expire while the dialog is open, and it must not reopen after the sign-in.
    setIsConfirming(false);
    deletion.reset();
    openSignIn();
  }

  if (!user)
    return <Button label={t("account.deletion.signInRequired")} onPress={handleSignInPress} />;
  return (
    <>
      <OfflineNotice message={t("account.deletion.offline")} />
      <Button
        variant="danger"
        label={t("account.deletion.action")}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          danger
          title={t("account.deletion.confirmTitle")}
          message={t("account.deletion.confirmMessage", { email: user.email })}
          confirmLabel={t("account.deletion.confirm")}
          mutation={deletion}
          variables={user.id}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
