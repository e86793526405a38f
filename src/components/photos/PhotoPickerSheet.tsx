import { CameraOffIcon } from "@solar-icons/react-native/bold/camera-off";
import { CameraIcon } from "@solar-icons/react-native/linear/camera";
import { GalleryIcon } from "@solar-icons/react-native/linear/gallery";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { PhotoPickerSource } from "@/adapters/photoPicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconCircle } from "@/components/ui/IconCircle";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/useAdapters";
import type { PickedPhoto } from "@/types/photos";

const SOURCE_ICON_SIZE = 52;
const SOURCES = [
  { source: "camera", icon: CameraIcon },
  { source: "library", icon: GalleryIcon },
] as const;

type Props = {
  visible: boolean;
  title: string;
  maxCount: number;
  onPick: (photos: PickedPhoto[]) => void;
  onClose: () => void;
};

/** Stays open under the system picker, which iOS would dismiss together with its presenter. */
export function PhotoPickerSheet({ visible, title, maxCount, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { photoPicker, systemSettings } = useAdapters();
  const picking = useMutation({
    mutationFn: (source: PhotoPickerSource) => photoPicker.pickPhotos(source, maxCount),
    onSuccess(result) {
      if (result.status !== "picked") return;
      if (result.photos.length > 0) onPick(result.photos);
      onClose();
    },
  });

  function closeSheet() {
    // While photos are being downsized, a second selection could exceed `maxCount`.
    if (picking.isPending) return;
    picking.reset();
    onClose();
  }

  function openSettings() {
    closeSheet();
    void systemSettings.openAppSettings();
  }

  return (
    <Sheet visible={visible} title={title} onClose={closeSheet}>
      {picking.isError && <NoticeStrip tone="danger" message={t("photos.pickFailed")} />}
      {picking.data?.status === "permission_denied" ? (
        <>
          <EmptyState
            inSheet
            icon={CameraOffIcon}
            title={t("photos.cameraDenied.title")}
            message={t("photos.cameraDenied.message")}
          />
          <Button label={t("common.openSettings")} onPress={openSettings} />
          <Button
            variant="secondary"
            label={t("photos.sources.library")}
            onPress={() => picking.mutate("library")}
          />
        </>
      ) : (
        <Row gap={spacing.md} align="stretch">
          {SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              disabled={picking.isPending}
              onPress={() => picking.mutate(source)}
              style={styles.source}
            >
              {picking.isPending && picking.variables === source ? (
                <ActivityIndicator color={colors.accent} style={styles.spinner} />
              ) : (
                <IconCircle icon={icon} size={SOURCE_ICON_SIZE} />
              )}
              <AppText variant="bodyBold" align="center">
                {t(`photos.sources.${source}`)}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
      <Button
        variant="text"
        label={t("common.cancel")}
        disabled={picking.isPending}
        onPress={closeSheet}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  spinner: { height: SOURCE_ICON_SIZE },
});
