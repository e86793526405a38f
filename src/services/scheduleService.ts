import type { SeasonList, SeasonSchedule } from "@/types/schedule";
import { fetchSnapshot, type Snapshot } from "./snapshotService";

export function fetchSeasons(previous?: Snapshot<SeasonList>) {
  return fetchSnapshot("/seasons", previous);
}

export function fetchSchedule(season: number, previous?: Snapshot<SeasonSchedule>) {
  return fetchSnapshot(`/seasons/${season}/schedule`, previous);
}
