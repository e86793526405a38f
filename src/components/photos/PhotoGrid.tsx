import { CloseIcon } from "@solar-icons/react-native/linear/close";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconCircle } from "@/components/ui/IconCircle";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { type DisplayPhoto, PhotoImage } from "./PhotoImage";
import { PhotoViewer } from "./PhotoViewer";

export type PhotoGridLayout = {
  /** With more than three, the remove button covers the center of a photo on a small phone. */
  columnCount?: number;
  aspectRatio?: number;
  /** Replaces "Photo 1 of 1" as the accessibility label of a grid's only photo. */
  photoLabel?: string;
};

type Props = PhotoGridLayout & {
  photos: readonly DisplayPhoto[];
  onRemove?: (key: string) => void;
  /** The content of one more cell, after the photos. */
  lastCell?: ReactNode;
};

/** Pressing a photo opens it in `PhotoViewer`. */
export function PhotoGrid({
  photos,
  columnCount = 3,
  aspectRatio = 1,
  photoLabel,
  onRemove,
  lastCell,
}: Props) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const, aspectRatio }];
  const size = columnCount === 1 ? "full" : "thumbnail";

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const label =
          photoLabel ?? t("photos.position", { number: index + 1, total: photos.length });
        return (
          <View key={photo.key} style={cellStyle}>
            <Touchable aria-label={label} onPress={() => setOpenIndex(index)} style={styles.fill}>
              <PhotoImage photo={photo} size={size} style={styles.fill} />
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={t("photos.remove", { label })}
                onPress={() => onRemove(photo.key)}
                style={styles.removeButton}
              >
                <IconCircle icon={CloseIcon} size={26} tone="overlay" />
              </Touchable>
            )}
          </View>
        );
      })}
      {lastCell && <View style={cellStyle}>{lastCell}</View>}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  fill: { flex: 1 },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.sm,
  },
});
