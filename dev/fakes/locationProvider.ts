import { create } from "zustand";
import { LocationError, type LocationProvider } from "@/adapters/locationProvider";

export type Coordinates = { latitude: number; longitude: number };
export type LocationMode = "atVenue" | "distant" | "approximate" | "denied" | "unavailable";

const TIANMU_STADIUM: Coordinates = { latitude: 25.1137, longitude: 121.53305 };
const FIVE_KILOMETERS_IN_LATITUDE = 0.045;

export const useFakeLocationStore = create<{ venue: Coordinates; mode: LocationMode }>(() => ({
  venue: TIANMU_STADIUM,
  mode: "atVenue",
}));

export const fakeLocationProvider: LocationProvider = {
  async getCurrentPosition() {
    const { venue, mode } = useFakeLocationStore.getState();
    if (mode === "denied") throw new LocationError("permission_denied");
    if (mode === "unavailable") throw new LocationError("position_unavailable");
    return {
      latitude: venue.latitude + (mode === "distant" ? FIVE_KILOMETERS_IN_LATITUDE : 0),
      longitude: venue.longitude,
      accuracy_meters: mode === "approximate" ? 3000 : 10,
    };
  },
};
