import { useTranslation } from "react-i18next";
import { DiaryError } from "@/services/diary/diaryError";
import { useErrorMessage } from "./useErrorMessage";

/** `useErrorMessage`, extended to the errors of the phone's own diary. */
export function useDiaryErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) =>
    error instanceof DiaryError ? t(`diary.errors.${error.code}`) : getErrorMessage(error);
}
