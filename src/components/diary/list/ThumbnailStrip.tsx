import { StyleSheet, View } from "react-native";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { colors, radii, spacing } from "@/constants/theme";

const TILE_COUNT = 4;

/** Up to four thumbnails. With more photos, the last tile counts the remainder. */
export function ThumbnailStrip({ photoKeys }: { photoKeys: readonly string[] }) {
  if (photoKeys.length === 0) return null;
  const visibleKeys =
    photoKeys.length > TILE_COUNT ? photoKeys.slice(0, TILE_COUNT - 1) : photoKeys;
  const hiddenCount = photoKeys.length - visibleKeys.length;
  return (
    <Row gap={6} style={styles.strip}>
      {/* Index keys let the list recycle the image views. */}
      {visibleKeys.map((key, index) => (
        <PhotoImage key={index} photo={{ key }} size="thumbnail" style={styles.tile} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.tile, styles.remainder]}>
          <AppText variant="numeralSmall">+{hiddenCount}</AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginVertical: spacing.xxs },
  tile: { width: "22%", aspectRatio: 1, borderRadius: radii.small },
  remainder: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceRaised,
  },
});
