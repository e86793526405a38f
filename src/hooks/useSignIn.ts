import { useMutation } from "@tanstack/react-query";
import { minutesInHour, secondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "@/services/apiError";
import { requestSignInCode, signInWithCode } from "@/services/authService";
import { useErrorMessage } from "./useErrorMessage";
import { useLanguage } from "./useLanguage";

/** `resendAt` is in milliseconds on the phone's clock. */
export type SentCode = { email: string; resendAt: number };

export function useRequestSignInCode() {
  const language = useLanguage();
  return useMutation({
    mutationFn: async (email: string): Promise<SentCode> => {
      const receipt = await requestSignInCode({ email, language });
      return { email: receipt.email, resendAt: Date.now() + receipt.resend_after_seconds * 1000 };
    },
  });
}

export function useSignInWithCode(email: string) {
  const language = useLanguage();
  return useMutation({ mutationFn: (code: string) => signInWithCode({ email, code, language }) });
}

/** Like `useErrorMessage`, with the tries left and the time to wait. */
export function useSignInErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (hasErrorCode(error, "invalid_request")) return t("signIn.email.invalid");
    if (hasErrorCode(error, "code_incorrect")) {
      return t("signIn.code.incorrect", { count: Number(error.details.remaining_attempts) });
    }
    if (hasErrorCode(error, "rate_limited")) {
      const minutes = Math.ceil(Number(error.details.retry_after_seconds) / secondsInMinute);
      return minutes <= minutesInHour
        ? t("signIn.retryInMinutes", { count: minutes })
        : t("signIn.retryInHours", { hours: Math.ceil(minutes / minutesInHour) });
    }
    return getErrorMessage(error);
  };
}
