import { TicketIcon } from "@solar-icons/react-native/linear/ticket";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EditablePhotoGrid } from "@/components/photos/EditablePhotoGrid";
import { AppText } from "@/components/ui/AppText";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { FREE_PHOTO_ENTRY_LIMIT, MAX_PHOTO_COUNT } from "@/constants/diary";
import { useDiaryLimits } from "@/hooks/useDiary";
import { getPhotosError } from "@/utils/diaryForm";
import { openPaywall } from "@/utils/navigation";
import type { FieldProps } from "./FieldRow";

export function PhotoFields({ control, entryId }: FieldProps & { entryId: string | undefined }) {
  const { t } = useTranslation();
  const { canAddPhotos, remainingPhotoEntryCount } = useDiaryLimits(entryId);
  const { field: ticket } = useController({ control, name: "ticket_photo" });
  const { field: photos } = useController({
    control,
    name: "photos",
    rules: { validate: ({ length }) => getPhotosError(t, length) },
  });
  const onLockedPress = canAddPhotos ? undefined : () => openPaywall("diary_photos");

  return (
    <>
      <SectionHeader title={t("diary.fields.ticket")} />
      <EditablePhotoGrid
        photos={ticket.value ? [ticket.value] : []}
        maxCount={1}
        columnCount={1}
        aspectRatio={ticket.value ? 2.4 : 4}
        photoLabel={t("diary.fields.ticketPhoto")}
        addLabel={t("diary.editor.addTicket")}
        addIcon={TicketIcon}
        onChange={([photo]) => ticket.onChange(photo ?? null)}
        onLockedPress={onLockedPress}
      />
      <SectionHeader
        title={t("diary.fields.photos")}
        detail={`${photos.value.length} / ${MAX_PHOTO_COUNT}`}
      />
      <EditablePhotoGrid
        photos={photos.value}
        maxCount={MAX_PHOTO_COUNT}
        onChange={photos.onChange}
        onLockedPress={onLockedPress}
      />
      {remainingPhotoEntryCount !== null && (
        <AppText variant="secondary" color="textMuted">
          {t("diary.limits.photos", {
            limit: FREE_PHOTO_ENTRY_LIMIT,
            remaining: remainingPhotoEntryCount,
          })}
        </AppText>
      )}
    </>
  );
}
