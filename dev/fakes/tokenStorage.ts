import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStorage } from "@/adapters/tokenStorage";

export const fakeTokenStorage: TokenStorage = AsyncStorage;
