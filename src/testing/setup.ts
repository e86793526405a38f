import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import { i18n } from "@/locales/i18n";
import { setApiUrl } from "@/services/apiClient";
import { diariesByAccountId } from "@/services/diary/diaryRegistry";
import { queryClient } from "@/services/queryClient";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";
import { hideSnackbar } from "@/stores/snackbarStore";
import { resetAuthSession } from "./accounts";
import { fakeSocket } from "./fakeSocket";
import { API_URL, mockServer } from "./mockServer";

jest.mock("socket.io-client", () => ({ io: () => require("./fakeSocket").fakeSocket }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// Expo Router's testing library installs Reanimated's mock, which lacks `useReducedMotion`.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

configure({ asyncUtilTimeout: 10_000 });
setApiUrl(API_URL);
// A response can arrive between two steps of a test, outside `act`.
notifyManager.setNotifyFunction((notify) => act(notify));
// A cache entry's expiry timer would keep the process running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeAll(() => mockServer.listen());

beforeEach(async () => {
  await AsyncStorage.clear();
  await resetAuthSession();
  await i18n.changeLanguage("en");
  updatePreferences({ ...usePreferencesStore.getInitialState(), hasCompletedOnboarding: true });
  onlineManager.setOnline(true);
  fakeSocket.emitWithAck.mockReset().mockResolvedValue({ data: null });
});

afterEach(() => {
  cleanup();
  hideSnackbar();
  queryClient.clear();
  diariesByAccountId.clear();
  mockServer.resetHandlers();
  jest.useRealTimers();
});

afterAll(() => mockServer.close());
