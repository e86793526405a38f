import type { GamePitchData } from "@/types/pitchData";
import { refreshCurrentUser } from "./accountService";
import { hasErrorCode } from "./apiError";
import { fetchSnapshot, type Snapshot } from "./snapshotService";

export async function fetchPitchData(
  gameId: string,
  previous?: Snapshot<GamePitchData>,
): Promise<Snapshot<GamePitchData>> {
  try {
    return await fetchSnapshot(`/games/${gameId}/pitch-data`, previous);
  } catch (error) {
    // Pro has lapsed since the profile was loaded. The new profile locks the tab.
    if (hasErrorCode(error, "pro_required")) await refreshCurrentUser();
    throw error;
  }
}
