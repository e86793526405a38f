import { MenuDotsIcon } from "@solar-icons/react-native/bold/menu-dots";
import { PenIcon } from "@solar-icons/react-native/linear/pen";
import { TrashBinTrashIcon } from "@solar-icons/react-native/linear/trash-bin-trash";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ContentMenu } from "@/components/community/ContentMenu";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import { useGatedAction, useProGate } from "@/hooks/useGatedAction";
import { useSuspendedActionProps } from "@/hooks/useSuspension";
import { useRemoveListing } from "@/hooks/useSwap";
import { showSnackbar } from "@/stores/snackbarStore";
import type { ContentMenuRequest } from "@/types/moderation";
import type { Listing } from "@/types/swap";
import { goBack } from "@/utils/navigation";

/** Edit and Remove for the listing's author; Report and Block for anyone else. */
export function ListingMenuButton({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { id, author } = listing;
  const isOwn = useCurrentUserId() === author.id;
  const [menuRequest, setMenuRequest] = useState<ContentMenuRequest | null>(null);
  if (isOwn) return <OwnListingMenuButton listing={listing} />;
  return (
    <>
      <IconButton
        icon={MenuDotsIcon}
        label={t("common.more")}
        onPress={() => setMenuRequest({ target: { type: "listing", id, author }, step: "actions" })}
      />
      <ContentMenu request={menuRequest} onChange={setMenuRequest} />
    </>
  );
}

function OwnListingMenuButton({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const openEditor = useGatedAction(useProGate("swap"), () =>
    router.push(`/swap/${listing.id}/edit`),
  );
  const suspendedActionProps = useSuspendedActionProps();
  const removal = useRemoveListing();
  const [step, setStep] = useState<"actions" | "remove" | null>(null);
  const isHidden = listing.state === "hidden";
  return (
    <>
      <IconButton icon={MenuDotsIcon} label={t("common.more")} onPress={() => setStep("actions")} />
      <ActionSheet
        visible={step === "actions"}
        onClose={() => setStep(null)}
        actions={[
          {
            label: t("common.edit"),
            icon: PenIcon,
            onPress: openEditor,
            disabled: isHidden,
            subtitle: isHidden ? t("errors.content_hidden") : undefined,
            ...suspendedActionProps,
          },
          {
            label: t("swap.detail.remove"),
            icon: TrashBinTrashIcon,
            danger: true,
            onPress: () => setStep("remove"),
            ...suspendedActionProps,
          },
        ]}
      />
      {step === "remove" && (
        <MutationDialog
          danger
          title={t("swap.detail.removeTitle")}
          message={t("swap.detail.removeMessage")}
          confirmLabel={t("common.remove")}
          mutation={removal}
          variables={listing.id}
          onSuccess={() => {
            goBack();
            showSnackbar(t("swap.detail.removed"));
          }}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
