import { useTranslation } from "react-i18next";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { DiaryEntry } from "@/types/diary";

export function EntryPhotos({ entry: { photo_keys, ticket_photo_key } }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  return (
    <>
      {photo_keys.length > 0 && (
        <>
          <SectionHeader title={t("diary.fields.photos")} detail={String(photo_keys.length)} />
          <PhotoGrid photos={photo_keys.map((key) => ({ key }))} />
        </>
      )}
      {ticket_photo_key !== null && (
        <>
          <SectionHeader title={t("diary.fields.ticket")} />
          <PhotoGrid
            photos={[{ key: ticket_photo_key }]}
            photoLabel={t("diary.fields.ticketPhoto")}
            columnCount={1}
            aspectRatio={16 / 9}
          />
        </>
      )}
    </>
  );
}
