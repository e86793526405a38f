import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { TabView } from "react-native-tab-view";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { type DisplayPhoto, PhotoImage } from "./PhotoImage";
import { ZoomablePhoto } from "./ZoomablePhoto";

type Props = { photos: readonly DisplayPhoto[]; initialIndex: number; onClose: () => void };

/** A full-screen pager of zoomable photos. It is visible while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: Props) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isZoomedByKey, setIsZoomedByKey] = useState<Record<string, boolean>>({});
  // A sync can remove photos while the viewer is open.
  const index = Math.min(selectedIndex, photos.length - 1);
  const selectedPhoto = photos[index];
  if (!selectedPhoto) return null;

  const getLabel = (photo: DisplayPhoto) =>
    t("photos.position", { number: photos.indexOf(photo) + 1, total: photos.length });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen onAccessibilityEscape={onClose}>
          <StackHeader modal title={`${index + 1} / ${photos.length}`} onBack={onClose} />
          <TabView
            lazy
            lazyPreloadDistance={1}
            navigationState={{ index, routes: [...photos] }}
            swipeEnabled={!isZoomedByKey[selectedPhoto.key]}
            onIndexChange={setSelectedIndex}
            renderTabBar={() => null}
            renderScene={({ route: photo }) => (
              <ZoomablePhoto
                photo={photo}
                label={getLabel(photo)}
                isZoomed={isZoomedByKey[photo.key] ?? false}
                onZoomChange={(isZoomed) =>
                  setIsZoomedByKey((previous) => ({ ...previous, [photo.key]: isZoomed }))
                }
                onDismiss={onClose}
              />
            )}
          />
          {photos.length > 1 && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.strip}
              contentContainerStyle={styles.stripContent}
            >
              {photos.map((photo, photoIndex) => (
                <Touchable
                  key={photo.key}
                  role="tab"
                  aria-label={getLabel(photo)}
                  aria-selected={photoIndex === index}
                  onPress={() => setSelectedIndex(photoIndex)}
                  style={[styles.thumbnailFrame, photoIndex === index && styles.selected]}
                >
                  <PhotoImage photo={photo} size="thumbnail" style={styles.thumbnail} />
                </Touchable>
              ))}
            </ScrollView>
          )}
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  stripContent: { flexGrow: 1, justifyContent: "center", padding: spacing.md },
  thumbnailFrame: {
    padding: spacing.xxs,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.accent },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.small },
});
