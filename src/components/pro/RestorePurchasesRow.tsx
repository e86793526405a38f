import { RefreshIcon } from "@solar-icons/react-native/linear/refresh";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useCheckout } from "@/hooks/useCheckout";
import { useErrorSnackbar } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showSnackbar } from "@/stores/snackbarStore";

export function RestorePurchasesRow() {
  const { t } = useTranslation();
  const showError = useErrorSnackbar();
  const isOnline = useIsOnline();
  const { runningAction, startAction } = useCheckout({
    onSuccess(outcome) {
      if (outcome === "completed") showSnackbar(t("pro.restored"));
      else showSnackbar(t(`pro.outcomes.${outcome}`), { tone: "info" });
    },
    onError: showError,
  });
  return (
    <ListRow
      icon={RefreshIcon}
      title={t("pro.restorePurchases")}
      value={isOnline ? undefined : t("common.offline")}
      disabled={!isOnline}
      loading={runningAction !== null}
      onPress={() => startAction("restore")}
    />
  );
}
