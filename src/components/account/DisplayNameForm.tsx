import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { DiscardChangesGuard } from "@/components/ui/DiscardChangesGuard";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { TextField } from "@/components/ui/TextField";
import { useUpdateProfile } from "@/hooks/useAccount";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { hasErrorCode } from "@/services/apiError";
import { showSnackbar } from "@/stores/snackbarStore";
import { goBack } from "@/utils/navigation";

const MAX_NAME_LENGTH = 20;

type Props = { initialName: string; successMessage: string };

/** Saves the display name, then closes the screen. */
export function DisplayNameForm({ initialName, successMessage }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const updateProfile = useUpdateProfile();
  const form = useForm({ defaultValues: { display_name: initialName } });
  const { field, fieldState } = useController({
    control: form.control,
    name: "display_name",
    rules: { required: t("account.name.required") },
  });

  function handleSuccess() {
    goBack();
    showSnackbar(successMessage);
  }

  function handleError(error: Error) {
    const isBlank = hasErrorCode(error, "invalid_request");
    const message = isBlank ? t("account.name.required") : getErrorMessage(error);
    form.setError("display_name", { message });
  }

  const submitName = form.handleSubmit((update) => {
    if (updateProfile.isPending) return;
    updateProfile.mutate(update, { onSuccess: handleSuccess, onError: handleError });
  });

  return (
    <>
      <TextField
        label={t("account.name.title")}
        placeholder={t("account.name.placeholder")}
        hint={t("account.name.hint")}
        value={field.value}
        error={fieldState.error?.message}
        maxLength={MAX_NAME_LENGTH}
        showCounter
        autoFocus={initialName === ""}
        autoComplete="nickname"
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitName()}
      />
      <OfflineNotice message={t("account.name.offline")} />
      <Button
        label={t("common.save")}
        loading={updateProfile.isPending}
        disabled={!isOnline}
        onPress={() => submitName()}
      />
      <DiscardChangesGuard
        enabled={fieldState.isDirty && (updateProfile.isIdle || updateProfile.isError)}
        title={t("account.name.discardTitle")}
      />
    </>
  );
}
