import { useState } from "react";
import type { GameListing, Side } from "@/types/games";
import { findTeamSide } from "@/utils/gameState";
import { useFavoriteTeamId } from "./useFavoriteTeam";

/** State for choosing one of a game's teams. It starts on the favorite, or else the away team. */
export function useSelectedSide(game: GameListing) {
  return useState<Side>(findTeamSide(game, useFavoriteTeamId()) ?? "away");
}
