import { useMemo, useState } from "react";
import { filterBySeason, listSeasons } from "@/utils/diaryList";
import { useDiaryEntries } from "./useDiary";

/** A season filter over the diary. `season` is null for all seasons, and for one without entries. */
export function useDiarySeason(initialSeason: number | null = null) {
  const allEntries = useDiaryEntries();
  const [selectedSeason, selectSeason] = useState(initialSeason);
  return useMemo(() => {
    const seasons = listSeasons(allEntries);
    const season = seasons.find((candidate) => candidate === selectedSeason) ?? null;
    return { seasons, season, selectSeason, entries: filterBySeason(allEntries, season) };
  }, [allEntries, selectedSeason]);
}
