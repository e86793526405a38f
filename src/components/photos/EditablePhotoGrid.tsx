import { CameraAddIcon } from "@solar-icons/react-native/linear/camera-add";
import { LockKeyholeMinimalisticIcon } from "@solar-icons/react-native/linear/lock-keyhole-minimalistic";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import type { PickedPhoto } from "@/types/photos";
import { PhotoGrid, type PhotoGridLayout } from "./PhotoGrid";
import type { DisplayPhoto } from "./PhotoImage";
import { PhotoPickerSheet } from "./PhotoPickerSheet";

type Props<Photo> = PhotoGridLayout & {
  photos: readonly Photo[];
  maxCount: number;
  onChange: (photos: (Photo | PickedPhoto)[]) => void;
  addLabel?: string;
  addIcon?: IconComponent;
  /** If set, the add button shows a lock and calls this instead of opening the picker. */
  onLockedPress?: () => void;
};

export function EditablePhotoGrid<Photo extends DisplayPhoto>({
  photos,
  maxCount,
  onChange,
  addLabel,
  addIcon = CameraAddIcon,
  onLockedPress,
  ...layout
}: Props<Photo>) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = addLabel ?? t("photos.add");
  const remainingCount = maxCount - photos.length;

  function handleAddPress() {
    Keyboard.dismiss();
    if (onLockedPress) onLockedPress();
    else setIsPickerOpen(true);
  }

  return (
    <>
      <PhotoGrid
        {...layout}
        photos={photos}
        onRemove={(key) => onChange(photos.filter((photo) => photo.key !== key))}
        lastCell={
          remainingCount > 0 && (
            <Touchable aria-label={label} onPress={handleAddPress} style={styles.addButton}>
              <Icon
                icon={onLockedPress ? LockKeyholeMinimalisticIcon : addIcon}
                color="accent"
                size={sizes.iconLarge}
              />
              <AppText compact variant="caption" color="textSecondary">
                {label}
              </AppText>
            </Touchable>
          )
        }
      />
      <PhotoPickerSheet
        visible={isPickerOpen}
        title={label}
        maxCount={remainingCount}
        onPick={(pickedPhotos) => onChange([...photos, ...pickedPhotos])}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.neutral,
  },
});
