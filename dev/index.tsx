import { registerRootComponent } from "expo";
import { Dimensions, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "@/App";
import { setApiUrl } from "@/services/apiClient";
import { API_URL } from "./devServer";
import { fakeAdapters } from "./fakeAdapters";
import { DevPanel } from "./panel/DevPanel";
import { PhoneFrame } from "./PhoneFrame";
import { runPushRelay } from "./pushRelay";

const MAX_PHONE_WIDTH = 500;

function DevApp() {
  return (
    <SafeAreaProvider>
      <App adapters={fakeAdapters}>
        <DevPanel />
      </App>
    </SafeAreaProvider>
  );
}

setApiUrl(API_URL);
const isBrowser = Platform.OS === "web";
if (isBrowser) {
  // Without a language, a browser draws Chinese text with Japanese or Simplified glyph forms.
  document.documentElement.lang = "zh-Hant-TW";
  // On a phone, a multiline input grows with its text.
  document.head.insertAdjacentHTML("beforeend", "<style>textarea{field-sizing:content}</style>");
}
const isDesktopBrowser = isBrowser && Dimensions.get("window").width > MAX_PHONE_WIDTH;
if (!isDesktopBrowser) void runPushRelay();
registerRootComponent(isDesktopBrowser ? PhoneFrame : DevApp);
