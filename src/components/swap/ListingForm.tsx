import { notificationAsync } from "expo-haptics";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RulesSheet } from "@/components/community/RulesSheet";
import { SuspendedNotice } from "@/components/community/SuspendedNotice";
import { Button } from "@/components/ui/Button";
import { DiscardChangesGuard } from "@/components/ui/DiscardChangesGuard";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextField } from "@/components/ui/FormTextField";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { StackHeader } from "@/components/ui/StackHeader";
import { FieldError } from "@/components/ui/TextField";
import { MAX_ITEM_LENGTH, MAX_SWAP_TEXT_LENGTH } from "@/constants/swap";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useGatedAction, useProGate } from "@/hooks/useGatedAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRulesGate } from "@/hooks/useRulesGate";
import { useSuspendedUntil } from "@/hooks/useSuspension";
import { useSaveListing } from "@/hooks/useSwap";
import { hasErrorCode } from "@/services/apiError";
import { showSnackbar } from "@/stores/snackbarStore";
import type { Listing, ListingFormValues } from "@/types/swap";
import { ListingPhotoField } from "./ListingPhotoField";

const TEXT_FIELDS = ["offering", "wanting", "description"] as const;

/** Edits `listing`, or creates a listing when it is absent. */
type Props = { listing?: Listing; onSaved: (listing: Listing) => void };

export function ListingForm({ listing, onSaved }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const suspendedUntil = useSuspendedUntil();
  const { runAfterAcceptance, rulesSheetProps } = useRulesGate();
  const saving = useSaveListing(listing?.id);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: buildFormValues(listing),
  });
  const mode = listing ? "edit" : "create";

  function handleSuccess(savedListing: Listing): void {
    void notificationAsync();
    onSaved(savedListing);
    if (savedListing.state === "held") showSnackbar(t("swap.form.held"), { tone: "info" });
    else showSnackbar(t(`swap.form.${mode}.done`));
  }

  function handleError(error: unknown): void {
    const refusedField = hasErrorCode(error, "swap_rule_violation") && error.details.field;
    const field = TEXT_FIELDS.find((name) => name === refusedField) ?? "root";
    setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((values) =>
    runAfterAcceptance(() =>
      saving.mutate(values, { onSuccess: handleSuccess, onError: handleError }),
    ),
  );

  const submitAsPro = useGatedAction(useProGate("swap"), () => void submitForm());

  const footer = (
    <>
      {suspendedUntil && <SuspendedNotice suspendedUntil={suspendedUntil} />}
      <OfflineNotice message={t("community.form.offline")} />
      <FieldError message={formState.errors.root?.message} />
      <Button
        label={t(`swap.form.${mode}.submit`)}
        loading={saving.isPending}
        disabled={!isOnline || suspendedUntil !== null}
        onPress={submitAsPro}
      />
    </>
  );

  return (
    <FormScreen header={<StackHeader modal title={t(`swap.form.${mode}.title`)} />} footer={footer}>
      <NoticeStrip message={t("swap.rule")} />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => <ListingPhotoField photos={field.value} onChange={field.onChange} />}
      />
      {(["offering", "wanting"] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`swap.${name}`)}
          placeholder={t(`swap.form.${name}Placeholder`)}
          requiredMessage={t(`swap.form.${name}Required`)}
          maxLength={MAX_ITEM_LENGTH}
        />
      ))}
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t("swap.form.description")}
        placeholder={t("swap.form.descriptionPlaceholder")}
        maxLength={MAX_SWAP_TEXT_LENGTH}
      />
      <RulesSheet {...rulesSheetProps} />
      <DiscardChangesGuard
        enabled={formState.isDirty && (saving.isIdle || saving.isError)}
        title={t("community.form.discardTitle")}
        message={t("community.form.discardMessage")}
      />
    </FormScreen>
  );
}

function buildFormValues(listing?: Listing): ListingFormValues {
  if (!listing) return { offering: "", wanting: "", description: "", photos: [] };
  const { offering, wanting, description, photos } = listing;
  return { offering, wanting, description, photos };
}
