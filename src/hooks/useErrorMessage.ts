import { useTranslation } from "react-i18next";
import { ApiError } from "@/services/apiError";
import { DiaryError } from "@/services/diary/diaryError";
import { showSnackbar } from "@/stores/snackbarStore";

/** Returns a function that explains an error in the fan's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof DiaryError) return t(`diary.errors.${error.code}`);
    if (!(error instanceof ApiError)) return t("errors.unknown");
    // A newer server can send a code that this version has no text for.
    return t(`errors.${error.code}`, { replace: error.details, defaultValue: t("errors.unknown") });
  };
}

/** Returns a function that shows an error's explanation in a snackbar. */
export function useErrorSnackbar(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showSnackbar(getErrorMessage(error), { tone: "error" });
}
