import * as Location from "expo-location";
import { LocationError, type LocationProvider } from "@/adapters/locationProvider";

/** Under a roof a position request can stay pending, and expo-location has no timeout option. */
const POSITION_TIMEOUT_MS = 20_000;

export const deviceLocationProvider: LocationProvider = {
  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) throw new LocationError("permission_denied");

    const location = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).catch(() => null),
      new Promise<null>((resolve) => setTimeout(resolve, POSITION_TIMEOUT_MS, null)),
    ]);
    if (!location) throw new LocationError("position_unavailable");

    const { latitude, longitude, accuracy } = location.coords;
    return { latitude, longitude, accuracy_meters: accuracy ?? 0 };
  },
};
