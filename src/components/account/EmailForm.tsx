import { useController, useForm } from "react-hook-form";
import { Trans, useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { TextField } from "@/components/ui/TextField";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";
import { type SentCode, useRequestSignInCode, useSignInErrorMessage } from "@/hooks/useSignIn";
import { useAuthStore } from "@/stores/authStore";
import type { LegalDocument } from "@/types/account";

export function EmailForm({ onCodeSent }: { onCodeSent: (sentCode: SentCode) => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useSignInErrorMessage();
  const requestCode = useRequestSignInCode();
  const expiredAccountEmail = useAuthStore((state) => state.account?.email);
  const form = useForm({ defaultValues: { email: expiredAccountEmail ?? "" } });
  // The server normalizes and validates the address, so its rules are written once.
  const { field, fieldState } = useController({
    control: form.control,
    name: "email",
    rules: { required: t("signIn.email.invalid") },
  });

  const submitEmail = form.handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: onCodeSent,
      onError: (error) => form.setError("email", { message: getErrorMessage(error) }),
    });
  });

  return (
    <>
      <TextField
        label={t("signIn.email.label")}
        placeholder={t("signIn.email.placeholder")}
        value={field.value}
        error={fieldState.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
      />
      <OfflineNotice message={t("signIn.offline")} />
      <Button
        label={t("signIn.email.submit")}
        loading={requestCode.isPending}
        disabled={!isOnline}
        onPress={() => submitEmail()}
      />
      <LegalAgreement />
    </>
  );
}

function LegalAgreement() {
  const openLegalPage = useOpenLegalPage();
  const renderLink = (document: LegalDocument) => (
    <AppText
      role="link"
      variant="secondaryBold"
      color="accent"
      onPress={() => openLegalPage(document)}
    />
  );
  return (
    <AppText variant="secondary" color="textMuted" align="center">
      <Trans
        i18nKey="signIn.email.agreement"
        components={{ terms: renderLink("terms"), privacy: renderLink("privacy") }}
      />
    </AppText>
  );
}
