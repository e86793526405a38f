import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EditablePhotoGrid } from "@/components/photos/EditablePhotoGrid";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { MAX_LISTING_PHOTO_COUNT } from "@/constants/swap";
import { spacing } from "@/constants/theme";
import type { PhotoReference } from "@/types/photos";

type Props = { photos: PhotoReference[]; onChange: (photos: PhotoReference[]) => void };

export function ListingPhotoField({ photos, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Row justify="space-between">
        <AppText variant="secondaryBold" color="textSecondary">
          {t("swap.form.photos")}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {photos.length} / {MAX_LISTING_PHOTO_COUNT}
        </AppText>
      </Row>
      <EditablePhotoGrid photos={photos} maxCount={MAX_LISTING_PHOTO_COUNT} onChange={onChange} />
      {photos.length > 1 && (
        <AppText variant="secondary" color="textMuted">
          {t("swap.form.photosHint")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
