import type { TFunction } from "i18next";
import { getTeam } from "@/constants/teams";
import type { AttendanceRecord, DiaryGame } from "@/types/diary";
import type { Language } from "@/types/language";
import { formatTime } from "./dateTime";
import { hasScore } from "./gameState";

/** `7-4-1`, also without a tie. */
export function formatAttendanceRecord({ wins, losses, ties }: AttendanceRecord): string {
  return `${wins}-${losses}-${ties}`;
}

/** `Guardians at Dragons` */
export function describeMatchup(t: TFunction, game: DiaryGame, language: Language): string {
  return t("games.spoken.matchup", {
    away: getTeam(game.away_team_id).name[language],
    home: getTeam(game.home_team_id).name[language],
  });
}

/** `Guardians 3, Dragons 5` */
export function describeScore(t: TFunction, game: DiaryGame, language: Language): string {
  return [
    `${getTeam(game.away_team_id).name[language]} ${game.away_score}`,
    `${getTeam(game.home_team_id).name[language]} ${game.home_score}`,
  ].join(t("games.separator"));
}

/** `18:35` before the game, then a status such as `Final`. */
export function describeDiaryGameStatus(t: TFunction, { status, start_time }: DiaryGame): string {
  return status === "scheduled" ? formatTime(start_time) : t(`games.status.${status}`);
}

/** Returns the teams, score and status as one sentence, for screen readers. */
export function describeDiaryGame(t: TFunction, game: DiaryGame, language: Language): string {
  const describeTeams = hasScore(game) ? describeScore : describeMatchup;
  return [describeTeams(t, game, language), describeDiaryGameStatus(t, game)].join(
    t("games.separator"),
  );
}
