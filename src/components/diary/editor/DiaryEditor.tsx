import { DangerTriangleIcon } from "@solar-icons/react-native/linear/danger-triangle";
import { TrashBinTrashIcon } from "@solar-icons/react-native/linear/trash-bin-trash";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { DiscardChangesGuard } from "@/components/ui/DiscardChangesGuard";
import { FormScreen } from "@/components/ui/FormScreen";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { StackHeader } from "@/components/ui/StackHeader";
import { useDiaryEditor } from "@/hooks/useDiaryEditor";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import type { DiaryDraft, DiaryEntry } from "@/types/diary";
import { getLengthError } from "@/utils/diaryForm";
import { CompanionsField } from "./CompanionsField";
import { GameField } from "./GameField";
import { PhotoFields } from "./PhotoFields";
import { SupportedTeamField } from "./SupportedTeamField";
import { NoteField, SeatField, SpendingField } from "./TextFields";

type Props = {
  initialDraft: DiaryDraft;
  /** The entry as the editor opened it. A new entry has none. */
  original?: DiaryEntry;
};

export function DiaryEditor({ initialDraft, original }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { form, deletion, submitForm, isSaving, saveError, hasUnsavedChanges } = useDiaryEditor(
    initialDraft,
    original,
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control } = form;
  const noteError = useWatch({
    control,
    name: "note",
    compute: (note) => getLengthError(t, "note", note) ?? null,
  });
  // Focusing a field scrolls its error into view, but photos take no focus and a note is too tall.
  const footerError = saveError
    ? getErrorMessage(saveError)
    : (noteError ?? form.formState.errors.photos?.message);

  return (
    <FormScreen
      header={
        <StackHeader
          title={original ? t("diary.editor.editTitle") : t("diary.editor.newTitle")}
          actions={
            original && (
              <IconButton
                icon={TrashBinTrashIcon}
                label={t("diary.editor.delete")}
                color="danger"
                disabled={isSaving}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {footerError && (
            <NoticeStrip tone="danger" icon={DangerTriangleIcon} message={footerError} />
          )}
          <Button label={t("common.save")} loading={isSaving} onPress={() => submitForm()} />
        </>
      }
    >
      <GameField control={control} entryId={original?.id} />
      <ListGroup>
        <SupportedTeamField control={control} />
        <SeatField control={control} />
        <SpendingField control={control} />
        <CompanionsField control={control} />
      </ListGroup>
      <PhotoFields control={control} entryId={original?.id} />
      <NoteField control={control} />
      <DiscardChangesGuard
        enabled={hasUnsavedChanges}
        title={t("diary.editor.discard.title")}
        message={t("diary.editor.discard.message")}
      />
      {original && isConfirmingDeletion && (
        <MutationDialog
          danger
          title={t("diary.editor.confirmDeletion.title")}
          message={t("diary.editor.confirmDeletion.message")}
          confirmLabel={t("common.delete")}
          mutation={deletion}
          variables={original.id}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
