import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { fetchPitchData } from "@/services/pitchDataService";
import type { GameDetail } from "@/types/games";
import { getErrorRefetchDelay } from "@/utils/refetchDelay";

const PITCH_DATA_KEY = "pitch-data";

/** Loads a game's tracked plate appearances while `isVisible`, and again when the game changes. */
export function usePitchData({ id, updated_at }: GameDetail, isVisible: boolean) {
  const queryClient = useQueryClient();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [PITCH_DATA_KEY, id] });
  }, [queryClient, id, updated_at]);

  return useQuery({
    queryKey: [PITCH_DATA_KEY, id],
    queryFn: ({ client, queryKey }) => fetchPitchData(id, client.getQueryData(queryKey)),
    select: (snapshot) => snapshot.content.plate_appearances,
    enabled: isVisible,
    refetchInterval: getErrorRefetchDelay,
  });
}
