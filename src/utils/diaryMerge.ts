/** Pure functions that merge the server's responses into the phone's records. */
import type {
  DiaryEntry,
  DiaryRecord,
  DiaryRefusal,
  DiaryRefusalReason,
  DiaryWrite,
  DiaryWriteResult,
  SyncedDiaryEntry,
} from "@/types/diary";
import { isEntry, listPhotoKeys } from "./diaryEntries";
import { convertToDiaryGame } from "./diaryGames";

/** The server's result, or one whose photo could not be uploaded. */
export type WriteResult = Omit<DiaryWriteResult, "status"> & {
  status: DiaryWriteResult["status"] | DiaryRefusalReason;
};

/** Returns null for a synced entry. */
export function buildWrite(entry: DiaryEntry): DiaryWrite | null {
  const { game, unsynced_write, sync_state, refusal, ...fields } = entry;
  if (!unsynced_write) return null;
  return { ...fields, ...unsynced_write, game_id: game.id, attended_on: game.date };
}

export function mergeWriteResult(
  record: DiaryRecord | null,
  result: WriteResult,
): DiaryRecord | null {
  // The fan can edit or delete the entry while its write is in transit.
  if (!isEntry(record) || record.unsynced_write?.write_id !== result.write_id) return record;

  const serverEntry = result.entry && buildSyncedEntry(result.entry);
  if (result.status === "applied") return serverEntry ?? record;
  if (result.status === "photos_missing")
    return { ...record, sync_state: "pending", refusal: null };

  const entry =
    result.status === "too_many_photos" && serverEntry ? addPhotos(record, serverEntry) : record;
  return markRefused(entry, { reason: result.status, server_entry: serverEntry });
}

/** A pending record stays unchanged: the result of its push carries the server's version. */
export function mergePulledEntry(
  record: DiaryRecord | null,
  pulled: SyncedDiaryEntry,
  generateId: () => string,
): DiaryRecord {
  const serverEntry = buildSyncedEntry(pulled);
  if (!record) return serverEntry;
  if (record.sync_state === "synced") {
    // The server is behind a synced entry only after a database restore.
    const isNewer = Date.parse(record.updated_at) > Date.parse(pulled.updated_at);
    return isNewer || hasUnknownPhoto(record, pulled)
      ? requeueEntry(record, generateId)
      : serverEntry;
  }
  if (!isEntry(record) || !record.refusal) return record;
  if (record.refusal.reason === "photo_unreadable" && !hasUnknownPhoto(record, pulled)) {
    return requeueEntry(record, generateId);
  }
  return markRefused(record, { ...record.refusal, server_entry: serverEntry });
}

/** Keeps `updated_at`, so that the repeated write does not overwrite a newer edit. */
export function requeueEntry(entry: DiaryEntry, generateId: () => string): DiaryEntry {
  const unsynced_write = entry.unsynced_write ?? { write_id: generateId(), removed_photo_keys: [] };
  return { ...entry, sync_state: "pending", refusal: null, unsynced_write };
}

/** An entry with changes that the server lacks is kept, for the fan to save as new or discard. */
export function mergeDeletion(record: DiaryRecord | null): DiaryRecord | null {
  if (!isEntry(record) || record.sync_state === "synced") return null;
  return markRefused(record, { reason: "deleted", server_entry: null });
}

function buildSyncedEntry(synced: SyncedDiaryEntry): DiaryEntry {
  const { game, game_id, attended_on, removed_photo_keys, ...fields } = synced;
  return {
    ...fields,
    game: convertToDiaryGame(game, attended_on),
    sync_state: "synced",
    refusal: null,
    unsynced_write: null,
  };
}

/** Whether `entry` has a photo that the server's version neither holds nor has removed. */
function hasUnknownPhoto(entry: DiaryEntry, pulled: SyncedDiaryEntry): boolean {
  const knownKeys = [pulled.ticket_photo_key, ...pulled.photo_keys, ...pulled.removed_photo_keys];
  return listPhotoKeys(entry).some((key) => !knownKeys.includes(key));
}

function markRefused(entry: DiaryEntry, refusal: DiaryRefusal): DiaryEntry {
  return { ...entry, sync_state: "not_backed_up", refusal };
}

/** Adds the other device's photos, so that the fan chooses among all of them. */
function addPhotos(entry: DiaryEntry, serverEntry: DiaryEntry): DiaryEntry {
  const knownKeys = [...listPhotoKeys(entry), ...(entry.unsynced_write?.removed_photo_keys ?? [])];
  const addedKeys = listPhotoKeys(serverEntry).filter((key) => !knownKeys.includes(key));
  return { ...entry, photo_keys: [...entry.photo_keys, ...addedKeys] };
}
