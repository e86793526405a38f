import { CheckCircleIcon } from "@solar-icons/react-native/linear/check-circle";
import { RestartIcon } from "@solar-icons/react-native/linear/restart";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useErrorSnackbar } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSuspendedUntil } from "@/hooks/useSuspension";
import { useSetListingStatus } from "@/hooks/useSwap";
import { showSnackbar } from "@/stores/snackbarStore";
import type { Listing } from "@/types/swap";

export function ListingStatusButton({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const showError = useErrorSnackbar();
  const isOnline = useIsOnline();
  const isSuspended = useSuspendedUntil() !== null;
  const { mutate: setStatus, isPending } = useSetListingStatus(listing.id);
  const nextStatus = listing.status === "open" ? "traded" : "open";

  function toggleStatus(): void {
    setStatus(
      { status: nextStatus },
      {
        onSuccess: () => showSnackbar(t(`swap.detail.marked.${nextStatus}`)),
        onError: showError,
      },
    );
  }

  return (
    <Button
      variant="secondary"
      icon={nextStatus === "traded" ? CheckCircleIcon : RestartIcon}
      label={t(`swap.detail.mark.${nextStatus}`)}
      loading={isPending}
      disabled={!isOnline || isSuspended}
      onPress={toggleStatus}
    />
  );
}
