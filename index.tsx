import { registerRootComponent } from "expo";
import { deviceAdapters } from "@/adapters/deviceAdapters";
import { App } from "@/App";
import { setApiUrl } from "@/services/apiClient";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the bundle was built");
setApiUrl(apiUrl);

registerRootComponent(() => <App adapters={deviceAdapters} />);
