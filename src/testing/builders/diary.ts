import { randomUUID } from "node:crypto";
import { convertToDiaryGame } from "@/utils/diaryGames";
import { buildGameSummary } from "./games";

const SAVED_AT = "2026-09-12T13:00:00.000Z";
const CONTENT = {
  supported_team_id: "AAA011",
  seat: "C8-12",
  spend_twd: 1280,
  companions: [],
  note: "",
};

/** The Dragons beat the Guardians 5–3 at Tianmu on 2026-09-12. */
export function buildDiaryGame(overrides = {}) {
  return { ...convertToDiaryGame(buildGameSummary({ status: "final" })), ...overrides };
}

/** A Dragons fan's synced entry, as the phone stores it. */
export function buildDiaryEntry(overrides = {}) {
  return {
    ...buildEntryFields(),
    game: buildDiaryGame(),
    sync_state: "synced",
    refusal: null,
    unsynced_write:
      (overrides.sync_state ?? "synced") === "synced"
        ? null
        : { write_id: randomUUID(), removed_photo_keys: [] },
    ...overrides,
  };
}

export function buildRefusedEntry(reason, overrides = {}) {
  const refusal = { reason, server_entry: null };
  return buildDiaryEntry({ sync_state: "not_backed_up", refusal, ...overrides });
}

/** Returns entries for `count` different games. */
export function buildDiaryEntries(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildDiaryEntry({ game: buildDiaryGame({ id: `2026-A-${index + 1}` }), ...overrides }),
  );
}

/** An entry as the server returns it. */
export function buildServerEntry(overrides = {}) {
  const game = buildGameSummary({ status: "final" });
  return {
    ...buildEntryFields(),
    game,
    game_id: game.id,
    attended_on: game.date,
    removed_photo_keys: [],
    ...overrides,
  };
}

export function buildDiaryDraft(overrides = {}) {
  return { ...CONTENT, game: buildDiaryGame(), ticket_photo: null, photos: [], ...overrides };
}

export function buildPickedPhoto() {
  const key = randomUUID();
  return { key, uri: `file:///cache/${key}.jpg` };
}

function buildEntryFields() {
  return {
    ...CONTENT,
    id: randomUUID(),
    ticket_photo_key: null,
    photo_keys: [],
    created_at: SAVED_AT,
    updated_at: SAVED_AT,
  };
}
