import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "@/adapters/tokenStorage";

// Readable when a push starts the app on a locked phone, and never restored onto a second phone,
// where a copy of a refresh token would revoke the session.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
