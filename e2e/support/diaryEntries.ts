import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import type { DiaryGame, DiaryOutcome } from "@/types/diary";
import { listDiaryGames } from "@/utils/diaryGames";
import { getOutcome } from "@/utils/diaryOutcome";
import { API_URL } from "./addresses";
import { DRAGONS_ID } from "./app";

/** Returns every game of the simulated league, newest season first. */
export async function fetchAllGames(page: Page): Promise<DiaryGame[]> {
  const { access_token } = await (await page.request.post(`${API_URL}/auth/guest`)).json();
  const headers = { Authorization: `Bearer ${access_token}` };
  const fetchJson = async (path: string) =>
    (await page.request.get(API_URL + path, { headers })).json();
  const { seasons } = await fetchJson("/seasons");
  const schedules = await Promise.all(
    seasons.map((season) => fetchJson(`/seasons/${season}/schedule`)),
  );
  return schedules.flatMap(listDiaryGames);
}

export function filterByDragonsOutcome(games: DiaryGame[], outcome: DiaryOutcome) {
  return games.filter((game) => getOutcome({ game, supported_team_id: DRAGONS_ID }) === outcome);
}

/** Stores a guest's entry for each game on the phone. Call it before `openApp`. */
export async function storeGuestEntries(page: Page, games: DiaryGame[], overrides = {}) {
  const records = games.map((game) => ({
    id: randomUUID(),
    game,
    supported_team_id: DRAGONS_ID,
    seat: "C8-12",
    spend_twd: 850,
    companions: [],
    note: "",
    ticket_photo_key: null,
    photo_keys: [],
    created_at: game.start_time,
    updated_at: game.start_time,
    sync_state: "local",
    refusal: null,
    unsynced_write: { write_id: randomUUID(), removed_photo_keys: [] },
    ...overrides,
  }));
  await page.addInitScript((records) => {
    for (const record of records) {
      localStorage.setItem(
        `diary:guest:entry:${record.id}`,
        JSON.stringify({ version: 1, record }),
      );
    }
  }, records);
}
