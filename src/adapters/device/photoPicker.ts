import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { PhotoPicker } from "@/adapters/photoPicker";
import type { PickedPhoto } from "@/types/photos";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
      return { status: "permission_denied" };
    }
    const { assets } = await (source === "camera"
      ? launchCameraAsync()
      : launchImageLibraryAsync({
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }));

    const photos: PickedPhoto[] = [];
    // Older Android pickers ignore `selectionLimit`. Decoding one photo at a time bounds memory.
    for (const asset of (assets ?? []).slice(0, maxCount)) {
      photos.push({ key: randomUUID(), uri: await saveDownsizedJpeg(asset) });
    }
    return { status: "picked", photos };
  },
};

async function saveDownsizedJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
