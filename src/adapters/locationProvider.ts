import type { DevicePosition } from "@/types/checkIns";

export class LocationError extends Error {
  constructor(readonly reason: "permission_denied" | "position_unavailable") {
    super(`location request failed: reason=${reason}`);
    this.name = "LocationError";
  }
}

export type LocationProvider = {
  /** Asks for permission if necessary, then reads one position. Rejects with `LocationError`. */
  getCurrentPosition: () => Promise<DevicePosition>;
};
