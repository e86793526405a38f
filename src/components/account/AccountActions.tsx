import { Logout2Icon } from "@solar-icons/react-native/linear/logout-2";
import { TrashBinTrashIcon } from "@solar-icons/react-native/linear/trash-bin-trash";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAccountId } from "@/hooks/useCurrentUser";
import { useAuthStore } from "@/stores/authStore";
import { RemoveAccountRow } from "./RemoveAccountRow";
import { SignOutDialog } from "./SignOutDialog";

/** Sign out and Delete account. A guest has neither. */
export function AccountActions() {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const isSessionExpired = useAuthStore((state) => state.isSessionExpired);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  if (!accountId) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Logout2Icon}
          title={t("account.signOut.action")}
          chevron={false}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        {isSessionExpired && <RemoveAccountRow accountId={accountId} />}
        <ListRow
          danger
          icon={TrashBinTrashIcon}
          title={t("account.deletion.action")}
          onPress={() => router.push("/account/delete")}
        />
      </ListGroup>
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
