import type { DiaryDraft, DiaryEntry, DiaryGame, DiaryRecord } from "@/types/diary";
import type { PhotoReference } from "@/types/photos";

export function isEntry(record: DiaryRecord | null | undefined): record is DiaryEntry {
  return Boolean(record) && record?.sync_state !== "pending_deletion";
}

/** Returns the ticket photo's key, if any, followed by the on-site photos' keys. */
export function listPhotoKeys(entry: DiaryEntry): string[] {
  return entry.ticket_photo_key ? [entry.ticket_photo_key, ...entry.photo_keys] : entry.photo_keys;
}

export function listDraftPhotos(draft: DiaryDraft): PhotoReference[] {
  return draft.ticket_photo ? [draft.ticket_photo, ...draft.photos] : draft.photos;
}

export function sortNewestFirst(entries: readonly DiaryEntry[]): DiaryEntry[] {
  return entries
    .map((entry) => ({
      entry,
      sortKey: [entry.game.date, entry.game.start_time, entry.created_at, entry.id].join(),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ entry }) => entry);
}

export function findEntryForGame(
  entries: readonly DiaryEntry[],
  game: Pick<DiaryGame, "id" | "date">,
): DiaryEntry | undefined {
  return entries.find((entry) => entry.game.id === game.id && entry.game.date === game.date);
}

export function buildDraft(entry: DiaryEntry): DiaryDraft {
  return {
    game: entry.game,
    supported_team_id: entry.supported_team_id,
    seat: entry.seat,
    spend_twd: entry.spend_twd,
    companions: entry.companions,
    note: entry.note,
    ticket_photo: entry.ticket_photo_key ? { key: entry.ticket_photo_key } : null,
    photos: entry.photo_keys.map((key) => ({ key })),
  };
}
