import type { Leaderboards, Standings, TeamStats } from "@/types/stats";
import { apiClient } from "./apiClient";

/** A null `season` selects the latest season in which a game has been played. */
export async function fetchStandings(season: number | null): Promise<Standings> {
  return (await apiClient.get<Standings>("/standings", { params: { season } })).data;
}

export async function fetchTeamStats(season: number): Promise<TeamStats> {
  return (await apiClient.get<TeamStats>("/team-stats", { params: { season } })).data;
}

export async function fetchLeaderboards(season: number): Promise<Leaderboards> {
  return (await apiClient.get<Leaderboards>("/leaderboards", { params: { season } })).data;
}
