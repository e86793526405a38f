import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { FieldError } from "@/components/ui/TextField";
import { spacing } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";
import {
  type SentCode,
  useRequestSignInCode,
  useSignInErrorMessage,
  useSignInWithCode,
} from "@/hooks/useSignIn";
import { hasErrorCode } from "@/services/apiError";
import { showSnackbar } from "@/stores/snackbarStore";
import type { SignInResult } from "@/types/account";
import { CODE_LENGTH } from "@/utils/signInInput";
import { CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";

type Props = { sentCode: SentCode; onSignedIn: (result: SignInResult) => void };

export function CodeForm({ sentCode, onSignedIn }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useSignInErrorMessage();
  const signIn = useSignInWithCode(sentCode.email);
  const requestCode = useRequestSignInCode();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendAt, setResendAt] = useState(sentCode.resendAt);

  function handleError(error: Error) {
    void notificationAsync(NotificationFeedbackType.Error);
    setErrorMessage(getErrorMessage(error));
    if (hasErrorCode(error, "code_expired", "code_attempts_exhausted")) setResendAt(0);
  }

  function submitCode(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage(t("signIn.code.incomplete"));
    signIn.mutate(enteredCode, { onSuccess: onSignedIn, onError: handleError });
  }

  function handleCodeChange(enteredCode: string) {
    if (signIn.isPending || enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  }

  function handleCodeResent(newCode: SentCode) {
    setCode("");
    setErrorMessage(undefined);
    setResendAt(newCode.resendAt);
    showSnackbar(t("signIn.code.resent"));
  }

  return (
    <>
      <CodeInput value={code} invalid={errorMessage !== undefined} onChange={handleCodeChange} />
      <FieldError message={errorMessage} />
      <OfflineNotice message={t("signIn.offline")} />
      <Button
        label={t("common.signIn")}
        loading={signIn.isPending}
        disabled={!isOnline}
        style={styles.submit}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton
        key={resendAt}
        resendAt={resendAt}
        loading={requestCode.isPending}
        disabled={!isOnline}
        onPress={() =>
          requestCode.mutate(sentCode.email, { onSuccess: handleCodeResent, onError: handleError })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
