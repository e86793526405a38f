import { SmartphoneIcon } from "@solar-icons/react-native/linear/smartphone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { useEraseLocalAccount } from "@/hooks/useAccount";
import { useUnsyncedEntryCount } from "@/hooks/useDiary";

/** Erases an account from this phone, for a fan who can no longer sign in to it. */
export function RemoveAccountRow({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedEntryCount();
  const erasure = useEraseLocalAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        danger
        icon={SmartphoneIcon}
        title={t("account.removal.action")}
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          danger
          title={t("account.removal.title")}
          message={
            unsyncedCount > 0
              ? t("account.removal.pendingEntries", { count: unsyncedCount })
              : t("account.removal.message")
          }
          confirmLabel={t("common.remove")}
          mutation={erasure}
          variables={accountId}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
