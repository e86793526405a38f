import type { Achievement, CheckInResult, DevicePosition, SeasonCheckIns } from "@/types/checkIns";
import { apiClient } from "./apiClient";

export async function createCheckIn(
  gameId: string,
  position: DevicePosition,
): Promise<CheckInResult> {
  return (await apiClient.post<CheckInResult>("/check-ins", { game_id: gameId, position })).data;
}

export async function fetchCheckedInGameIds(season: number): Promise<string[]> {
  return (await apiClient.get<SeasonCheckIns>(`/seasons/${season}/check-ins`)).data.game_ids;
}

export async function fetchAchievements(): Promise<Achievement[]> {
  return (await apiClient.get<Achievement[]>("/achievements")).data;
}
