import { useEffect, useState } from "react";
import { devClient } from "../devServer";
import {
  type Coordinates,
  type LocationMode,
  useFakeLocationStore,
} from "../fakes/locationProvider";
import { ControlSection } from "./ControlSection";

type Venue = Coordinates & { short_name_en: string };

const MODE_LABELS: [LocationMode, string][] = [
  ["atVenue", "At the ballpark"],
  ["distant", "5 km away"],
  ["approximate", "Approximate"],
  ["denied", "Location denied"],
  ["unavailable", "No position"],
];

export function LocationSection() {
  const location = useFakeLocationStore();
  const [venues, setVenues] = useState<Venue[]>([]);
  useEffect(() => {
    devClient.get<Venue[]>("/venues").then(({ data }) => setVenues(data), console.warn);
  }, []);

  return (
    <>
      <ControlSection
        title="Position"
        controls={MODE_LABELS.map(([mode, label]) => ({
          label,
          selected: mode === location.mode,
          run: () => useFakeLocationStore.setState({ mode }),
        }))}
      />
      <ControlSection
        title="Ballpark"
        controls={venues.map((venue) => ({
          label: venue.short_name_en,
          selected: venue.latitude === location.venue.latitude,
          run: () => useFakeLocationStore.setState({ venue }),
        }))}
      />
    </>
  );
}
