import { renderHook, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { createWrapper, setOnline } from "@/testing/render";
import { fakePhotoStorage } from "../../../dev/fakes/photoStorage";
import { usePhotoSource } from "../usePhotos";

const KEY = "key";
const CACHE_KEY = "photo-key-thumbnail";

const getCachePath = jest.spyOn(Image, "getCachePathAsync");

async function expectPhotoState(expected) {
  const { result } = renderHook(() => usePhotoSource({ key: KEY }, "thumbnail"), {
    wrapper: createWrapper(),
  });
  await waitFor(() => expect(result.current).toMatchObject(expected));
}

beforeEach(() => {
  getCachePath.mockResolvedValue(null);
});

test("the phone's own copy is shown offline", async () => {
  await fakePhotoStorage.savePhoto(KEY, "file:///photos/key.jpg");
  setOnline(false);

  await expectPhotoState({ source: { uri: "file:///photos/key.jpg" } });
});

test("a downloaded photo is cached by its key, not its URL", async () => {
  mockRoute("get", `/media/${KEY}`, { key: KEY, url: "full-url", thumbnail_url: "thumbnail-url" });

  await expectPhotoState({ source: { uri: "thumbnail-url", cacheKey: CACHE_KEY } });
});

test("a cached photo needs no signed URL", async () => {
  getCachePath.mockImplementation(async (cacheKey) => `/cache/${cacheKey}`);
  setOnline(false);

  await expectPhotoState({ source: { uri: `file:///cache/${CACHE_KEY}` } });
});

test("a photo that neither the phone nor the server has is unavailable", async () => {
  mockRefusal("get", `/media/${KEY}`, "photo_not_found", {}, 404);

  await expectPhotoState({ source: null, isUnavailable: true });
});
