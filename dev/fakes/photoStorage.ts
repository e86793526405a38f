import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { createNativeFormPart } from "@/adapters/device/formPart";
import type { PhotoStorage } from "@/adapters/photoStorage";

const getStorageKey = (key: string) => `fake-photo:${key}`;

/** Keeps the stand-in picker's data URIs in AsyncStorage, since a browser has no file system. */
export const fakePhotoStorage: PhotoStorage = {
  savePhoto: (key, sourceUri) => AsyncStorage.setItem(getStorageKey(key), sourceUri),
  findPhotoUri: (key) => AsyncStorage.getItem(getStorageKey(key)),
  deletePhoto: (key) => AsyncStorage.removeItem(getStorageKey(key)),
  createFormPart: async (uri) =>
    Platform.OS === "web" ? (await fetch(uri)).blob() : createNativeFormPart(uri),
};
