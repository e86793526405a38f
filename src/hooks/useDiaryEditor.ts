import { useMutation } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router } from "expo-router";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiaryError } from "@/services/diary/diaryError";
import { showSnackbar } from "@/stores/snackbarStore";
import type { DiaryDraft, DiaryEntry } from "@/types/diary";
import { convertToDraft, convertToFormValues, type DiaryFormValues } from "@/utils/diaryForm";
import { goBack, openPaywall } from "@/utils/navigation";
import { useDiaryActions } from "./useDiaryActions";

const PAYWALL_REASONS = { entry_limit: "diary_entries", photo_limit: "diary_photos" } as const;

/** The editor's form and its save and delete actions, which close the editor when they succeed. */
export function useDiaryEditor(initialDraft: DiaryDraft, original: DiaryEntry | undefined) {
  const { t } = useTranslation();
  const { saveEntry, deleteEntry } = useDiaryActions();
  const form = useForm<DiaryFormValues>({ defaultValues: convertToFormValues(initialDraft) });

  const saving = useMutation({
    mutationFn: (values: DiaryFormValues) => saveEntry(convertToDraft(values), original),
    onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      showSnackbar(t("diary.editor.saved"));
    },
    onError(error) {
      if (error instanceof DiaryError && error.code !== "storage_failed") {
        openPaywall(PAYWALL_REASONS[error.code]);
      }
    },
  });
  const deletion = useMutation({
    mutationFn: deleteEntry,
    onSuccess: () => showSnackbar(t("diary.editor.deleted")),
  });

  // Navigation waits for the render that disables the discard guard.
  const savedId = saving.data;
  const isDeleted = deletion.isSuccess;
  useEffect(() => {
    if (isDeleted) router.dismissTo("/diary");
    else if (savedId && original) goBack();
    else if (savedId) router.replace(`/diary/${savedId}`);
  }, [isDeleted, savedId, original]);

  const { isDirty, isSubmitting } = form.formState;
  return {
    form,
    deletion,
    submitForm: form.handleSubmit((values) => saving.mutate(values)),
    isSaving: isSubmitting || saving.isPending || saving.isSuccess,
    saveError: saving.error,
    hasUnsavedChanges: isDirty && !saving.isSuccess && !isDeleted,
  };
}
