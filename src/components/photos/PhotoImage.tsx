import { CloudCrossIcon } from "@solar-icons/react-native/linear/cloud-cross";
import { Image, type ImageSource } from "expo-image";
import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { colors, radii } from "@/constants/theme";
import { usePhotoSource } from "@/hooks/usePhotos";
import type { PhotoReference, PhotoSize, SignedPhoto } from "@/types/photos";
import { getSignedPhotoSource } from "@/utils/photoSource";

/** One of the fan's own photos, or one that the server signed for them. */
export type DisplayPhoto = PhotoReference | SignedPhoto;

type Props = {
  photo: DisplayPhoto;
  size: PhotoSize;
  contentFit?: "cover" | "contain";
  style?: StyleProp<ViewStyle>;
};

/** Decorative: the enclosing control carries the accessibility label. */
export function PhotoImage(props: Props) {
  const { photo, size } = props;
  if ("url" in photo) return <PhotoFrame {...props} source={getSignedPhotoSource(photo, size)} />;
  return <OwnPhotoImage {...props} />;
}

function OwnPhotoImage(props: Props) {
  return <PhotoFrame {...props} {...usePhotoSource(props.photo, props.size)} />;
}

type FrameProps = Props & { source: ImageSource | null; isUnavailable?: boolean };

function PhotoFrame({ photo, source, isUnavailable, contentFit = "cover", style }: FrameProps) {
  const [failedUri, setFailedUri] = useState<string>();
  const hasFailed = source ? source.uri === failedUri : isUnavailable;
  return (
    <View aria-hidden style={[styles.frame, contentFit === "cover" && styles.tile, style]}>
      {hasFailed && <Icon icon={CloudCrossIcon} color="textSecondary" />}
      {source && (
        <Image
          source={source}
          recyclingKey={photo.key}
          contentFit={contentFit}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
  tile: { borderRadius: radii.button, backgroundColor: colors.surfaceRaised },
});
