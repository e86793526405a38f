import { useCallback } from "react";
import { getTeam } from "@/constants/teams";
import { useLanguage } from "./useLanguage";

type NameForm = "name" | "fullName" | "shortName";

/** Returns a function that names a club in the app's language. */
export function useTeamName() {
  const language = useLanguage();
  return useCallback(
    (teamId: string | null | undefined, form: NameForm = "name") => getTeam(teamId)[form][language],
    [language],
  );
}
