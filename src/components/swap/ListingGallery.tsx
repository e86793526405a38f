import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { Circle } from "@/components/ui/Circle";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, spacing } from "@/constants/theme";
import type { SignedPhoto } from "@/types/photos";

const PHOTO_ASPECT_RATIO = 4 / 3;

/** A listing's photos as swipeable pages. A press opens the full-screen viewer. */
export function ListingGallery({ photos }: { photos: SignedPhoto[] }) {
  const { t } = useTranslation();
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <View style={styles.frame} onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            aria-label={t("photos.position", { number: index + 1, total: photos.length })}
            onPress={() => setViewedIndex(index)}
          >
            <PhotoImage photo={photo} size="full" style={[styles.photo, { width: pageWidth }]} />
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Row aria-hidden gap={6} style={styles.dots}>
          {photos.map(({ key }, index) => (
            <Circle
              key={key}
              size={6}
              backgroundColor={index === pageIndex ? colors.white : colors.neutral}
            />
          ))}
        </Row>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: 0 },
  dots: {
    position: "absolute",
    bottom: spacing.sm,
    alignSelf: "center",
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
});
